import { newPack, type Dataset, type Pack } from '@/scripts/builder/dataset';
import type { Cells } from '@/scripts/builder/input/csvTable';
import { InputError } from '@/scripts/support/command';
import { readCode, readIngredients, readName, readPackText, textOrNull } from './cells';

type ListedRow = Cells<'aic' | 'name' | 'pack' | 'manufacturer' | 'ingredients'>;

/** The pack that a list's row is about. One that left the register is made from the row. */
export function listedPack({ packs }: Dataset, row: ListedRow): Pack {
  const aic = readCode(row.aic);
  if (row.name === '') throw new InputError(`pack ${aic} has no name`);
  const pack =
    packs.get(aic) ??
    newPack({
      aic,
      name: readName(row.name),
      pack: readPackText(row.pack),
      manufacturer: textOrNull(row.manufacturer),
      ingredients: readIngredients(row.ingredients),
    });
  packs.set(aic, pack);
  return pack;
}
