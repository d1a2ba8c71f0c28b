import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { substancesOf } from '@/scripts/builder/substances/resolveSubstance';
import { openCatalogue } from '@/services/catalogue/catalogue';
import { RecordStore, type StoreEnvironment } from '@/services/records/recordStore';
import { starMedicine } from '@/services/userData/favourites';
import { attachLabel, createLabel } from '@/services/userData/labels';
import { readNote, saveNote } from '@/services/userData/notes';
import type { KnownMedicine } from '@/services/userData/savedMedicines';
import { aPack, sampleDatabase, sheetOf } from './catalogues';

let installations = 0;

export function anEnvironment(installId = `phone${(installations += 1)}`) {
  let idsMade = 0;
  return {
    storage: new MemoryStorage(),
    now: () => Date.now(),
    newId: () => `${installId}-${(idsMade += 1)}`,
    readInstallId: async () => installId,
  };
}

export async function openStore(environment: StoreEnvironment = anEnvironment()) {
  const store = new RecordStore(environment);
  await store.load();
  return store;
}

export function aKnownMedicine(facts: Partial<KnownMedicine> = {}): KnownMedicine {
  return {
    ...aPack(),
    formFamily: null,
    substances: substancesOf(facts.ingredients ?? []),
    ...facts,
  };
}

export async function sampleMedicine(aic: string) {
  return sheetOf(await openCatalogue(sampleDatabase()), aic);
}

export async function labelMedicines(store: RecordStore, name: string, medicines: KnownMedicine[]) {
  const labelId = await createLabel(store, name);
  for (const medicine of medicines) {
    await starMedicine(store, medicine);
    await attachLabel(store, medicine.aic, labelId);
  }
}

export async function labelSamples(phone: StoreEnvironment, name: string, codes: string[]) {
  await labelMedicines(await openStore(phone), name, await Promise.all(codes.map(sampleMedicine)));
}

export function writeNote(store: RecordStore, medicine: KnownMedicine, text: string) {
  return saveNote(store, medicine, { ...readNote(store, medicine.aic), text });
}
