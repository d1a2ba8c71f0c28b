const GTIN_LENGTH = 14;

/** An EAN or UPC in its 14-digit form, or null when it is all zeros or fails its check digit. */
export function toGtin(digits: string): string | null {
  if (!/^\d{12,14}$/.test(digits) || Number(digits) === 0) return null;
  const gtin = digits.padStart(GTIN_LENGTH, '0');
  const weighted = [...gtin].map((digit, index) => Number(digit) * (index % 2 === 0 ? 3 : 1));
  return weighted.reduce((sum, value) => sum + value) % 10 === 0 ? gtin : null;
}
