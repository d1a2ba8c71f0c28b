import path from 'node:path';
import { InputError } from '@/scripts/support/command';
import { readAifa } from './aifa/readAifa';
import { emptyDataset, type Dataset, type Progress } from './dataset';
import { readJson } from './input/jsonFiles';
import { readSupplier } from './supplier/readSupplier';
import { datasetSchema } from './supplier/schemas';

export function readDataset(folder: string, progress: Progress = () => {}): Dataset {
  const dataset = emptyDataset(readJson(path.join(folder, 'dataset.json'), datasetSchema));
  readAifa(path.join(folder, 'aifa'), dataset, progress);
  readSupplier(path.join(folder, 'supplier'), dataset, progress);
  if (dataset.packs.size === 0) {
    throw new InputError(`${folder}: no packs in aifa/ or in supplier/medicines.jsonl`);
  }
  return dataset;
}
