import type { Dataset, Pack } from '@/scripts/builder/dataset';
import { resolveSubstance, substancesOf } from '@/scripts/builder/substances/resolveSubstance';
import { productCodeOf } from '@/utils/authorisationCode';
import { groupBy, unique } from '@/utils/collections';

// The register often names only one ingredient of a fixed combination, which would hide the
// interactions of the others. AIFA's other files name them.

function substanceNames(ingredients: string[]): string[] {
  return unique(substancesOf(ingredients).map(({ name }) => name));
}

/** Only a list that has all of the pack's own substances is trusted to add to them. */
export function completeFrom(pack: Pack, fullerList: string[]): void {
  const own = substanceNames(pack.ingredients);
  const listed = substanceNames(fullerList);
  if (own.length === 0 || !own.every((name) => listed.includes(name))) return;
  const missing = fullerList.filter(
    (ingredient) => !own.includes(resolveSubstance(ingredient).name),
  );
  pack.ingredients = unique([...pack.ingredients, ...missing]);
}

export function completeCombinations({ packs, atcLabels }: Dataset): void {
  const medicines = [...packs.values()].filter(({ category }) => category === 'human');
  const known = new Set(
    substanceNames(unique(medicines.flatMap(({ ingredients }) => ingredients))),
  );
  const products = groupBy(
    medicines,
    ({ aic, atcCode, form }) => `${productCodeOf(aic)} ${atcCode} ${form}`,
  );

  for (const siblings of products.values()) {
    const named = (atcLabels.get(siblings[0].atcCode ?? '') ?? '').split(/, | ED? | AND /i);
    // "ENALAPRIL E DIURETICI" names a class, not a substance.
    const namesOnlySubstances = substanceNames(named).every((name) => known.has(name));
    const listed = siblings.filter(({ groupId }) => groupId !== null);
    const listsAgree = unique(listed.map(({ ingredients }) => ingredients.join())).length === 1;

    for (const pack of siblings) {
      if (namesOnlySubstances && named.length > 1) completeFrom(pack, named);
      if (listsAgree) completeFrom(pack, listed[0].ingredients);
    }
  }
}
