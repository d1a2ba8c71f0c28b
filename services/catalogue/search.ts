import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@/constants/limits';
import { CODE_LENGTH, printedDigits } from '@/utils/authorisationCode';
import { readPackCode } from '@/utils/packCode';
import { wordsOf } from '@/utils/searchTokens';
import type { Catalogue } from './catalogue';
import { allOf, anyOf, where, type Condition } from './database';
import { countFilters, filterConditions, type Filters } from './filters';
import { countListing, type Listing } from './listing';
import { wordsIn, wordsInLeaflet } from './matchExpressions';
import { packCodeConditions } from './scan';

export const SEARCH_MODES = ['name', 'ingredient', 'code', 'leaflet'] as const;
export type SearchMode = (typeof SEARCH_MODES)[number];

export interface Query {
  mode: SearchMode;
  text: string;
  filters?: Filters;
}

const NOTHING: Listing = { conditions: [where('FALSE')] };

export function isTooShort({ mode, text }: Query): boolean {
  return (
    (mode === 'code' || mode === 'leaflet') && wordsOf(text).join('').length < MIN_QUERY_LENGTH
  );
}

/** A whole code in any spelling, or the start of one that is still being typed. */
function hasCode(text: string): Condition {
  const digits = printedDigits(text);
  const highest = digits && digits.padEnd(CODE_LENGTH, '9');
  const startsWithDigits = where(
    'm.id IN (SELECT id FROM medicines WHERE aic BETWEEN ? AND ?)',
    digits,
    highest,
  );
  return anyOf([...packCodeConditions(readPackCode(text)), startsWithDigits]);
}

function unfilteredListing(query: Query): Listing {
  const { mode, text } = query;
  if (text.length > MAX_QUERY_LENGTH || wordsOf(text).length === 0 || isTooShort(query)) {
    return NOTHING;
  }
  switch (mode) {
    case 'name':
      return { conditions: [], words: wordsIn('name', text) };
    case 'ingredient':
      return { conditions: [], words: wordsIn('ingredients', text) };
    case 'code':
      return { conditions: [hasCode(text)] };
    case 'leaflet':
      return { conditions: [], words: wordsInLeaflet(text) };
  }
}

export function searchListing(query: Query): Listing {
  const listing = unfilteredListing(query);
  return { ...listing, conditions: [...listing.conditions, ...filterConditions(query.filters)] };
}

/** The packs that no filter rules out, but that are left out for lack of information. */
export async function countLeftOut(catalogue: Catalogue, query: Query): Promise<number> {
  if (countFilters(query.filters) === 0) return 0;
  const listing = unfilteredListing(query);
  const { sql, params } = allOf(filterConditions(query.filters));
  const conditions = [...listing.conditions, where(`(${sql}) IS NULL`, ...params)];
  return countListing(catalogue, { ...listing, conditions });
}
