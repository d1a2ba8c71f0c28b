import { lookUpSearch } from '@/scripts/lookup/lookUp';
import { countListing } from '@/services/catalogue/listing';
import type { SearchMode } from '@/services/catalogue/search';
import { realCatalogue } from './realCatalogue';

async function search(mode: SearchMode, text: string) {
  return lookUpSearch(await realCatalogue(), { mode, text });
}

async function codesFound(mode: SearchMode, text: string) {
  return (await search(mode, text)).medicines.map(({ aic }) => aic);
}

test('the catalogue has 171,356 packs', async () => {
  expect(await countListing(await realCatalogue(), { conditions: [] })).toBe(171_356);
});

test.each([
  ['016366027', 'COUMADIN', 400],
  ['A016366027', 'COUMADIN', 400],
  ['16366027', 'COUMADIN', 400],
  ['025298050', 'ZOVIRAX', 1808],
])('the code %s gives %s at %i cents', async (code, name, priceCents) => {
  expect((await search('code', code)).medicines).toMatchObject([{ name, priceCents }]);
});

test('a real code that fails its check digit is found', async () => {
  expect(await codesFound('code', '046743016')).toEqual(['046743016']);
});

test.each([
  ['tachipirina 500mg', 15],
  ['dibase 25000', 13],
])('"%s" gives %i packs', async (text, total) => {
  expect((await search('name', text)).total).toBe(total);
});

test('"triatec 5 mg" gives the 5 mg pack but not the 2,5 mg one', async () => {
  const codes = await codesFound('name', 'triatec 5 mg');

  expect(codes).toContain('027161064');
  expect(codes).not.toContain('027161052');
});

test.each(['co-efferalgan', 'co efferalgan', 'coefferalgan'])(
  '"%s" finds CO-EFFERALGAN',
  async (text) => {
    expect(await codesFound('name', text)).toContain('048301016');
  },
);

test('"tachipirna" suggests tachipirina', async () => {
  expect((await search('name', 'tachipirna')).suggestions[0]).toBe('tachipirina');
});

test.each([
  ['015724038', '0,125 MG'],
  ['015724065', '0,0625 MG'],
])('LANOXIN %s shows %s', async (code, strength) => {
  expect((await search('code', code)).medicines[0].pack).toContain(strength);
});

test('a pack of the previous catalogue alone is searchable as withdrawn', async () => {
  const { medicines } = await lookUpSearch(await realCatalogue('updated'), {
    mode: 'code',
    text: '002918047',
  });

  expect(medicines).toMatchObject([{ aic: '002918047', marketed: false }]);
});
