import { newPack, type Dataset } from '@/scripts/builder/dataset';
import { openTable } from '@/scripts/builder/input/csvTable';
import { InputError } from '@/scripts/support/command';
import { isAtcCode } from '@/utils/atcCode';
import { unique } from '@/utils/collections';
import { readCode, readIngredients, readName, readPackText, textOrNull } from './cells';
import { readSupplyRule } from './supplyRules';

/** The published list has a letter O for a zero in one code. */
export function readAtcCode(cell: string, warnings: Set<string>): string | null {
  const code = cell.toUpperCase().replace(/^([A-PR-Z])O/, (_, group: string) => `${group}0`);
  if (isAtcCode(code)) return code;
  if (textOrNull(cell)) warnings.add(`"${cell}" is not an ATC code, and was left out.`);
  return null;
}

export function readRegister(file: string, { packs, warnings }: Dataset): void {
  const table = openTable(file, {
    encoding: 'utf-8',
    columns: {
      aic: ['CODICE_AIC'],
      name: ['DENOMINAZIONE'],
      pack: ['DESCRIZIONE'],
      manufacturer: ['RAGIONE_SOCIALE'],
      status: ['STATO_AMMINISTRATIVO'],
      procedure: ['TIPO_PROCEDURA'],
      form: ['FORMA'],
      atc: ['CODICE_ATC'],
      ingredients: ['PA_ASSOCIATI'],
      supply: ['FORNITURA'],
      leafletUrl: ['LINK_FI'],
      pharmacologyUrl: ['LINK_RCP'],
    },
  });

  table.forEachRow((row) => {
    const aic = readCode(row.aic);
    if (row.name === '') throw new InputError(`pack ${aic} has no name`);
    const pack = newPack({
      aic,
      name: readName(row.name),
      pack: readPackText(row.pack),
      manufacturer: textOrNull(readName(row.manufacturer)),
      category: /omeopatic/i.test(row.procedure) ? 'homeopathic' : 'human',
      type: textOrNull(row.procedure),
      form: textOrNull(row.form),
      atcCode: readAtcCode(row.atc, warnings),
      ingredients: readIngredients(row.ingredients),
      marketed: !/revocat/i.test(row.status),
      suspended: /sospes/i.test(row.status),
      leafletUrl: textOrNull(row.leafletUrl),
      pharmacologyUrl: textOrNull(row.pharmacologyUrl),
      ...readSupplyRule(row.supply, warnings),
    });
    packs.set(aic, pack);
  });
}

/** Its QUANTITA column is never read: AIFA rounds it, so 0,125 mg and 0,0625 mg both read 0.1. */
export function readIngredientList(file: string, { packs }: Dataset): void {
  const table = openTable(file, {
    encoding: 'utf-8',
    columns: { aic: ['CODICE_AIC'], ingredient: ['PRINCIPIO_ATTIVO'] },
  });
  const listed = new Map<string, string[]>();
  table.forEachRow((row) => {
    const aic = readCode(row.aic);
    listed.set(aic, [...(listed.get(aic) ?? []), ...readIngredients(row.ingredient)]);
  });

  let absent = 0;
  for (const pack of packs.values()) {
    const ingredients = listed.get(pack.aic) ?? [];
    if (ingredients.length > 0) pack.ingredients = unique(ingredients);
    else if (pack.ingredients.length > 0) absent += 1;
  }
  table.checkNotCutOff(absent, packs.size);
}

export function readAtcList(file: string, { packs, atcLabels, warnings }: Dataset): void {
  const table = openTable(file, {
    encoding: 'utf-8',
    columns: { code: ['CODICE_ATC'], label: ['DESCRIZIONE'] },
  });
  table.forEachRow((row) => {
    const code = readAtcCode(row.code, warnings);
    if (code) atcLabels.set(code, readName(row.label));
  });

  const used = unique([...packs.values()].flatMap((pack) => pack.atcCode ?? []));
  table.checkNotCutOff(used.filter((code) => !atcLabels.has(code)).length, used.length);
}
