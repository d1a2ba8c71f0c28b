import { isExpiry, type Expiry } from './expiry';

export const SEPARATOR = '\u001d';

const FIXED_LENGTH_FIELD = /^(0[12])(\d{14})|^(1[123567])(\d{6})/;
const VARIABLE_LENGTH_FIELD = /^(10|21|71\d)(.{1,20})$/;

/** Reads a GS1 payload into its fields, one after another: "716" can occur inside a lot. */
export function readGs1Fields(payload: string): Map<string, string> {
  const fields = new Map<string, string>();
  // Without separators there is no telling where a variable-length field ends.
  const hasSeparators = payload.includes(SEPARATOR);

  for (let rest of payload.split(SEPARATOR)) {
    for (let fixed = FIXED_LENGTH_FIELD.exec(rest); fixed; fixed = FIXED_LENGTH_FIELD.exec(rest)) {
      fields.set(fixed[1] ?? fixed[3], fixed[2] ?? fixed[4]);
      rest = rest.slice(fixed[0].length);
    }
    const variable = VARIABLE_LENGTH_FIELD.exec(rest);
    if (variable && hasSeparators) fields.set(variable[1], variable[2]);
  }
  return fields;
}

/** YYMMDD, where day 00 stands for the end of the month. */
export function readGs1Expiry(digits: string): Expiry | null {
  const expiry = digits.replace(/^(\d\d)(\d\d)(\d\d)$/, '20$1-$2-$3').replace(/-00$/, '');
  return isExpiry(expiry) ? expiry : null;
}
