import Sqlite from 'better-sqlite3';
import { emptyDataset, newPack, type Dataset, type Pack } from '@/scripts/builder/dataset';
import { readDataset } from '@/scripts/builder/readDataset';
import { writeCatalogue } from '@/scripts/builder/write/writeCatalogue';
import { nodeDatabase } from '@/scripts/support/nodeDatabase';
import { SAMPLE_DATASET } from '@/scripts/support/paths';
import { openCatalogue, withParapharmacy, type Catalogue } from '@/services/catalogue/catalogue';
import type { Database } from '@/services/catalogue/database';
import { findMedicines } from '@/services/catalogue/findMedicines';
import { readPage, type Listing } from '@/services/catalogue/listing';
import type { Medicine } from '@/services/catalogue/medicine';
import { padCode } from '@/utils/authorisationCode';

let packsMade = 0;
let sample: Database | undefined;

export function aPack(facts: Partial<Pack> = {}): Pack {
  packsMade += 1;
  return newPack({
    aic: padCode(`${packsMade}010`),
    name: 'MEDICINE',
    pack: 'compresse',
    ...facts,
  });
}

export function datasetOf(packs: Pack[], rest: Partial<Dataset> = {}): Dataset {
  return {
    ...emptyDataset({ dataDate: '2026-12-15', version: 1, sample: false, sources: [] }),
    packs: new Map(packs.map((pack) => [pack.aic, pack])),
    ...rest,
  };
}

export function databaseOf(dataset: Dataset): Database {
  const sqlite = new Sqlite(':memory:');
  writeCatalogue(sqlite, dataset);
  return nodeDatabase(sqlite);
}

export function catalogueOf(packs: Pack[], rest: Partial<Dataset> = {}): Promise<Catalogue> {
  return openCatalogue(databaseOf(datasetOf(packs, rest)));
}

export function sampleDatabase(): Database {
  sample ??= databaseOf(readDataset(SAMPLE_DATASET));
  return sample;
}

export async function sheetOf(catalogue: Catalogue, aic: string): Promise<Medicine> {
  const [medicine] = await findMedicines(withParapharmacy(catalogue), [aic]);
  return medicine;
}

/** A pack as the app reads it back from a catalogue. */
export async function aMedicine(facts: Partial<Pack> = {}, rest: Partial<Dataset> = {}) {
  const pack = aPack(facts);
  return sheetOf(await catalogueOf([pack], rest), pack.aic);
}

export async function namesIn(catalogue: Catalogue, listing: Listing): Promise<string[]> {
  const { medicines } = await readPage(catalogue, listing);
  return medicines.map(({ name }) => name);
}
