import { withParapharmacy, type Catalogue } from '@/services/catalogue/catalogue';
import { findMedicines } from '@/services/catalogue/findMedicines';
import type { Medicine } from '@/services/catalogue/medicine';
import type { RecordStore } from '@/services/records/recordStore';
import type { SavedMedicine } from '@/services/records/schemas';
import { chunked } from '@/utils/collections';

/** Each batch is a trip to the native side, which lets screens draw in between. */
const BATCH_SIZE = 500;

/** A pack, from the catalogue or from what was saved of it. */
export interface KnownMedicine extends SavedMedicine {
  aic: string;
}

export interface MedicineReference {
  medicineKey: string;
  medicine: SavedMedicine;
}

export interface ResolvedMedicine extends KnownMedicine {
  /** Undefined once the catalogue has dropped the pack. */
  current: Medicine | undefined;
}

export function referenceTo(known: KnownMedicine): MedicineReference {
  const { aic, name, pack, form, formFamily, atcCode, ingredients, substances } = known;
  return {
    medicineKey: aic,
    medicine: { name, pack, form, formFamily, atcCode, ingredients, substances },
  };
}

export function knownFrom({ medicineKey, medicine }: MedicineReference): KnownMedicine {
  return { ...medicine, aic: medicineKey };
}

/** Today's facts for each saved pack, or the saved ones where the catalogue has none. */
export async function resolveMedicines(
  catalogue: Catalogue,
  references: readonly MedicineReference[],
): Promise<ResolvedMedicine[]> {
  const resolved: ResolvedMedicine[] = [];
  for (const batch of chunked(references, BATCH_SIZE)) {
    // A saved parapharmacy product is locked after a refund, but it has not left the catalogue.
    const found = await findMedicines(
      withParapharmacy(catalogue),
      batch.map(({ medicineKey }) => medicineKey),
    );
    const byCode = new Map(found.map((medicine) => [medicine.aic, medicine]));
    for (const reference of batch) {
      const current = byCode.get(reference.medicineKey);
      resolved.push({ ...knownFrom(current ? referenceTo(current) : reference), current });
    }
  }
  return resolved;
}

export function findSavedMedicine(store: RecordStore, aic: string): KnownMedicine | undefined {
  const views = store.live('history').filter((entry) => entry.kind === 'view');
  const records = [
    ...store.live('favourite'),
    ...store.live('note'),
    ...store.live('cabinetItem'),
    ...views,
  ];
  const medicine = records.find(({ medicineKey }) => medicineKey === aic)?.medicine;
  return medicine && { ...medicine, aic };
}
