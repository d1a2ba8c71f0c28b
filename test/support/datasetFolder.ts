import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { encode } from 'iconv-lite';

type Row = Record<string, string>;

const root = mkdtempSync(path.join(tmpdir(), 'albarello-test-'));
afterAll(() => rmSync(root, { recursive: true }));

export const CODE = '012345676';
export const REGISTER = 'aifa/confezioni_fornitura.csv';
export const TRANSPARENCY = 'aifa/Lista_farmaci_equivalenti.csv';

export function emptyFolder(): string {
  return mkdtempSync(path.join(root, 'folder-'));
}

export function datasetFolder(files: Record<string, string | Buffer>): string {
  const folder = emptyFolder();
  const meta = JSON.stringify({ dataDate: '2026-12-15', version: 1 });
  for (const [name, content] of Object.entries({ 'dataset.json': meta, ...files })) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), content);
  }
  return folder;
}

export function csv(...rows: Row[]): string {
  return [Object.keys(rows[0]), ...rows.map(Object.values)]
    .map((cells) => `${cells.join(';')}\n`)
    .join('');
}

export function windowsCsv(...rows: Row[]): Buffer {
  return encode(csv(...rows), 'windows-1252');
}

export function jsonLines(...rows: object[]): string {
  return rows.map((row) => `${JSON.stringify(row)}\n`).join('');
}

export function registerRow(cells: Row = {}): Row {
  return {
    CODICE_AIC: CODE,
    DENOMINAZIONE: 'PROVA',
    DESCRIZIONE: '5 MG COMPRESSE',
    RAGIONE_SOCIALE: 'DITTA S.P.A.',
    STATO_AMMINISTRATIVO: 'Autorizzata',
    TIPO_PROCEDURA: 'Procedura Nazionale',
    FORMA: 'Compressa',
    CODICE_ATC: 'B01AA03',
    PA_ASSOCIATI: 'WARFARIN SODICO',
    FORNITURA: 'Medicinali soggetti a prescrizione medica',
    LINK_FI: '',
    LINK_RCP: '',
    ...cells,
  };
}

export function transparencyRow(price: string, cells: Row = {}): Row {
  return {
    'Principio attivo': 'Warfarin',
    'Confezione di riferimento': "30 UNITA' 5 MG",
    ATC: 'B01AA03',
    AIC: String(Number(CODE)),
    Farmaco: 'PROVA*',
    Confezione: '30 COMPRESSE',
    Ditta: 'DITTA SpA',
    'Prezzo riferimento SSN': '3,00 €',
    'Prezzo Pubblico 15 dicembre 2026': price,
    Nota: '',
    'Codice gruppo equivalenza': 'AAA',
    ...cells,
  };
}
