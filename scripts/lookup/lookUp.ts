import { MAX_QUERY_LENGTH } from '@/constants/limits';
import { readCode } from '@/scripts/builder/aifa/cells';
import { InputError } from '@/scripts/support/command';
import type { Catalogue } from '@/services/catalogue/catalogue';
import { readEquivalents } from '@/services/catalogue/equivalents';
import { findMedicine } from '@/services/catalogue/findMedicines';
import { countListing, readPage } from '@/services/catalogue/listing';
import type { MedicineSummary } from '@/services/catalogue/medicine';
import { lookUpScan } from '@/services/catalogue/scan';
import { SEARCH_MODES, searchListing, type Query } from '@/services/catalogue/search';
import { suggest } from '@/services/catalogue/suggestions';
import { checkInteractions } from '@/services/interactionCheck';
import { unique } from '@/utils/collections';
import { lastDayOf } from '@/utils/expiry';
import { SEPARATOR } from '@/utils/gs1';

export const LOOKUP_MODES = [...SEARCH_MODES, 'equivalents', 'scan', 'interactions'] as const;
type LookupMode = (typeof LOOKUP_MODES)[number];

function answer(medicines: MedicineSummary[], total: number, suggestions: string[] = []) {
  return {
    total,
    medicines: medicines.map(({ aic, name, pack, priceCents, marketed }) => ({
      aic,
      name,
      pack,
      priceCents,
      marketed,
    })),
    suggestions,
  };
}

export async function lookUpSearch(catalogue: Catalogue, query: Query) {
  if (query.text.length > MAX_QUERY_LENGTH) {
    throw new InputError(`A search takes ${MAX_QUERY_LENGTH} characters at most.`);
  }
  const listing = searchListing(query);
  const { medicines } = await readPage(catalogue, listing);
  if (medicines.length > 0) return answer(medicines, await countListing(catalogue, listing));

  const { spellings } = await suggest(catalogue, query);
  const suggestions = spellings.map((offer) => offer.query.text);
  return answer([], 0, suggestions);
}

async function medicineWithCode(catalogue: Catalogue, code: string) {
  const medicine = await findMedicine(catalogue, readCode(code));
  if (typeof medicine === 'string') throw new InputError(`${code} is not in the catalogue.`);
  return medicine;
}

export async function lookUpEquivalents(catalogue: Catalogue, code: string) {
  const { available, unavailable } = await readEquivalents(
    catalogue,
    await medicineWithCode(catalogue, code),
  );
  const equivalents = [...available, ...unavailable];
  return answer(equivalents, equivalents.length);
}

/** A shell makes the separator hard to type, so "<GS>" stands for it too. */
export async function lookUpPayload(catalogue: Catalogue, payload: string) {
  const { medicines, box, problem } = await lookUpScan(
    catalogue,
    payload.replaceAll('<GS>', SEPARATOR),
  );
  return {
    ...answer(medicines, medicines.length),
    expiry: box.expiry && lastDayOf(box.expiry),
    lot: box.lot,
    ...(problem && { problem }),
  };
}

export async function lookUpInteractions(catalogue: Catalogue, codes: string[]) {
  const medicines = await Promise.all(
    unique(codes.map(readCode)).map((code) => medicineWithCode(catalogue, code)),
  );
  const { pairs, duplicates, unchecked } = await checkInteractions(catalogue, medicines);
  return {
    pairs: pairs.map(({ ingredientA, ingredientB, severity }) => ({
      ingredientA,
      ingredientB,
      severity,
    })),
    duplicates: duplicates.map(({ substance }) => substance),
    unchecked: unchecked.map(({ medicine }) => medicine.aic),
  };
}

export function lookUp(catalogue: Catalogue, mode: LookupMode, words: string[]): Promise<object> {
  const text = words.join(' ');
  if (mode === 'equivalents') return lookUpEquivalents(catalogue, text);
  if (mode === 'scan') return lookUpPayload(catalogue, text);
  if (mode === 'interactions')
    return lookUpInteractions(catalogue, text.split(/[\s,;]+/).filter(Boolean));
  return lookUpSearch(catalogue, { mode, text });
}
