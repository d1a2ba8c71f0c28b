import { unique } from '@/utils/collections';
import { isNumber, queryTerms, wordsOf, type Term } from '@/utils/searchTokens';
import type { Listing } from './listing';

// Tokens hold only letters, digits and dots, so quoting them leaves no FTS5 syntax to misread.
function termExpression({ spellings, isPrefix }: Term): string {
  return `(${spellings.map((spelling) => `"${spelling}"${isPrefix ? '*' : ''}`).join(' OR ')})`;
}

export function everyTerm(terms: Term[]): string {
  return terms.map(termExpression).join(' AND ');
}

/** A name run together into one token, so that "starts with" is a prefix query. */
export function leadToken(name: string): string {
  return wordsOf(name).join('').replaceAll(',', '.');
}

/** For "tachipirina oro 500": names starting "tachipirina oro", then "tachipirina". */
function leadExpressions(text: string): string[] {
  const words = wordsOf(text);
  const doseStart = words.findIndex((word, position) => position > 0 && isNumber(word));
  const beforeDose = doseStart === -1 ? words : words.slice(0, doseStart);
  return unique([beforeDose.join(' '), words[0]]).map((start) => `lead: "${leadToken(start)}"*`);
}

/** Every word is in `column` or in the pack's text, and at least one is in `column`. */
export function wordsIn(column: 'name' | 'ingredients', text: string): Listing['words'] {
  const terms = queryTerms(text);
  const inColumn = `${column}: (${terms.map(termExpression).join(' OR ')})`;
  const all =
    terms.length === 1 ? inColumn : `${inColumn} AND {${column} pack}: (${everyTerm(terms)})`;

  const leads = leadExpressions(text);
  const leadTiers = leads.map((lead, position) =>
    position === 0 ? `${lead} AND ${all}` : `(${lead} AND ${all}) NOT ${leads[position - 1]}`,
  );
  return { all, tiers: [...leadTiers, `(${all}) NOT ${leads[leads.length - 1]}`] };
}
