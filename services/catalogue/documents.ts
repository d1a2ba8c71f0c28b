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

interface DocumentRow extends Deflated {
  id: number;
  date: string | null;
  source: string | null;
  headings: string;
}

export function inflate({ body, dictionary }: Deflated): Uint8Array {
  return inflateSync(body, { dictionary });
}

function readRows({ database }: Catalogue, ids: number[]): Promise<DocumentRow[]> {
  const { sql, params } = isOneOf('id', ids);
  return database.all<DocumentRow>(
    `SELECT id, date, source, headings, body, bytes AS dictionary
     FROM documents JOIN dictionaries USING (kind) WHERE ${sql}`,
    params,
  );
}

export async function readDocument(catalogue: Catalogue, id: number): Promise<MedicineDocument> {
  const [row] = await readRows(catalogue, [id]);
  return {
    date: row.date,
    source: row.source,
    paragraphs: strFromU8(inflate(row)).split('\n'),
    headings: JSON.parse(row.headings) as number[],
  };
}

/** By leaflet id. Null where the text spells the query's words another way. */
export type Snippets = ReadonlyMap<number, Snippet | null>;

export async function readSnippets(
  catalogue: Catalogue,
  ids: number[],
  query: string,
): Promise<Snippets> {
  const rows = await readRows(catalogue, ids);
  return new Map(rows.map((row) => [row.id, snippetOf(strFromU8(inflate(row)), query)]));
}
