export const CODE_LENGTH = 9;
const PRODUCT_CODE_LENGTH = 6;

export function padCode(digits: string): string {
  return digits.padStart(CODE_LENGTH, '0');
}

/** All the packs of one medicine share their first six digits. */
export function productCodeOf(aic: string): string {
  return aic.slice(0, PRODUCT_CODE_LENGTH);
}

/** The digits of a code as printed under the bars, or null when the text is something else. */
export function printedDigits(text: string): string | null {
  return /^a?(\d{1,9})$/i.exec(text.replace(/\s/g, ''))?.[1] ?? null;
}

/** Doubles every second digit of the eight, then adds up the digits of them all. */
export function checkDigitOf(eightDigits: string): string {
  const weighted = [...eightDigits].map(
    (digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 2),
  );
  return String([...weighted.join('')].reduce((sum, digit) => sum + Number(digit), 0) % 10);
}

export function hasValidCheckDigit(aic: string): boolean {
  return aic.endsWith(checkDigitOf(aic.slice(0, -1)));
}
