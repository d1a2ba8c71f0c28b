import { gzipSync } from 'node:zlib';
import { readDataset } from '@/scripts/builder/readDataset';
import {
  csv,
  datasetFolder,
  REGISTER,
  registerRow,
  TRANSPARENCY,
  transparencyRow,
  windowsCsv,
} from '@/test/support/datasetFolder';

const CLEAN = csv(registerRow(), registerRow({ CODICE_AIC: '012345688' }));

function read(files: Record<string, string | Buffer>) {
  return readDataset(datasetFolder(files)).packs;
}

test.each([
  ['title rows', `Elenco al 15/12/2026\n;;;\n${CLEAN}`],
  ['blank rows', CLEAN.replaceAll('\n', '\n\n;;;;;;;;;;;\n')],
  ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['no final line end', CLEAN.trimEnd()],
  ['a byte order mark', `\ufeff${CLEAN}`],
  ['commas', CLEAN.replaceAll(';', ',')],
  ['tabs', CLEAN.replaceAll(';', '\t')],
  ['respelled headings', CLEAN.replace('CODICE_AIC', ' Codice aic ')],
])('a file with %s reads as the clean one', (_, text) => {
  expect(read({ [REGISTER]: text })).toEqual(read({ [REGISTER]: CLEAN }));
});

test('a gzipped file reads as the plain one', () => {
  expect(read({ [`${REGISTER}.gz`]: gzipSync(CLEAN) })).toEqual(read({ [REGISTER]: CLEAN }));
});

test.each([
  ['a missing column', CLEAN.replace('FORMA', 'ALTRO'), 'line 1: missing column "FORMA"'],
  ['a row cut short', CLEAN.slice(0, -60), 'line 3: 9 cells where the header has 12'],
  ['a cut inside quotes', `${CLEAN}"0123`, 'line 4: cut off or damaged'],
  ['a header alone', CLEAN.split('\n')[0], 'line 1: cut off after the header'],
  ['a bad code', CLEAN.replace('012345688', '1,2E+07'), 'line 3: unreadable authorisation code'],
])('%s is refused with its place', (_, text, message) => {
  expect(() => read({ [REGISTER]: text })).toThrow(`confezioni_fornitura.csv, ${message}`);
});

test('an unreadable price is refused with its place', () => {
  const list = windowsCsv(transparencyRow('4,00 €'), transparencyRow('quattro'));

  expect(() => read({ [REGISTER]: CLEAN, [TRANSPARENCY]: list })).toThrow(
    'Lista_farmaci_equivalenti.csv, line 3: unreadable price "quattro"',
  );
});

test('a cut-off gzip file is refused', () => {
  expect(() => read({ [`${REGISTER}.gz`]: gzipSync(CLEAN).subarray(0, -12) })).toThrow('cut off');
});

test('a list cut inside its last cell is refused', () => {
  expect(() =>
    read({ [REGISTER]: CLEAN, 'aifa/atc.csv': 'CODICE_ATC;DESCRIZIONE\nA;APPAR' }),
  ).toThrow('atc.csv, line 2: cut off');
});

test('two editions of one list are refused', () => {
  expect(() => read({ [REGISTER]: CLEAN, [`${REGISTER}.gz`]: gzipSync(CLEAN) })).toThrow(
    'keep one',
  );
});
