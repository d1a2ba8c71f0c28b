import { isVisible, withParapharmacy, type Catalogue } from './catalogue';
import { allOf, isOneOf } from './database';
import type { Medicine } from './medicine';
import { MEDICINE_COLUMNS, toMedicine, type MedicineRow } from './medicineRows';

/** The sheets of the packs with these codes, in display order. Unknown codes are left out. */
export async function findMedicines(catalogue: Catalogue, codes: string[]): Promise<Medicine[]> {
  const { sql, params } = allOf([isOneOf('m.aic', codes), isVisible(catalogue)]);
  const rows = await catalogue.database.all<MedicineRow>(
    `SELECT ${MEDICINE_COLUMNS} FROM medicines m WHERE ${sql} ORDER BY m.id`,
    params,
  );
  return rows.map(toMedicine);
}

/** The sheet of the pack with this code, or why there is none. */
export async function findMedicine(
  catalogue: Catalogue,
  aic: string,
): Promise<Medicine | 'locked' | 'unknown'> {
  const [medicine] = await findMedicines(catalogue, [aic]);
  if (medicine) return medicine;
  const hidden = await findMedicines(withParapharmacy(catalogue), [aic]);
  return hidden.length > 0 ? 'locked' : 'unknown';
}
