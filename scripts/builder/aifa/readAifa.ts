import path from 'node:path';
import type { Dataset, Progress } from '@/scripts/builder/dataset';
import { findFiles } from '@/scripts/builder/input/files';
import { InputError } from '@/scripts/support/command';
import { completeCombinations } from './combinations';
import { readClassList, readTransparencyList } from './priceLists';
import { readAtcList, readIngredientList, readRegister } from './register';
import { readShortages } from './shortages';
import { readVeterinaryList } from './veterinary';

const FILE_NAMES = {
  register: /^confezioni.*\.csv$/i,
  ingredients: /^pa.confezioni.*\.csv$/i,
  atc: /^atc.*\.csv$/i,
  classA: /^classe.?a[^a-z].*csv$/i,
  classH: /^classe.?h[^a-z].*csv$/i,
  transparency: /^lista.farmaci.equivalenti.*\.csv$/i,
  shortages: /^elenco.medicinali.carenti.*\.csv$/i,
  veterinary: /^frm.vet.*\.csv$/i,
};

export function readAifa(folder: string, dataset: Dataset, progress: Progress): void {
  const files = findFiles(folder, FILE_NAMES, dataset.warnings);
  if (Object.keys(files).length === 0) return;
  if (!files.register) {
    throw new InputError(`${folder}: the register, confezioni_fornitura.csv, is missing`);
  }

  function read(kind: keyof typeof FILE_NAMES, reader: (file: string, dataset: Dataset) => void) {
    const file = files[kind];
    if (!file) {
      dataset.warnings.add(`${folder} has no ${kind} list.`);
      return;
    }
    progress(`Reading ${path.basename(file)}`);
    reader(file, dataset);
  }

  read('register', readRegister);
  read('ingredients', readIngredientList);
  read('atc', readAtcList);
  read('classA', (file) => readClassList(file, dataset, 'A'));
  read('classH', (file) => readClassList(file, dataset, 'H'));
  read('transparency', readTransparencyList);
  read('shortages', readShortages);
  read('veterinary', readVeterinaryList);
  completeCombinations(dataset);
}
