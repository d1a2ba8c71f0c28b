import dayjs, { extend } from 'dayjs';
import 'dayjs/locale/it';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { InputError } from '@/scripts/support/command';
import { padCode, printedDigits } from '@/utils/authorisationCode';
import { unique } from '@/utils/collections';
import { collapseSpaces } from '@/utils/text';

extend(customParseFormat);

const NOTHING = /^(|-|n\.?d\.?|non nota)$/i;
const ITALIAN_PRICE = /^([1-9]\d{0,2}(\.\d{3})+|\d+),\d{1,2}$/;
const PLAIN_PRICE = /^\d+(\.\d{1,2})?$/;
const DATE_FORMATS = ['DD MM YYYY', 'D M YYYY', 'YYYY MM DD', 'D MMMM YYYY', 'DD MMMM YYYY'];
const DATE_IN_TEXT = /\d{4}-\d\d-\d\d|\d{1,2}°?[-_./ ](\d{1,2}|[a-z]+)[-_./ ]\d{4}/i;

export function textOrNull(cell: string): string | null {
  return NOTHING.test(cell) ? null : cell;
}

export function readCode(cell: string): string {
  const digits = printedDigits(cell);
  if (digits === null) throw new InputError(`unreadable authorisation code "${cell}"`);
  return padCode(digits);
}

/** A price per cubic metre of gas is not the price of a pack. */
export function readPriceCents(cell: string): number | null {
  const price = cell.replace(/[€\s]/g, '');
  if (NOTHING.test(price) || /\/m[³3]$/i.test(price)) return null;
  const euros = ITALIAN_PRICE.test(price) ? price.replaceAll('.', '').replace(',', '.') : price;
  if (!PLAIN_PRICE.test(euros)) {
    throw new InputError(`unreadable price "${cell}": expected 1.234,56 € in Windows-1252`);
  }
  return Math.round(Number(euros) * 100);
}

/** AIFA writes the day first. */
export function readDate(cell: string): string {
  const spaced = cell.toLowerCase().replace(/[-_./° ]+/g, ' ');
  const date = dayjs(spaced, DATE_FORMATS, 'it', true);
  if (!date.isValid()) throw new InputError(`unreadable date "${cell}": expected dd/mm/yyyy`);
  return date.format('YYYY-MM-DD');
}

export function readOptionalDate(cell: string): string | null {
  return NOTHING.test(cell) ? null : readDate(cell);
}

export function findDate(text: string): string {
  const date = DATE_IN_TEXT.exec(text);
  if (!date) throw new InputError(`"${text}" should hold the list's date, such as 31-07-2026`);
  return readDate(date[0]);
}

/** The register turns every non-ASCII character into "?". Only the certain ones are put back. */
export function readName(cell: string): string {
  return cell
    .replace(/([a-z])\?([a-z])/gi, "$1'$2")
    .replace(/[?*]+$/, '')
    .trim();
}

export function readPackText(cell: string): string {
  const unquoted = cell.replace(/^["?]/, '').replace(/(?:"|(?<=[a-z)%])\?)(\s*-)?(?=\s)/i, ' -');
  return readName(collapseSpaces(unquoted).replace(/(\d ?)\?g\b/gi, '$1µg'));
}

/** A slash joins ingredients, except in a strain ("RA 27/3") or a unit ("51% M/M"). */
export function readIngredients(cell: string): string[] {
  const isOneName = /\d\/\d|\b[mpv]\/[mpv]\b|\([^)]*\/[^)]*\)/i.test(cell);
  const names = isOneName ? [cell] : cell.split(/\/| \+ /);
  return unique(names.map((name) => readName(name).toUpperCase())).filter(textOrNull);
}
