import { newPack, type Dataset } from '@/scripts/builder/dataset';
import { openTable } from '@/scripts/builder/input/csvTable';
import { InputError } from '@/scripts/support/command';
import { unique } from '@/utils/collections';
import { toGtin } from '@/utils/gtin';
import { readCode, readOptionalDate, textOrNull } from './cells';
import { readAtcCode } from './register';
import { readSupplyRule } from './supplyRules';

function valuesOf(cell: string): string[] {
  return cell
    .split('|')
    .map((value) => value.trim())
    .filter(textOrNull);
}

/** Cells read "QJ01CA04-AMOXICILLIN". Of several codes, a pack takes the first most specific. */
function readAtcVet(cell: string, { atcLabels, warnings }: Dataset): string | null {
  const codes = valuesOf(cell).flatMap((value) => {
    const [written, ...label] = value.split('-');
    const code = readAtcCode(written.trim(), warnings);
    if (code && label.length > 0) atcLabels.set(code, label.join('-').trim());
    return code ?? [];
  });
  return codes.sort((a, b) => b.length - a.length).at(0) ?? null;
}

export function readVeterinaryList(file: string, dataset: Dataset): void {
  const table = openTable(file, {
    encoding: 'utf-8',
    columns: {
      aic: ['codice_aic'],
      name: ['medicinale_veterinario'],
      pack: ['descrizione_confezione'],
      manufacturer: ['ragione_sociale'],
      ingredients: ['principio_attivo'],
      gtins: ['codice_gtin'],
      atc: ['atc_vet'],
      supply: ['modalita_prescrizione'],
      marketingEnd: ['data_fine_commercializzazione'],
      remark: ['informazioni_aggiuntive'],
    },
  });

  table.forEachRow((row) => {
    const aic = readCode(row.aic);
    if (row.name === '') throw new InputError(`pack ${aic} has no name`);
    const marketingEnd = readOptionalDate(row.marketingEnd);
    const pack = newPack({
      aic,
      name: row.name,
      pack: textOrNull(row.pack) ?? '',
      category: 'veterinary',
      manufacturer: textOrNull(row.manufacturer),
      ingredients: unique(
        valuesOf(row.ingredients).map((dosed) => dosed.split(' - ')[0].toUpperCase()),
      ),
      barcodes: unique(valuesOf(row.gtins).flatMap((digits) => toGtin(digits) ?? [])),
      atcCode: readAtcVet(row.atc, dataset),
      marketed: marketingEnd === null || marketingEnd >= dataset.meta.dataDate,
      remark: textOrNull(valuesOf(row.remark).join('; ')),
      ...readSupplyRule(row.supply, dataset.warnings),
    });
    dataset.packs.set(aic, pack);
  });
}
