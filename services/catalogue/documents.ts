import { inflateSync, strFromU8 } from 'fflate';
import { snippetOf, type Snippet } from '@/utils/findInText';
import type { Catalogue } from './catalogue';
import { isOneOf } from './database';

export interface Prose {
  paragraphs: string[];
  /** The positions of the paragraphs that are headings. */
  headings: number[];
}

export const LEAFLET_START = /^foglio illustrativo(:|$)/i;

/** AIFA publishes a product's leaflets end to end, one for each strength or form. */
export function holdsSeveralLeaflets({ paragraphs }: Prose): boolean {
  return paragraphs.filter((paragraph) => LEAFLET_START.test(paragraph)).length > 1;
}

export interface MedicineDocument extends Prose {
  date: string | null;
  source: string | null;
}

export interface Deflated {
  body: Uint8Array;
  dictionary: Uint8Array;
}

interface DocumentRow {
  date: string | null;
  source: string | null;
  headings: string;
  partCount: number;
}

export function inflate({ body, dictionary }: Deflated): Uint8Array {
  return inflateSync(body, { dictionary });
}

/** A long text is stored in parts, so that no one step has to inflate all of it. */
async function readParts({ database }: Catalogue, documentIds: number[], position: number) {
  const { sql, params } = isOneOf('documentId', documentIds);
  const rows = await database.all<Deflated & { documentId: number }>(
    `SELECT documentId, body, bytes AS dictionary
     FROM documentParts JOIN dictionaries USING (kind) WHERE ${sql} AND position = ?`,
    [...params, position],
  );
  return rows.map((row) => ({ id: row.documentId, text: strFromU8(inflate(row)) }));
}

export async function readDocument(catalogue: Catalogue, id: number): Promise<MedicineDocument> {
  const [{ date, source, headings, partCount }] = await catalogue.database.all<DocumentRow>(
    'SELECT * FROM documents WHERE id = ?',
    [id],
  );
  const paragraphs: string[] = [];
  for (let position = 0; position < partCount; position += 1) {
    const [{ text }] = await readParts(catalogue, [id], position);
    paragraphs.push(...text.split('\n'));
  }
  return { date, source, paragraphs, headings: JSON.parse(headings) as number[] };
}

/** By leaflet id. Null where the text spells the query's words another way. */
export type Snippets = ReadonlyMap<number, Snippet | null>;

export async function readSnippets(
  catalogue: Catalogue,
  ids: number[],
  query: string,
): Promise<Snippets> {
  const snippets = new Map<number, Snippet | null>(ids.map((id) => [id, null]));
  for (let position = 0, lacking = ids; lacking.length > 0; position += 1) {
    const parts = await readParts(catalogue, lacking, position);
    for (const { id, text } of parts) snippets.set(id, snippetOf(text, query));
    lacking = parts.map(({ id }) => id).filter((id) => !snippets.get(id));
  }
  return snippets;
}
