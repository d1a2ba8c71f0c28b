const ATC_CODE = /^Q?[A-PR-Z](\d\d([A-Z]([A-Z](\d\d)?)?)?)?$/;
const LEVEL_LENGTHS = [1, 3, 4, 5, 7];

/** Two roots beside the fourteen groups, so that every medicine can be reached. */
export const VETERINARY_ROOT = 'Q';
export const UNCLASSIFIED = 'none';

/** Human codes, and veterinary ones, which put a Q in front. */
export function isAtcCode(code: string): boolean {
  return ATC_CODE.test(code);
}

/** The classes that hold only fixed combinations. */
export function isCombinationClass(code: string): boolean {
  return /^(A10BD|C03E|C07[B-F]|C09[BD]|C10B|J05AR|M05BB|N01BB5|N02AJ|R03A[KL])/.test(code);
}

/** The codes from the root of the tree down to this one. */
export function atcLineage(code: string): string[] {
  if (code === UNCLASSIFIED) return [code];
  if (code.startsWith(VETERINARY_ROOT)) {
    return [VETERINARY_ROOT, ...atcLineage(code.slice(1)).map((human) => VETERINARY_ROOT + human)];
  }
  return LEVEL_LENGTHS.filter((length) => length <= code.length).map((length) =>
    code.slice(0, length),
  );
}
