import { unique } from './collections';
import { fold } from './text';

// A letter with its number ("B12"), a run of letters, or a number.
const WORD = /\b[a-z]\d+(?![.,]?\d)|[a-z]+|\d+(?:[.,]\d+)*/g;
const HYPHENATED = /\b[a-z]+(?:-[a-z]+)+/g;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;
const INTERNATIONAL_UNITS = /(?<![a-z])u\.i\b/g;
const AND_BETWEEN_WORDS = /(\w) ed? (?=[a-z])/gi;

/** What a pharmacist types for the words that packs spell out. */
const SHORT_FORMS = new Map([
  ['microgrammi', 'mcg'],
  ['compresse', 'cpr'],
  ['compressa', 'cpr'],
  ['capsule', 'cps'],
]);

/** One typed word: any of its spellings matches, whole or as the start of a word. */
export interface Term {
  spellings: string[];
  isPrefix: boolean;
}

export function wordsOf(text: string): string[] {
  return fold(text).replace(INTERNATIONAL_UNITS, 'ui').match(WORD) ?? [];
}

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

function asDecimal(number: string): string {
  const dotted = number.replaceAll(',', '.');
  return dotted.includes('.') ? dotted.replace(/\.?0+$/, '') : dotted;
}

/** The dot groups thousands in "25.000 U.I." but is decimal in "3.125 MG": keep both readings. */
function spellingsOf(word: string): string[] {
  if (!isNumber(word)) return [word];
  if (!GROUPED_THOUSANDS.test(word)) return [asDecimal(word)];
  return [asDecimal(word.replaceAll('.', '')), asDecimal(word)];
}

/** What the catalogue indexes for a text. */
export function indexTokens(text: string): string[] {
  const joined = (fold(text).match(HYPHENATED) ?? []).map((word) => word.replaceAll('-', ''));
  const words = unique(wordsOf(text));
  const shortForms = words.flatMap((word) => SHORT_FORMS.get(word) ?? []);
  return unique([...words.flatMap(spellingsOf), ...joined, ...shortForms]);
}

/** What a typed text asks for. Numbers match whole, so that 5 mg never finds 50 mg. */
export function queryTerms(text: string): Term[] {
  const words = wordsOf(text.replace(AND_BETWEEN_WORDS, '$1 '));
  return words.map((word, position) => {
    const isGrams = word === 'g' && isNumber(words[position - 1] ?? '');
    const mayGoOn = word.length > 1 || position === words.length - 1;
    return { spellings: spellingsOf(word), isPrefix: mayGoOn && !isNumber(word) && !isGrams };
  });
}
