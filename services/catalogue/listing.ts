import { PAGE_SIZE } from '@/constants/limits';
import { isVisible, type Catalogue } from './catalogue';
import { allOf, where, type Condition } from './database';
import type { MedicineSummary } from './medicine';
import { SUMMARY_COLUMNS, toSummary, type SummaryRow } from './medicineRows';

/** Which packs a list holds. Row ids are in display order, so no list is ever sorted. */
export interface Listing {
  /** Conditions on `medicines m`. */
  conditions: Condition[];
  /** Full-text expressions: `all` matches every pack, and `tiers` splits it, best matches first. */
  words?: { all: string; tiers: string[] };
}

export interface Cursor {
  tier: number;
  afterId: number;
}

export interface Page {
  medicines: MedicineSummary[];
  next: Cursor | null;
}

const START: Cursor = { tier: 0, afterId: 0 };
const WORDS = 'medicineWords';
const WORDS_WITH_PACKS = 'medicineWords CROSS JOIN medicines m ON m.id = medicineWords.rowid';

function selectionOf(catalogue: Catalogue, conditions: Condition[], match: string | undefined) {
  const id = match ? 'medicineWords.rowid' : 'm.id';
  const matching = match ? [where('medicineWords MATCH ?', match)] : [];
  return {
    id,
    tables: match ? WORDS_WITH_PACKS : 'medicines m',
    ...allOf([...matching, isVisible(catalogue, id), ...conditions]),
  };
}

export async function readPage(
  catalogue: Catalogue,
  { conditions, words }: Listing,
  cursor = START,
): Promise<Page> {
  const tiers = words?.tiers ?? [undefined];
  const medicines: MedicineSummary[] = [];

  for (let tier = cursor.tier; tier < tiers.length; tier += 1) {
    const { id, tables, sql, params } = selectionOf(catalogue, conditions, tiers[tier]);
    // Drivers bind numbers as REAL, and FTS5 seeks only to an INTEGER.
    const rows = await catalogue.database.all<SummaryRow>(
      `SELECT ${SUMMARY_COLUMNS} FROM ${tables}
       WHERE ${sql} AND ${id} > CAST(? AS INTEGER) ORDER BY ${id} LIMIT ?`,
      [...params, tier === cursor.tier ? cursor.afterId : 0, PAGE_SIZE - medicines.length],
    );
    medicines.push(...rows.map(toSummary));
    if (medicines.length === PAGE_SIZE) {
      return { medicines, next: { tier, afterId: medicines[PAGE_SIZE - 1].id } };
    }
  }
  return { medicines, next: null };
}

function countQuery(catalogue: Catalogue, { conditions, words }: Listing): Condition {
  const { tables, sql, params } = selectionOf(catalogue, conditions, words?.all);
  const indexIsEnough = words !== undefined && conditions.length === 0;
  return { sql: `SELECT count(*) FROM ${indexIsEnough ? WORDS : tables} WHERE ${sql}`, params };
}

/** All the totals from one query. */
export async function countListings(catalogue: Catalogue, listings: Listing[]): Promise<number[]> {
  if (listings.length === 0) return [];
  const queries = listings.map((listing) => countQuery(catalogue, listing));
  const rows = await catalogue.database.all<{ column1: number }>(
    `VALUES ${queries.map(({ sql }) => `((${sql}))`).join(', ')}`,
    queries.flatMap(({ params }) => params),
  );
  return rows.map(({ column1 }) => column1);
}

export async function countListing(catalogue: Catalogue, listing: Listing): Promise<number> {
  const [total] = await countListings(catalogue, [listing]);
  return total;
}
