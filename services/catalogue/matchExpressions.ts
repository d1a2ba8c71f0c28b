import { unique } from '@/utils/collections';
import { isNumber, queryTerms, wordsOf, type Term } from '@/utils/searchTokens';
import { allOf, where, type Condition } from './database';
import type { WordSearch } from './listing';

/** A letter before each token says where it stood. FTS5's own columns double the index and are slower. */
export const TAGS = { lead: 'l', name: 'n', pack: 'p', strength: 's', ingredients: 'i' };

/** `leafletWords` has a ready list for each prefix of this length. */
const LEAFLET_PREFIX_LENGTH = 3;

// Tokens hold only letters, digits and dots, so quoting them leaves no FTS5 syntax to misread.
function termExpression({ spellings, isPrefix }: Term, tags = ['']): string {
  const tokens = tags.flatMap((tag) =>
    spellings.map((spelling) => `"${tag}${spelling}"${isPrefix ? '*' : ''}`),
  );
  return `(${tokens.join(' OR ')})`;
}

/** A name run together into one token, so that "starts with" is a prefix query. */
export function leadToken(name: string): string {
  return TAGS.lead + wordsOf(name).join('').replaceAll(',', '.');
}

/** For "tachipirina oro 500": names starting "tachipirina oro", then "tachipirina". */
function leadExpressions(text: string): string[] {
  const words = wordsOf(text);
  const doseStart = words.findIndex((word, position) => position > 0 && isNumber(word));
  const beforeDose = doseStart === -1 ? words : words.slice(0, doseStart);
  return unique([beforeDose.join(' '), words[0]]).map((start) => `"${leadToken(start)}"*`);
}

/** Every word is in `field` or in the pack's text, and at least one is in `field`. */
export function wordsIn(field: 'name' | 'ingredients', text: string): WordSearch {
  const terms = queryTerms(text);
  const oneInField = terms.map((term) => termExpression(term, [TAGS[field]])).join(' OR ');
  const eachSomewhere = terms
    .map((term) => termExpression(term, [TAGS[field], TAGS.pack]))
    .join(' AND ');
  const all = terms.length === 1 ? oneInField : `(${oneInField}) AND ${eachSomewhere}`;

  const leads = leadExpressions(text);
  // "50" can be a strength or a number of tablets. A pack text's first number is most often its strength.
  const dose = terms.find(({ spellings }) => isNumber(spellings[0]));
  if (dose) leads.unshift(`(${leads[0]} AND ${termExpression(dose, [TAGS.strength])})`);
  const tiers = [...leads.map((lead) => `${lead} AND ${all}`), all].map((tier, position) =>
    position === 0 ? tier : `(${tier}) NOT ${leads[position - 1]}`,
  );
  const matching = (expression: string) => where('medicineWords MATCH ?', expression);
  return { index: 'medicineWords', all: matching(all), tiers: tiers.map(matching) };
}

/**
 * FTS5 merges all of a prefix's matches before it returns the first. Spelling the prefix out as
 * the whole words that start with it lets a page stop at its last row.
 */
function leafletHas(term: Term): Condition {
  const [prefix] = term.spellings;
  if (!term.isPrefix || prefix.length <= LEAFLET_PREFIX_LENGTH) {
    return where('leafletWords MATCH ?', termExpression(term));
  }
  return where(
    `leafletWords MATCH (
       SELECT coalesce(group_concat('"' || word || '"', ' OR '), '""')
       FROM leafletVocabulary WHERE word BETWEEN ? AND ?)`,
    prefix,
    `${prefix}~`,
  );
}

/** All the words, anywhere in the leaflet. */
export function wordsInLeaflet(text: string): WordSearch {
  const all = allOf(queryTerms(text).map(leafletHas));
  return { index: 'leafletWords', all, tiers: [all] };
}
