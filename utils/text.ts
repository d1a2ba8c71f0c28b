const COMBINING_MARKS = /[\u0300-\u036f]/g;
const MICRO_SIGNS = /[\u00b5\u03bc]/g;

/** The form in which texts are compared: lower case, no accents, and "µg" as "mcg". */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(MICRO_SIGNS, 'mc');
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
