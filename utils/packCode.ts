import { checkDigitOf, CODE_LENGTH, padCode, printedDigits } from './authorisationCode';
import { fromCode32 } from './code32';
import { unique } from './collections';
import type { Expiry } from './expiry';
import { readGs1Expiry, readGs1Fields, SEPARATOR } from './gs1';
import { toGtin } from './gtin';

/** What a GS1 code says of one box. */
export interface Box {
  expiry: Expiry | null;
  lot: string | null;
}

export interface PackCode extends Box {
  /** Every authorisation code that the payload can stand for. The catalogue decides. */
  codes: string[];
  gtin: string | null;
}

const SYMBOLOGY_PREFIX = /^\][a-z]\d/i;
const STICKER = /^\d{10}(\w{6})$/;

/** Eight digits lack either the leading zero or the check digit. */
function printedReadings(text: string): string[] {
  const digits = printedDigits(text);
  if (digits === null) return [];
  const lacksOneDigit = digits.length === CODE_LENGTH - 1;
  return lacksOneDigit ? [padCode(digits), digits + checkDigitOf(digits)] : [padCode(digits)];
}

/** Reads any payload, scanned or typed. */
export function readPackCode(payload: string): PackCode {
  const content = payload.trim().replace(SYMBOLOGY_PREFIX, '');
  const compact = content.replace(/\s/g, '');
  const code32 = fromCode32(STICKER.exec(compact)?.[1] ?? compact);
  // Typed from the box, each field's number stands in brackets.
  const gs1 = readGs1Fields(
    compact.startsWith('(') ? compact.replace(/\((\d{2,3})\)/g, `${SEPARATOR}$1`) : content,
  );

  return {
    codes: unique([...printedReadings(gs1.get('716') ?? compact), ...(code32 ? [code32] : [])]),
    gtin: toGtin(gs1.get('01') ?? compact),
    // Any eight digits that start with 17 would pass for an expiry, so it must come with a pack's code.
    ...(gs1.has('01') || gs1.has('716')
      ? { expiry: readGs1Expiry(gs1.get('17') ?? ''), lot: gs1.get('10') ?? null }
      : { expiry: null, lot: null }),
  };
}
