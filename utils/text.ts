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

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The letter that a name is filed under, or "#". */
export function initialOf(name: string): string {
  return /^[a-z]/.exec(fold(name.charAt(0)))?.[0].toUpperCase() ?? '#';
}
