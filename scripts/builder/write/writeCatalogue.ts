import type Sqlite from 'better-sqlite3';
import { isParapharmacy } from '@/constants/vocabulary';
import type { Dataset, Progress } from '@/scripts/builder/dataset';
import type { PassSigner } from '@/scripts/builder/passSigner';
import { SCHEMA_VERSION, type CatalogueSeal } from '@/services/catalogue/catalogue';
import { writeAtcTree } from './atcTree';
import { numberInDisplayOrder, type NumberedPack } from './displayOrder';
import { writeInteractions } from './interactions';
import { writeLeafletIndex } from './leafletIndex';
import { writeMedicines } from './medicines';
import { writeNotes } from './notes';
import { writePasses } from './passes';
import { INDEXES, TABLES } from './schema';
import { writeSearchIndex } from './searchIndex';

/** Made after the VACUUM, the seal takes the file's last page. */
function writeSeal(sqlite: Sqlite.Database, { meta }: Dataset, packs: NumberedPack[]): void {
  const parapharmacy = packs.filter((pack) => isParapharmacy(pack.category));
  const seal: CatalogueSeal = {
    meta,
    parapharmacyIds: { first: parapharmacy.at(0)?.id ?? 0, last: parapharmacy.at(-1)?.id ?? 0 },
  };
  sqlite.pragma(`user_version = ${SCHEMA_VERSION}`);
  sqlite.exec('CREATE TABLE seal (json TEXT NOT NULL)');
  sqlite.prepare('INSERT INTO seal VALUES (?)').run(JSON.stringify(seal));
}

export interface WriteOptions {
  progress?: Progress;
  signPass?: PassSigner;
}

export function writeCatalogue(
  sqlite: Sqlite.Database,
  dataset: Dataset,
  { progress = () => {}, signPass }: WriteOptions = {},
): void {
  const packs = numberInDisplayOrder(dataset.packs.values());
  // Deflated texts leave less of a small page empty.
  sqlite.pragma('page_size = 2048');
  sqlite.transaction(() => {
    sqlite.exec(TABLES);
    progress('Writing packs and their texts');
    writeMedicines(sqlite, dataset, packs);
    writeNotes(sqlite, dataset, packs);
    writeAtcTree(sqlite, dataset);
    writeInteractions(sqlite, dataset);
    if (signPass) writePasses(sqlite, dataset, packs, signPass, progress);
    progress('Indexing');
    writeSearchIndex(sqlite, packs);
    writeLeafletIndex(sqlite);
    sqlite.exec(INDEXES);
  })();
  sqlite.exec('VACUUM');
  writeSeal(sqlite, dataset, packs);
}
