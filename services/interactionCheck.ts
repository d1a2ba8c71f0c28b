import type { FormFamily } from '@/constants/vocabulary';
import { compareText, groupBy, unique } from '@/utils/collections';
import type { Catalogue } from './catalogue/catalogue';
import { allOf, isOneOf } from './catalogue/database';
import {
  lacksIngredients,
  mostSeriousFirst,
  namesOf,
  readCovered,
  readRules,
  uncoveredOf,
  verdictOf,
  type InteractionRule,
  type Verdict,
} from './catalogue/interactions';
import type { KnownMedicine } from './userData/savedMedicines';

export interface InteractingPair extends Verdict {
  ingredientA: string;
  ingredientB: string;
  /** Those with the first ingredient, then those with the second. */
  medicines: KnownMedicine[];
}

export interface Duplicate {
  substance: string;
  medicines: KnownMedicine[];
}

export interface Unchecked {
  medicine: KnownMedicine;
  /** Those that the source does not cover. Empty when only unknown ingredients are at fault. */
  substances: string[];
}

export interface InteractionReport {
  pairs: InteractingPair[];
  duplicates: Duplicate[];
  unchecked: Unchecked[];
}

const LOCAL_FORMS: (FormFamily | null)[] = ['skin', 'eye', 'ear', 'nasal', 'mouth', 'vaginal'];
// Nitrates, hormones, opioids and the like reach the whole body from a spray, a gel or a ring.
const SYSTEMIC_CLASSES = /^(C01|G02B|G03|H|J|L02|N0[2-7]|V)/;

export function isAppliedLocally({ formFamily, atcCode }: KnownMedicine): boolean {
  return LOCAL_FORMS.includes(formFamily) && !SYSTEMIC_CLASSES.test(atcCode ?? '');
}

function pairsAmong(medicines: KnownMedicine[], rules: InteractionRule[]): InteractingPair[] {
  const holdings = medicines.flatMap((medicine) =>
    medicine.substances.flatMap((substance) =>
      namesOf([substance]).map((listedName) => ({
        listedName,
        substance: substance.name,
        medicine,
      })),
    ),
  );
  const holders = groupBy(holdings, ({ listedName }) => listedName);
  const holdersOf = (name: string) => holders.get(name) ?? [];

  // Every rule comes in both directions, so the alphabetical one is enough.
  const clashes = rules.flatMap((rule) =>
    holdersOf(rule.substance).flatMap((a) =>
      holdersOf(rule.other)
        .filter((b) => a.substance < b.substance && a.medicine !== b.medicine)
        .map((b) => ({ rule, a, b })),
    ),
  );

  return Array.from(
    groupBy(clashes, ({ a, b }) => `${a.substance}+${b.substance}`).values(),
    (same) => {
      const verdict = verdictOf(same.map(({ rule }) => rule));
      return {
        ...verdict,
        ingredientA: verdict.rules[0].substance,
        ingredientB: verdict.rules[0].other,
        medicines: unique([...same.map(({ a }) => a.medicine), ...same.map(({ b }) => b.medicine)]),
      };
    },
  ).sort(
    (x, y) =>
      mostSeriousFirst(x, y) ||
      compareText(x.ingredientA + x.ingredientB, y.ingredientA + y.ingredientB),
  );
}

function duplicatesAmong(medicines: KnownMedicine[]): Duplicate[] {
  const holdings = medicines.flatMap((medicine) =>
    medicine.substances.map(({ name }) => ({ name, medicine })),
  );
  return Array.from(
    groupBy(holdings, ({ name }) => name),
    ([substance, same]) => ({
      substance,
      medicines: unique(same.map(({ medicine }) => medicine)),
    }),
  )
    .filter((duplicate) => duplicate.medicines.length > 1)
    .sort((a, b) => compareText(a.substance, b.substance));
}

export async function checkInteractions(
  catalogue: Catalogue,
  medicines: KnownMedicine[],
): Promise<InteractionReport> {
  const names = namesOf(medicines.flatMap(({ substances }) => substances));
  const rules = await readRules(
    catalogue,
    allOf([isOneOf('substance', names), isOneOf('other', names)]),
  );
  const covered = await readCovered(catalogue, names);

  return {
    pairs: pairsAmong(medicines, rules),
    duplicates: duplicatesAmong(medicines),
    unchecked: medicines
      .map((medicine) => ({ medicine, substances: uncoveredOf(medicine.substances, covered) }))
      .filter(
        ({ medicine, substances }) =>
          substances.length > 0 || medicine.substances.length === 0 || lacksIngredients(medicine),
      ),
  };
}

/** The ids of the lists whose report would have a pair or a duplicate, from one query. */
export async function listsWithWarnings(
  { database }: Catalogue,
  lists: { id: string; medicines: KnownMedicine[] }[],
): Promise<Set<string>> {
  // One holder for each substance is enough: a second would be a duplicate, which warns anyway.
  const holders = lists.map(({ medicines }) =>
    Object.fromEntries(
      medicines.flatMap(({ aic, substances }) => namesOf(substances).map((name) => [name, aic])),
    ),
  );
  const rows = await database.all<{ hasPair: number }>(
    `SELECT EXISTS (
       SELECT 1 FROM json_each(list.value) a CROSS JOIN json_each(list.value) b CROSS JOIN interactions
       WHERE a.value < b.value AND substance = a.key AND other = b.key
     ) AS hasPair FROM json_each(?) list ORDER BY list.key`,
    [JSON.stringify(holders)],
  );
  const warned = lists.filter(
    ({ medicines }, index) => rows[index].hasPair || duplicatesAmong(medicines).length > 0,
  );
  return new Set(warned.map(({ id }) => id));
}
