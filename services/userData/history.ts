import type { Query } from '@/services/catalogue/search';
import { derivedId } from '@/services/records/derivedId';
import { save } from '@/services/records/edits';
import type { RecordStore } from '@/services/records/recordStore';
import { collapseSpaces, fold } from '@/utils/text';
import { referenceTo, type KnownMedicine } from './savedMedicines';

export function recordView(store: RecordStore, medicine: KnownMedicine): Promise<void> {
  const id = derivedId('history', medicine.aic);
  return save(store, [
    { id, type: 'history', kind: 'view', at: store.environment.now(), ...referenceTo(medicine) },
  ]);
}

export async function recordQuery(store: RecordStore, typed: Query): Promise<void> {
  const query = { ...typed, text: collapseSpaces(typed.text) };
  if (query.text === '') return;
  const id = derivedId('history', query.mode, fold(query.text));
  await save(store, [{ id, type: 'history', kind: 'query', at: store.environment.now(), query }]);
}

export function clearHistory(store: RecordStore): Promise<void> {
  return save(store, [{ id: derivedId('historyCleared'), type: 'historyCleared' }]);
}
