import { distance } from 'fastest-levenshtein';
import { MAX_QUERY_LENGTH } from '@/constants/limits';
import { uniqueBy } from '@/utils/collections';
import { isNumber, wordsOf } from '@/utils/searchTokens';
import type { Catalogue } from './catalogue';
import { countListing } from './listing';
import { SEARCH_MODES, searchListing, type Query, type SearchMode } from './search';

export const MIN_SPELLED_LENGTH = 4;
const CANDIDATES = 30;
const MAX_EDITS = 2;
const MAX_SPELLINGS = 3;

/** Another search that has results. It is only ever offered, never run in the user's place. */
export interface Offer {
  query: Query;
  total: number;
}

export interface Suggestions {
  spellings: Offer[];
  otherModes: Offer[];
}

/** The spaces give a word's first and last letters trigrams of their own. */
export function padForTrigrams(word: string): string {
  return ` ${word} `;
}

async function wordsNear(catalogue: Catalogue, word: string) {
  if (isNumber(word) || word.length < MIN_SPELLED_LENGTH) return [];
  const padded = padForTrigrams(word);
  const trigrams = [...word].map((_, start) => `"${padded.slice(start, start + 3)}"`);
  const rows = await catalogue.database.all<{ candidate: string }>(
    'SELECT trim(word) AS candidate FROM spellings WHERE spellings MATCH ? ORDER BY rank LIMIT ?',
    [trigrams.join(' OR '), CANDIDATES],
  );
  return rows
    .map(({ candidate }) => ({ candidate, edits: distance(word, candidate) }))
    .filter(({ edits }) => edits > 0 && edits <= MAX_EDITS);
}

/** The text with one word respelled, fewest edits first. */
async function respellings(catalogue: Catalogue, text: string): Promise<string[]> {
  const words = wordsOf(text);
  const nearWords = await Promise.all(words.map((word) => wordsNear(catalogue, word)));
  return nearWords
    .flatMap((near, position) => near.map((word) => ({ ...word, position })))
    .sort((a, b) => a.edits - b.edits)
    .map(({ candidate, position }) =>
      words.map((word, index) => (index === position ? candidate : word)).join(' '),
    );
}

async function withResults(catalogue: Catalogue, queries: Query[]): Promise<Offer[]> {
  const offers = await Promise.all(
    queries.map(async (query) => ({
      query,
      total: await countListing(catalogue, searchListing(query)),
    })),
  );
  return offers.filter(({ total }) => total > 0);
}

async function spellingOffers(catalogue: Catalogue, query: Query): Promise<Offer[]> {
  if (query.mode === 'code' || query.text.length > MAX_QUERY_LENGTH) return [];
  const modes: SearchMode[] = [query.mode, query.mode === 'name' ? 'ingredient' : 'name'];
  const texts = await respellings(catalogue, query.text);
  const queries = texts.flatMap((text) => modes.map((mode) => ({ ...query, mode, text })));
  const offers = await withResults(catalogue, queries);
  return uniqueBy(offers, (offer) => offer.query.text).slice(0, MAX_SPELLINGS);
}

/** What to offer when a search finds nothing. */
export async function suggest(catalogue: Catalogue, query: Query): Promise<Suggestions> {
  const inOtherModes = SEARCH_MODES.filter((mode) => mode !== query.mode).map((mode) => ({
    ...query,
    mode,
  }));
  return {
    spellings: await spellingOffers(catalogue, query),
    otherModes: await withResults(catalogue, inOtherModes),
  };
}
