import { readDataset } from '@/scripts/builder/readDataset';
import {
  CODE,
  csv,
  datasetFolder,
  jsonLines,
  REGISTER,
  registerRow,
} from '@/test/support/datasetFolder';

function withSupplierRows(...rows: object[]) {
  const folder = datasetFolder({
    [REGISTER]: csv(registerRow()),
    'supplier/ingredients.jsonl': jsonLines({ id: 'i1', name: 'Digossina' }),
    'supplier/medicines.jsonl': jsonLines(...rows),
  });
  return readDataset(folder).packs;
}

test("a supplier row overrides only the register's fields that it has", () => {
  const packs = withSupplierRows({ aic: CODE, form: 'Capsula', price: 18.08 });

  expect(packs.get(CODE)).toMatchObject({ name: 'PROVA', form: 'Capsula', priceCents: 1808 });
});

test('a supplier row can add a pack', () => {
  const packs = withSupplierRows({
    aic: '099000010',
    name: 'NUOVO',
    pack: '1 mg',
    ingredientIds: ['i1'],
  });

  expect(packs.get('099000010')?.ingredients).toEqual(['Digossina']);
});

test.each([
  ['a misspelt field', { aic: CODE, glutenfree: true }, 'glutenfree'],
  ['a price as text', { aic: CODE, price: '4,00' }, 'price'],
  ['an unknown ingredient', { aic: CODE, ingredientIds: ['i2'] }, '"i2" is not in ingredients'],
  ['a new pack with no name', { aic: '099000010' }, 'needs a name'],
  [
    'a parapharmacy code with no category',
    { aic: '999000010', name: 'X', pack: 'y' },
    'needs a category',
  ],
  ['a flag against its category', { aic: CODE, isParapharmacy: true }, 'the category is "human"'],
])('%s is refused with its place', (_, row, cause) => {
  expect(() => withSupplierRows(row)).toThrow(new RegExp(`medicines.jsonl, line 1: .*${cause}`));
});

test('a second row for one pack is refused', () => {
  expect(() => withSupplierRows({ aic: CODE }, { aic: CODE })).toThrow(
    `line 2: pack ${CODE} has an earlier row`,
  );
});
