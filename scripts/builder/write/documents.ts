import type Sqlite from 'better-sqlite3';
import type { DocumentKind } from '@/constants/vocabulary';
import type { Dataset, DocumentSource, Pack } from '@/scripts/builder/dataset';
import { reflow } from '@/scripts/builder/reflow';
import { productCodeOf } from '@/utils/authorisationCode';
import { deflater, dictionaryFor } from './compression';
import { inserter, onceEach } from './inserter';

const DICTIONARY_SAMPLE = 1000;
const PART_LENGTH = 30_000;

function partsOf(paragraphs: string[]): string[] {
  const parts: string[] = [];
  for (const paragraph of paragraphs) {
    const last = parts.length - 1;
    if (last >= 0 && parts[last].length < PART_LENGTH) parts[last] += `\n${paragraph}`;
    else parts.push(paragraph);
  }
  return parts;
}

/** Returns the function that gives a pack's document id, storing each distinct text once. */
export function documentWriter(sqlite: Sqlite.Database, dataset: Dataset, kind: DocumentKind) {
  const insertDocument = inserter(sqlite, 'documents');
  const insertPart = inserter(sqlite, 'documentParts');
  const documents = dataset.documents.filter((document) => document.kind === kind);

  const stride = Math.ceil(documents.length / DICTIONARY_SAMPLE);
  const sample = documents.filter((_, index) => index % stride === 0);
  const sampleTexts = sample.map(({ text }) => reflow(text).paragraphs.join('\n'));
  const deflate = deflater(sqlite, kind, dictionaryFor(sampleTexts));

  const store = onceEach(({ text, date, source }: Omit<DocumentSource, 'product'>) => {
    const { paragraphs, headings } = reflow(text);
    const parts = partsOf(paragraphs);
    const documentId = insertDocument({ date, source, headings, partCount: parts.length });
    parts.forEach((part, position) =>
      insertPart({ documentId, position, kind, body: deflate(part) }),
    );
    return documentId;
  });

  const byProduct = new Map(documents.map(({ product, ...content }) => [product, content]));
  const ids = new Map<string, number>();
  return ({ aic }: Pack): number | undefined => {
    const product = byProduct.has(aic) ? aic : productCodeOf(aic);
    const content = byProduct.get(product);
    if (content && !ids.has(product)) ids.set(product, store(content));
    return ids.get(product);
  };
}
