const ATC_CODE = /^Q?[A-PR-Z](\d\d([A-Z]([A-Z](\d\d)?)?)?)?$/;

/** Human codes, and veterinary ones, which put a Q in front. */
export function isAtcCode(code: string): boolean {
  return ATC_CODE.test(code);
}
