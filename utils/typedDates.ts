import { isExpiry, namesDay, type Expiry } from './expiry';
import { fold } from './text';

const MONTH_NAMES = [
  ['gen', 'feb', 'mar', 'apr', 'mag', 'giu', 'lug', 'ago', 'set', 'ott', 'nov', 'dic'],
  ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'],
].flat();
const PRINTED_PREFIX = /^\s*(scad|exp)[a-z]*/;
const DIGITS_ALONE = /^\s*(\d\d)??(\d\d)(20\d\d)\s*$/;

function asNumber(part: string): string {
  const month = MONTH_NAMES.indexOf(part.slice(0, 3));
  return month === -1 ? part : String((month % 12) + 1);
}

/** Reads a date as a box prints it: 03/2028, 3/28, 2028-03, MAR 2028, or with the day first. */
export function readTypedExpiry(typed: string): Expiry | null {
  const text = fold(typed).replace(PRINTED_PREFIX, '').replace(DIGITS_ALONE, '$1 $2 $3');
  const parts = (text.match(/\d+|[a-z]+/g) ?? []).map(asNumber);
  if (parts.length < 2) return null;

  const [year, ...monthThenDay] = parts[0].length === 4 ? parts : parts.reverse();
  // With a day, the year must be whole: 27-03-31 is printed both year first and day first.
  const fullYear = year.length === 2 && parts.length === 2 ? `20${year}` : year;
  const expiry = [fullYear, ...monthThenDay.map((part) => part.padStart(2, '0'))].join('-');
  return expiry.startsWith('20') && isExpiry(expiry) ? expiry : null;
}

export function readTypedDay(typed: string): string | null {
  const date = readTypedExpiry(typed);
  return date !== null && namesDay(date) ? date : null;
}

/** The reverse of the two above. */
export function asTyped(date: Expiry): string {
  return date.split('-').reverse().join('/');
}
