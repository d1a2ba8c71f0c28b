import path from 'node:path';
import type { Dataset, Pack } from '@/scripts/builder/dataset';
import { openTable, type Cells } from '@/scripts/builder/input/csvTable';
import { InputError, readingAt } from '@/scripts/support/command';
import { findDate, readIngredients, readPriceCents, textOrNull } from './cells';
import { completeFrom } from './combinations';
import { listedPack } from './listedPack';
import { readAtcCode } from './register';

const GROUP_CODE_LENGTH = 3;

/** A spreadsheet drops the leading zeros of a code such as 009. */
function readGroupCode(cell: string): string | null {
  if (textOrNull(cell) === null) return null;
  const code = /^\d+$/.test(cell) ? cell.padStart(GROUP_CODE_LENGTH, '0') : cell.toUpperCase();
  if (code.length < GROUP_CODE_LENGTH) throw new InputError(`the group code "${cell}" is cut off`);
  return code;
}

/** Where two lists price one pack, the newer is right. */
function applyIfNewer(pack: Pack, row: Cells<'price' | 'group'>, listDate: string): void {
  const priceCents = readPriceCents(row.price);
  const groupId = readGroupCode(row.group);
  if (pack.priceDate !== null && pack.priceDate > listDate) return;
  pack.groupId = groupId ?? pack.groupId;
  if (priceCents === null) return;
  pack.priceCents = priceCents;
  pack.priceDate = listDate;
}

export function readClassList(file: string, dataset: Dataset, medicineClass: 'A' | 'H'): void {
  const table = openTable(file, {
    encoding: 'windows-1252',
    columns: {
      aic: ['AIC', 'Codice AIC'],
      nameAndPack: ['Denominazione e Confezione'],
      manufacturer: ['Titolare AIC', 'Ditta'],
      ingredients: ['Principio attivo'],
      price: ['Prezzo al pubblico*', 'Prezzo pubblico*'],
      group: ['Codice gruppo equivalenza'],
      groupLabel: ['Descrizione gruppo*'],
    },
  });
  const listDate = readingAt(file, () => findDate(path.basename(file)));

  table.forEachRow((row) => {
    const [name, ...packText] = row.nameAndPack.split('*');
    const pack = listedPack(dataset, { ...row, name, pack: packText.join(' ') });
    applyIfNewer(pack, row, listDate);
    completeFrom(pack, readIngredients(row.ingredients));
    pack.class = medicineClass;
    pack.ssnReimbursed = true;
    if (pack.groupId) dataset.groupLabels.set(pack.groupId, row.groupLabel);
  });
}

export function readTransparencyList(file: string, dataset: Dataset): void {
  const table = openTable(file, {
    encoding: 'windows-1252',
    columns: {
      aic: ['AIC', 'Codice AIC'],
      name: ['Farmaco'],
      pack: ['Confezione'],
      manufacturer: ['Ditta', 'Titolare AIC'],
      ingredients: ['Principio attivo'],
      atc: ['ATC'],
      price: ['Prezzo pubblico*', 'Prezzo al pubblico*'],
      referencePrice: ['Prezzo riferimento*', 'Prezzo di riferimento*'],
      referencePack: ['Confezione di riferimento'],
      remark: ['Nota', 'Note'],
      group: ['Codice gruppo equivalenza'],
    },
  });
  const listDate = readingAt(`${file}, line ${table.headerLine}`, () =>
    findDate(table.headings.price),
  );

  table.forEachRow((row) => {
    const pack = listedPack(dataset, row);
    applyIfNewer(pack, row, listDate);
    pack.referencePriceCents = readPriceCents(row.referencePrice);
    pack.remark = textOrNull(row.remark.replace(/^\*+\s*/, ''));
    pack.atcCode ??= readAtcCode(row.atc, dataset.warnings);
    // The list sets what the health service pays for class A packs.
    pack.class ??= 'A';
    pack.ssnReimbursed = true;
    if (pack.groupId && !dataset.groupLabels.has(pack.groupId)) {
      dataset.groupLabels.set(
        pack.groupId,
        `${row.ingredients} ${row.referencePack}`.toUpperCase(),
      );
    }
  });
}
