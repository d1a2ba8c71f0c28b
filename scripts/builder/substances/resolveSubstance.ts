import { USUAL_NAMES } from '@/constants/substanceSynonyms';
import type { Substance } from '@/services/catalogue/medicine';
import { unique, uniqueBy } from '@/utils/collections';
import { fold } from '@/utils/text';
import { FILLER_WORDS, MINERALS, SALT_WORDS } from './saltWords';

const LINKING_WORDS = ['di', 'acido'];
/** Combinations that the register writes as one ingredient. */
const UNSEPARATED: Record<string, string[] | undefined> = {
  'sacubitril valsartan': ['sacubitril', 'valsartan'],
};

/** The register names salts, while interactions and notes name substances. */
export function resolveSubstance(ingredient: string): Substance {
  const words = fold(ingredient)
    .split(/[\s*]+|\.$/)
    .filter((word) => word !== '' && !FILLER_WORDS.has(word));
  const core = words.filter((word) => !SALT_WORDS.has(word));

  if (core.some((word) => !LINKING_WORDS.includes(word))) {
    const written = core.join(' ').replace(/^di | di$/g, '');
    const name = USUAL_NAMES.get(written) ?? written;
    return { name, listedAs: name };
  }

  // Nothing but a salt. "CLORURO DI CALCIO" is the same one as "CALCIO CLORURO".
  const salt = words.join(' ').split(' di ').reverse().join(' ');
  const mineral = words.map((word) => MINERALS[word]).find(Boolean);
  return { name: mineral ?? salt, listedAs: salt };
}

export function substancesOf(ingredients: string[]): Substance[] {
  const names = ingredients.flatMap((name) => UNSEPARATED[name.toLowerCase()] ?? name);
  return uniqueBy(names.map(resolveSubstance), ({ listedAs }) => listedAs);
}

/** Equal for two lists of the same substances, whatever their salts or order. */
export function combinationKey(substances: Substance[]): string {
  return unique(substances.map(({ name }) => name))
    .sort()
    .join(' + ');
}
