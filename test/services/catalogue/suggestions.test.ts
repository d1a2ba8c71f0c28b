import { suggest } from '@/services/catalogue/suggestions';
import { aPack, catalogueOf } from '@/test/support/catalogues';

async function suggestionsFor(text: string) {
  const catalogue = await catalogueOf([
    aPack({ name: 'FLUVARINA', pack: '5 mg', ingredients: ['WARFARIN'] }),
    aPack({ name: 'MAGNESALVIA', category: 'supplement' }),
  ]);
  return suggest(catalogue, { mode: 'name', text });
}

test('a misspelt name is offered respelled, with its dose', async () => {
  const { spellings } = await suggestionsFor('fluvarna 5');

  expect(spellings).toEqual([{ query: { mode: 'name', text: 'fluvarina 5' }, total: 1 }]);
});

test('an ingredient typed as a name is offered in its own mode', async () => {
  const { otherModes } = await suggestionsFor('warfarin');

  expect(otherModes).toEqual([{ query: { mode: 'ingredient', text: 'warfarin' }, total: 1 }]);
});

test('a word more than two edits away is not offered', async () => {
  expect((await suggestionsFor('fluvar111')).spellings).toEqual([]);
});

test('a hidden parapharmacy name is never suggested', async () => {
  expect((await suggestionsFor('magnesalva')).spellings).toEqual([]);
});
