import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { lookUpPayload } from '@/scripts/lookup/lookUp';
import { lookUpScan } from '@/services/catalogue/scan';
import { lastDayOf } from '@/utils/expiry';
import { SEPARATOR } from '@/utils/gs1';
import { readPackCode } from '@/utils/packCode';
import { realCatalogue } from './realCatalogue';

const vectors = parse<Record<string, string>>(
  readFileSync(path.join(process.env.ALBARELLO_DATA ?? '', 'barcodes.tsv')),
  { delimiter: '\t', columns: true },
);

function gs1(expiry: string) {
  return `010200000000001517${expiry}10L17A<GS>21SN0001<GS>716016366027`;
}

test.each(vectors)('$payload reads as $code', (vector) => {
  const { expiry, ...rest } = readPackCode(vector.payload.replaceAll('<GS>', SEPARATOR));

  expect({ ...rest, expiry: expiry && lastDayOf(expiry) }).toEqual({
    codes: vector.code === 'none' ? [] : [vector.code],
    gtin: vector.gtin || null,
    expiry: vector.expiry || null,
    lot: vector.lot || null,
  });
});

test.each([
  ['0HMGGC', '016366027', null, null],
  ['9277017', '009277017', null, null],
  ['08V3LT', '009277017', null, null],
  ['13938783510D4YGY', '012745182', null, null],
  ['8025767000003', '102168010', null, null],
  [gs1('270200'), '016366027', '2027-02-28', 'L17A'],
  [`<GS>${gs1('270200')}`, '016366027', '2027-02-28', 'L17A'],
  [gs1('271300'), '016366027', null, 'L17A'],
])('%s finds %s', async (payload, aic, expiry, lot) => {
  expect(await lookUpPayload(await realCatalogue(), payload)).toMatchObject({
    medicines: [{ aic }],
    expiry,
    lot,
  });
});

test('0HMGGD finds nothing because its check digit is wrong', async () => {
  expect(await lookUpScan(await realCatalogue(), '0HMGGD')).toMatchObject({
    medicines: [],
    problem: 'wrongCheckDigit',
  });
});
