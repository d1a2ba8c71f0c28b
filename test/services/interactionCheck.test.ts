import {
  checkInteractions,
  isAppliedLocally,
  listsWithWarnings,
} from '@/services/interactionCheck';
import { aPack, catalogueOf } from '@/test/support/catalogues';
import { anInteraction } from '@/test/support/interactions';
import { aKnownMedicine } from '@/test/support/stores';

function aCatalogue() {
  const interactions = [
    anInteraction('alfa', 'beta', { severity: 'minor' }),
    anInteraction('gamma', 'beta', { severity: 'major' }),
    anInteraction('ferro', 'alfa'),
    anInteraction('ferroso solfato', 'alfa'),
  ];
  return catalogueOf([aPack()], { interactions });
}

function medicinesOf(compositions: string[]) {
  return compositions.map((name) =>
    aKnownMedicine({ name, ingredients: name.split('+').filter(Boolean) }),
  );
}

async function check(...compositions: string[]) {
  return checkInteractions(await aCatalogue(), medicinesOf(compositions));
}

test.each([[['alfa', 'beta', 'gamma']], [['gamma', 'beta', 'alfa']]])(
  '%j gives its pairs worst first',
  async (compositions) => {
    expect((await check(...compositions)).pairs).toMatchObject([
      { ingredientA: 'beta', ingredientB: 'gamma', severity: 'major' },
      { ingredientA: 'alfa', ingredientB: 'beta', severity: 'minor' },
    ]);
  },
);

test('a pair of substances is reported once, naming every medicine involved', async () => {
  const { pairs } = await check('alfa', 'alfa sodico', 'beta');

  expect(pairs).toMatchObject([
    { medicines: [{ name: 'alfa' }, { name: 'alfa sodico' }, { name: 'beta' }] },
  ]);
});

test('a mineral listed under two names gives one pair', async () => {
  expect((await check('ferroso solfato', 'alfa')).pairs).toHaveLength(1);
});

test('the ingredients of one combination are not checked against each other', async () => {
  expect((await check('alfa+beta', 'delta')).pairs).toEqual([]);
});

test('two salts of one substance are a duplicate', async () => {
  expect((await check('alfa sodico', 'alfa cloridrato+delta')).duplicates).toMatchObject([
    { substance: 'alfa' },
  ]);
});

test.each([
  ['a substance that the source lacks', 'delta', ['delta']],
  ['a combination that the source half covers', 'beta+delta', ['delta']],
  ['a product with no known ingredients', '', []],
])('%s is named as not checked', async (_, composition, substances) => {
  expect((await check('alfa', composition)).unchecked).toMatchObject([{ substances }]);
});

test('a combination with only one ingredient on record is named as not checked', async () => {
  const combination = aKnownMedicine({ ingredients: ['alfa'], atcCode: 'C09BA02' });

  expect((await checkInteractions(await aCatalogue(), [combination])).unchecked).toHaveLength(1);
});

test('only lists with a pair or a duplicate are marked', async () => {
  const lists = {
    pair: ['alfa', 'beta'],
    duplicate: ['delta', 'delta'],
    combination: ['alfa+beta'],
    empty: [],
  };

  const warned = await listsWithWarnings(
    await aCatalogue(),
    Object.entries(lists).map(([id, compositions]) => ({
      id,
      medicines: medicinesOf(compositions),
    })),
  );

  expect([...warned]).toEqual(['pair', 'duplicate']);
});

test.each([
  ['timolol eye drops', 'eye', 'S01ED01', true],
  ['a fentanyl nasal spray', 'nasal', 'N02AB03', false],
  ['a nitroglycerin mouth spray', 'mouth', 'C01DA02', false],
  ['a transdermal patch', 'transdermal', null, false],
] as const)('%s counts as local only if it acts there', (_, formFamily, atcCode, isLocal) => {
  expect(isAppliedLocally(aKnownMedicine({ formFamily, atcCode }))).toBe(isLocal);
});
