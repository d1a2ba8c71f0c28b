import { isParapharmacy, type Category } from '@/constants/vocabulary';
import { newPack, type Dataset, type Pack } from '@/scripts/builder/dataset';
import { InputError } from '@/scripts/support/command';
import { unique } from '@/utils/collections';
import type { MedicineRow } from './schemas';

/** What the ids in a medicine's row stand for. */
export interface References {
  ingredients: Map<string, string>;
  manufacturers: Map<string, string>;
  notes: Map<string, string>;
}

function resolve(references: References, table: keyof References, id: string): string {
  const found = references[table].get(id);
  if (found === undefined) throw new InputError(`"${id}" is not in ${table}.jsonl`);
  return found;
}

function toCents(euros: number | null): number | null {
  return euros === null ? null : Math.round(euros * 100);
}

function packFor({ aic, name, pack, category, veterinary }: MedicineRow): Pack {
  if (name === undefined || pack === undefined) {
    throw new InputError(`pack ${aic} is in no other file, so it needs a name and a pack`);
  }
  // Guessing "human" for a parapharmacy code would give the paid add-on away.
  if (category === undefined && aic.startsWith('9')) {
    throw new InputError(`pack ${aic} has a parapharmacy code, so it needs a category`);
  }
  const isVeterinary = veterinary ?? aic.startsWith('1');
  return newPack({ aic, name, pack, category: isVeterinary ? 'veterinary' : 'human' });
}

function checkCategory(row: MedicineRow, category: Category): void {
  const implied = {
    veterinary: category === 'veterinary',
    isParapharmacy: isParapharmacy(category),
  };
  for (const field of ['veterinary', 'isParapharmacy'] as const) {
    if (row[field] !== undefined && row[field] !== implied[field]) {
      throw new InputError(`${field} is ${row[field]}, but the category is "${category}"`);
    }
  }
}

/** Adds the row's pack, or overrides the fields that the row has. */
export function applyMedicine(row: MedicineRow, dataset: Dataset, references: References): void {
  const {
    manufacturerId,
    ingredientIds,
    noteIds,
    price,
    referencePrice,
    leafletText,
    pharmacologyText,
    ...sameNamedFields
  } = row;
  const pack: Pack = { ...(dataset.packs.get(row.aic) ?? packFor(row)), ...sameNamedFields };
  checkCategory(row, pack.category);
  dataset.packs.set(row.aic, pack);

  if (manufacturerId) pack.manufacturer = resolve(references, 'manufacturers', manufacturerId);
  if (ingredientIds) {
    pack.ingredients = unique(ingredientIds).map((id) => resolve(references, 'ingredients', id));
  }
  if (noteIds) pack.noteNumbers = unique(noteIds).map((id) => resolve(references, 'notes', id));
  if (referencePrice !== undefined) pack.referencePriceCents = toCents(referencePrice);
  if (price !== undefined) {
    pack.priceCents = toCents(price);
    pack.priceDate = price === null ? null : (row.priceDate ?? dataset.meta.dataDate);
  }

  const undated = { product: row.aic, date: null, source: null };
  if (leafletText) dataset.documents.push({ ...undated, kind: 'leaflet', text: leafletText });
  if (pharmacologyText) {
    dataset.documents.push({ ...undated, kind: 'pharmacology', text: pharmacologyText });
  }
}
