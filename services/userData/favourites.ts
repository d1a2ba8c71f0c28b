import { derivedId } from '@/services/records/derivedId';
import { remove, save, type Undo } from '@/services/records/edits';
import type { RecordStore } from '@/services/records/recordStore';
import { referenceTo, type KnownMedicine } from './savedMedicines';

export function starMedicine(store: RecordStore, medicine: KnownMedicine): Promise<void> {
  return save(store, [
    { id: derivedId('favourite', medicine.aic), type: 'favourite', ...referenceTo(medicine) },
  ]);
}

/** Its labels go with it, and come back with the undo. */
export function unstarMedicine(store: RecordStore, aic: string): Promise<Undo> {
  const records = [...store.live('favourite'), ...store.live('labelLink')];
  return remove(
    store,
    records.filter(({ medicineKey }) => medicineKey === aic),
  );
}
