import { lookUpInteractions } from '@/scripts/lookup/lookUp';
import { realCatalogue } from './realCatalogue';

const COUMADIN = '016366027';
const ASCRIPTIN = '023075029';
const EUTIROX = '024402048';
const XALATAN = '033219015';

async function check(...codes: string[]) {
  return lookUpInteractions(await realCatalogue(), codes);
}

test.each([
  [COUMADIN, ASCRIPTIN],
  [ASCRIPTIN, COUMADIN],
])('%s with %s gives one major pair', async (first, second) => {
  expect((await check(first, second)).pairs).toEqual([
    { ingredientA: 'acido acetilsalicilico', ingredientB: 'warfarin', severity: 'major' },
  ]);
});

test('JANUVIA with JANUMET is a duplicate, not a pair', async () => {
  expect(await check('037793142', '038672034')).toMatchObject({
    pairs: [],
    duplicates: ['sitagliptin'],
  });
});

test.each([
  ['ASCRIPTIN with EUTIROX', [ASCRIPTIN, EUTIROX], ['moderate', 'moderate']],
  ['KCL RETARD with ALDACTONE', ['023638012', '019822028'], ['major']],
  ["TORVAST's calcium salt with EUTIROX", ['033007028', EUTIROX], []],
])('%s gives its pairs', async (_, codes, severities) => {
  expect((await check(...codes)).pairs.map(({ severity }) => severity)).toEqual(severities);
});

test.each([
  ['cobicistat', '042815023', '027208014'],
  ['enalapril', '027135019', '023638012'],
])('%s, which the register leaves out of %s, is still checked', async (ingredientA, ...codes) => {
  expect((await check(...codes)).pairs).toContainEqual(
    expect.objectContaining({ ingredientA, severity: 'major' }),
  );
});

test('XALATAN is not checked', async () => {
  expect(await check(COUMADIN, XALATAN)).toEqual({
    pairs: [],
    duplicates: [],
    unchecked: [XALATAN],
  });
});
