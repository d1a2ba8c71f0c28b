import type Sqlite from 'better-sqlite3';
import type { Dataset } from '@/scripts/builder/dataset';
import { formFamilyOf } from '@/scripts/builder/formFamily';
import { substancesOf } from '@/scripts/builder/substances/resolveSubstance';
import { namesOf } from '@/services/catalogue/interactions';
import { unique } from '@/utils/collections';
import type { NumberedPack } from './displayOrder';
import { documentWriter } from './documents';
import { inserter, onceEach } from './inserter';
import { leafletRunsOf } from './leafletIndex';
import { writeManufacturers } from './manufacturers';

function compositionWriter(sqlite: Sqlite.Database) {
  const insertComposition = inserter(sqlite, 'compositions');
  const insertSubstance = inserter(sqlite, 'compositionSubstances');

  return onceEach((ingredients: string[]) => {
    const substances = substancesOf(ingredients);
    const compositionId = insertComposition({ ingredients, substances });
    for (const substance of namesOf(substances)) insertSubstance({ substance, compositionId });
    return compositionId;
  });
}

export function writeMedicines(sqlite: Sqlite.Database, dataset: Dataset, packs: NumberedPack[]) {
  const insertMedicine = inserter(sqlite, 'medicines');
  const insertBarcode = inserter(sqlite, 'barcodes');
  const insertGroup = inserter(sqlite, 'equivalenceGroups');
  const linkId = onceEach(inserter(sqlite, 'links'));
  const compositionId = compositionWriter(sqlite);
  const leafletIds = packs.map(documentWriter(sqlite, dataset, 'leaflet'));
  const leafletRuns = leafletRunsOf(leafletIds);
  const pharmacologyId = documentWriter(sqlite, dataset, 'pharmacology');
  const manufacturerIds = writeManufacturers(sqlite, dataset);

  for (const [id, label] of dataset.groupLabels) insertGroup({ id, label });
  for (const [index, pack] of packs.entries()) {
    insertMedicine({
      ...pack,
      formFamily: formFamilyOf(pack.form),
      shortage: pack.marketed ? pack.shortage : null,
      manufacturerId: pack.manufacturer && manufacturerIds.get(pack.manufacturer),
      compositionId: compositionId(pack.ingredients),
      leafletId: leafletIds[index],
      leafletRun: leafletRuns[index],
      pharmacologyId: pharmacologyId(pack),
      leafletLinkId: pack.leafletUrl && linkId({ url: pack.leafletUrl }),
      pharmacologyLinkId: pack.pharmacologyUrl && linkId({ url: pack.pharmacologyUrl }),
    });
    for (const gtin of unique(pack.barcodes)) insertBarcode({ medicineId: pack.id, gtin });
  }
}
