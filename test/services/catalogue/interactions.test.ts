import type { InteractionSource } from '@/scripts/builder/dataset';
import { substancesOf } from '@/scripts/builder/substances/resolveSubstance';
import { interactsWith, readInteractions } from '@/services/catalogue/interactions';
import { aPack, catalogueOf } from '@/test/support/catalogues';
import { anInteraction } from '@/test/support/interactions';

async function interactionsOf(ingredients: string[], ...interactions: InteractionSource[]) {
  return readInteractions(
    await catalogueOf([aPack()], { interactions }),
    substancesOf(ingredients),
  );
}

test('the worst comes first, from either side of a row', async () => {
  const { interactions } = await interactionsOf(
    ['WARFARIN SODICO'],
    anInteraction('warfarin', 'alfa', { severity: 'minor' }),
    anInteraction('beta', 'warfarin', { severity: 'major' }),
  );

  expect(interactions.map(({ other }) => other)).toEqual(['beta', 'alfa']);
});

test('two spellings of one substance are listed once, at the worse severity', async () => {
  const { interactions } = await interactionsOf(
    ['ALFA'],
    anInteraction('alfa', 'ossicodone', { severity: 'minor' }),
    anInteraction('alfa', 'oxicodone', { severity: 'major' }),
  );

  expect(interactions).toMatchObject([{ other: 'ossicodone', severity: 'major' }]);
});

test.each([
  ['MAGNESIO IDROSSIDO', ['alfa', 'beta']],
  ['MAGNESIO SOLFATO', ['alfa']],
])("%s has its mineral's rows with those of its own salt", async (ingredient, others) => {
  const { interactions } = await interactionsOf(
    [ingredient],
    anInteraction('magnesio', 'alfa'),
    anInteraction('magnesio idrossido', 'beta'),
  );

  expect(interactions.map(({ other }) => other)).toEqual(others);
});

test.each(['ossico', 'OXICODONE', 'ossicodone cloridrato'])(
  'the filter "%s" keeps ossicodone',
  async (typed) => {
    const { interactions } = await interactionsOf(['ALFA'], anInteraction('alfa', 'ossicodone'));

    expect(interactsWith(interactions[0], typed)).toBe(true);
  },
);

test('the part of a combination that the source lacks is named', async () => {
  const { uncovered } = await interactionsOf(['ALFA', 'GAMMA'], anInteraction('alfa', 'beta'));

  expect(uncovered).toEqual(['gamma']);
});
