import type { Filters } from '@/services/catalogue/filters';
import { countLeftOut, searchListing, type Query } from '@/services/catalogue/search';
import { aPack, catalogueOf, namesIn } from '@/test/support/catalogues';

const PACKS = [
  aPack({ name: 'ALFA FREE', glutenFree: true, form: 'Compressa' }),
  aPack({ name: 'ALFA GLUTEN', glutenFree: false, form: 'Sciroppo' }),
  aPack({ name: 'ALFA UNKNOWN', form: 'Crema', category: 'veterinary' }),
];

function filtered(filters: Filters): Query {
  return { mode: 'name', text: 'alfa', filters };
}

test.each<[Filters, string[]]>([
  [{ glutenFree: true }, ['ALFA FREE']],
  [{ glutenFree: false }, ['ALFA GLUTEN']],
  [{ veterinary: true }, ['ALFA UNKNOWN']],
  [{ formFamily: ['tablet', 'skin'] }, ['ALFA FREE', 'ALFA UNKNOWN']],
  [{ formFamily: ['tablet', 'skin'], category: ['human'] }, ['ALFA FREE']],
])('%j keeps %j', async (filters, names) => {
  expect(await namesIn(await catalogueOf(PACKS), searchListing(filtered(filters)))).toEqual(names);
});

test('a pack whose value is unknown counts as left out', async () => {
  expect(await countLeftOut(await catalogueOf(PACKS), filtered({ glutenFree: true }))).toBe(1);
});

test('a pack that another filter rules out does not count as left out', async () => {
  expect(
    await countLeftOut(await catalogueOf(PACKS), filtered({ glutenFree: true, veterinary: false })),
  ).toBe(0);
});
