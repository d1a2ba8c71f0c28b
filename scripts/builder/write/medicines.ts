import type Sqlite from 'better-sqlite3';
import type { Dataset } from '@/scripts/builder/dataset';
import { formFamilyOf } from '@/scripts/builder/formFamily';
import { unique } from '@/utils/collections';
import type { NumberedPack } from './displayOrder';
import { inserter, onceEach } from './inserter';
import { writeManufacturers } from './manufacturers';

export function writeMedicines(sqlite: Sqlite.Database, dataset: Dataset, packs: NumberedPack[]) {
  const insertMedicine = inserter(sqlite, 'medicines');
  const insertBarcode = inserter(sqlite, 'barcodes');
  const insertLink = inserter(sqlite, 'links');
  const insertGroup = inserter(sqlite, 'equivalenceGroups');
  const insertComposition = inserter(sqlite, 'compositions');
  const insertAtcNode = inserter(sqlite, 'atcNodes');
  const linkId = onceEach((url) => insertLink({ url }));
  const compositionId = onceEach((ingredients) => insertComposition({ ingredients }));
  const manufacturerIds = writeManufacturers(sqlite, dataset);

  for (const [id, label] of dataset.groupLabels) insertGroup({ id, label });
  for (const [code, label] of dataset.atcLabels) insertAtcNode({ code, label });
  for (const pack of packs) {
    insertMedicine({
      ...pack,
      formFamily: formFamilyOf(pack.form),
      shortage: pack.marketed ? pack.shortage : null,
      manufacturerId: pack.manufacturer && manufacturerIds.get(pack.manufacturer),
      compositionId: compositionId(JSON.stringify(pack.ingredients)),
      leafletLinkId: pack.leafletUrl && linkId(pack.leafletUrl),
      pharmacologyLinkId: pack.pharmacologyUrl && linkId(pack.pharmacologyUrl),
    });
    for (const gtin of unique(pack.barcodes)) insertBarcode({ medicineId: pack.id, gtin });
  }
}
