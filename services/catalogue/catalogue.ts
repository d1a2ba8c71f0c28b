import { where, type Condition, type Database } from './database';

/** Stored as the file's `user_version`. Raise it with any change to the tables. */
export const SCHEMA_VERSION = 1;

export interface DatasetMeta {
  dataDate: string;
  version: number;
  sample: boolean;
  sources: { name: string; licence: string | null }[];
}

/** What the builder writes last, and the app reads first. */
export interface CatalogueSeal {
  meta: DatasetMeta;
  parapharmacyIds: { first: number; last: number };
}

export interface Catalogue extends CatalogueSeal {
  database: Database;
  showsParapharmacy: boolean;
}

async function readSeal(database: Database): Promise<CatalogueSeal> {
  const [header] = await database.all<{ user_version: number }>('PRAGMA user_version');
  if (header.user_version !== SCHEMA_VERSION) {
    throw new Error(`Its schema version is ${header.user_version}, not ${SCHEMA_VERSION}.`);
  }
  // The seal fills the file's last bytes, so a file cut short anywhere fails here.
  const [seal] = await database.all<{ json: string }>('SELECT json FROM seal');
  return JSON.parse(seal.json) as CatalogueSeal;
}

/** Rejects a file that is cut short or has another schema, so that no result is ever partial. */
export async function openCatalogue(database: Database): Promise<Catalogue> {
  try {
    return { ...(await readSeal(database)), database, showsParapharmacy: false };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** The one rule that hides parapharmacy. Every query that returns or counts packs includes it. */
export function isVisible(catalogue: Catalogue, idColumn = 'm.id'): Condition {
  if (catalogue.showsParapharmacy) return where('TRUE');
  const { first, last } = catalogue.parapharmacyIds;
  return where(`${idColumn} NOT BETWEEN ? AND ?`, first, last);
}

export function withParapharmacy(catalogue: Catalogue): Catalogue {
  return { ...catalogue, showsParapharmacy: true };
}
