import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@/constants/limits';
import { CODE_LENGTH, padCode, printedDigits } from '@/utils/authorisationCode';
import { wordsOf } from '@/utils/searchTokens';
import { anyOf, where, type Condition } from './database';
import type { Listing } from './listing';
import { wordsIn } from './matchExpressions';

export const SEARCH_MODES = ['name', 'ingredient', 'code'] as const;
export type SearchMode = (typeof SEARCH_MODES)[number];

export interface Query {
  mode: SearchMode;
  text: string;
}

const NOTHING: Listing = { conditions: [where('FALSE')] };

export function isTooShort({ mode, text }: Query): boolean {
  return mode === 'code' && wordsOf(text).join('').length < MIN_QUERY_LENGTH;
}

function hasCode(text: string): Condition {
  const digits = printedDigits(text);
  if (digits === null) return where('FALSE');
  return anyOf([
    where('m.aic = ?', padCode(digits)),
    where('m.aic BETWEEN ? AND ?', digits, digits.padEnd(CODE_LENGTH, '9')),
  ]);
}

export function searchListing(query: Query): Listing {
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
  }
}
