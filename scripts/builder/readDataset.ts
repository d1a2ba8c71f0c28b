import path from 'node:path';
import { InputError } from '@/scripts/support/command';
import { productCodeOf } from '@/utils/authorisationCode';
import { readAifa } from './aifa/readAifa';
import { emptyDataset, type Dataset, type Progress } from './dataset';
import { readJson } from './input/jsonFiles';
import { readSupplier } from './supplier/readSupplier';
import { datasetSchema } from './supplier/schemas';

function warnOfUnusedDocuments({ packs, documents, warnings }: Dataset): void {
  const products = new Set(Array.from(packs.keys(), productCodeOf));
  const unused = documents.filter(({ product }) => !packs.has(product) && !products.has(product));
  if (unused.length > 0)
    warnings.add(`${unused.length} documents match no pack, such as that of ${unused[0].product}.`);
}

export function readDataset(folder: string, progress: Progress = () => {}): Dataset {
  const dataset = emptyDataset(readJson(path.join(folder, 'dataset.json'), datasetSchema));
  readAifa(path.join(folder, 'aifa'), dataset, progress);
  readSupplier(path.join(folder, 'supplier'), dataset, progress);
  if (dataset.packs.size === 0) {
    throw new InputError(`${folder}: no packs in aifa/ or in supplier/medicines.jsonl`);
  }
  warnOfUnusedDocuments(dataset);
  return dataset;
}
