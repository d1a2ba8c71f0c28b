import { PAGE_SIZE } from '@/constants/limits';
import { isVisible, type Catalogue } from './catalogue';
import { allOf, where, type Condition } from './database';
import type { MedicineSummary } from './medicine';
import { SUMMARY_COLUMNS, toSummary, type SummaryRow } from './medicineRows';

// Both full-text indexes are in display order, so a page reads only as far as its last row.
const INDEXES = {
  medicineWords: {
    withPacks: 'medicineWords CROSS JOIN medicines m ON m.id = medicineWords.rowid',
    unfilteredTotal: 'SELECT count(*) FROM medicineWords',
  },
  leafletWords: {
    withPacks: 'leafletWords CROSS JOIN medicines m ON m.leafletRun = leafletWords.rowid',
    unfilteredTotal:
      'SELECT total(packCount) FROM leafletWords CROSS JOIN leafletRuns ON id = leafletWords.rowid',
  },
};

export interface WordSearch {
  index: keyof typeof INDEXES;
  /** Matches every pack of the list. */
  all: Condition;
  /** Split `all`, best matches first. */
  tiers: Condition[];
}

/** Which packs a list holds. Row ids are in display order, so no list is ever sorted. */
export interface Listing {
  /** Conditions on `medicines m`. */
  conditions: Condition[];
  words?: WordSearch;
}

interface Cursor {
  tier: number;
  afterId: number;
}

export interface Page {
  medicines: MedicineSummary[];
  next: Cursor | null;
}

const START: Cursor = { tier: 0, afterId: 0 };

function sourceOf(words: WordSearch | undefined, matches: Condition | undefined) {
  if (!words || !matches) return { id: 'm.id', tables: 'medicines m', matches: where('TRUE') };
  const { index } = words;
  return { id: `${index}.rowid`, tables: INDEXES[index].withPacks, matches };
}

export async function readPage(
  catalogue: Catalogue,
  { conditions, words }: Listing,
  cursor = START,
): Promise<Page> {
  const medicines: MedicineSummary[] = [];

  for (let tier = cursor.tier; tier < (words?.tiers.length ?? 1); tier += 1) {
    const { id, tables, matches } = sourceOf(words, words?.tiers[tier]);
    const afterId = tier === cursor.tier ? cursor.afterId : 0;
    // Drivers bind numbers as REAL, and FTS5 seeks only to an INTEGER.
    const isAfterCursor = where(`${id} > CAST(? AS INTEGER) AND m.id > ?`, afterId, afterId);
    const { sql, params } = allOf([
      matches,
      isAfterCursor,
      isVisible(catalogue, id),
      ...conditions,
    ]);
    const rows = await catalogue.database.all<SummaryRow>(
      `SELECT ${SUMMARY_COLUMNS} FROM ${tables} WHERE ${sql} ORDER BY ${id} LIMIT ${PAGE_SIZE - medicines.length}`,
      params,
    );
    medicines.push(...rows.map(toSummary));
    if (medicines.length === PAGE_SIZE) {
      return { medicines, next: { tier, afterId: medicines[PAGE_SIZE - 1].id } };
    }
  }
  return { medicines, next: null };
}

function countQuery(catalogue: Catalogue, { conditions, words }: Listing): Condition {
  const { id, tables, matches } = sourceOf(words, words?.all);
  const { sql, params } = allOf([matches, isVisible(catalogue, id), ...conditions]);
  const total =
    words && conditions.length === 0
      ? INDEXES[words.index].unfilteredTotal
      : `SELECT count(*) FROM ${tables}`;
  return { sql: `${total} WHERE ${sql}`, params };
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
