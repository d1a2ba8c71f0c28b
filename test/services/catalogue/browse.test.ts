import type { Pack } from '@/scripts/builder/dataset';
import { readAtcLevel, readAtcRoots } from '@/services/catalogue/atcTree';
import { readManufacturers } from '@/services/catalogue/manufacturers';
import { aMedicine, aPack, catalogueOf } from '@/test/support/catalogues';

test('a pack classified above level 5 is counted at its own level', async () => {
  const catalogue = await catalogueOf([aPack({ atcCode: 'B01AA' }), aPack({ atcCode: 'B01AA03' })]);

  expect(await readAtcLevel(catalogue, 'B01AA')).toMatchObject({
    node: { packCount: 2 },
    ownCount: 1,
    children: [{ code: 'B01AA03' }],
  });
});

test('every medicine is under some root of the ATC tree', async () => {
  const catalogue = await catalogueOf([
    aPack({ atcCode: 'QP53AX15' }),
    aPack({ atcCode: 'V03' }),
    aPack(),
  ]);

  expect((await readAtcRoots(catalogue)).map(({ code }) => code)).toEqual(['V', 'Q', 'none']);
});

test("two spellings of a firm's name are one manufacturer", async () => {
  const catalogue = await catalogueOf([
    aPack({ manufacturer: 'ALFA S.P.A.' }),
    aPack({ manufacturer: 'Alfa SpA' }),
  ]);

  expect(await readManufacturers(catalogue)).toMatchObject([{ packCount: 2 }]);
});

test.each<[string, Partial<Pack>, number]>([
  ['a reimbursed salt', { ingredients: ['ALFA CLORIDRATO'], ssnReimbursed: true }, 1],
  ['a listed combination', { ingredients: ['GAMMA', 'BETA'], ssnReimbursed: true }, 1],
  ['an injection with lidocaine', { ingredients: ['ALFA', 'LIDOCAINA'], ssnReimbursed: true }, 1],
  ['a pack not known to be reimbursed', { ingredients: ['ALFA'] }, 0],
  ['half of a listed combination', { ingredients: ['BETA'], ssnReimbursed: true }, 0],
  [
    'a pack that the supplier puts under no note',
    { ingredients: ['ALFA'], ssnReimbursed: true, noteNumbers: [] },
    0,
  ],
])('a note given by ingredient, against %s', async (_, facts, links) => {
  const notes = [
    { number: '13', text: 'Testo', ingredients: ['alfa', 'beta + gamma'], source: null },
  ];

  expect((await aMedicine(facts, { notes })).notes).toHaveLength(links);
});
