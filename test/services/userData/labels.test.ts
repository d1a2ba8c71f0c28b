import { starMedicine, unstarMedicine } from '@/services/userData/favourites';
import { createLabel, deleteLabel, labelsIn, renameLabel } from '@/services/userData/labels';
import { aKnownMedicine, labelMedicines, openStore } from '@/test/support/stores';

const MEDICINE = aKnownMedicine();

async function storeWithHome() {
  const store = await openStore();
  await labelMedicines(store, 'Home', [MEDICINE]);
  return store;
}

test.each([
  ['  HOME ', 'labelNameTaken'],
  ['   ', 'nameEmpty'],
  ['x'.repeat(41), 'nameTooLong'],
])('the name "%s" is refused as %s', async (name, reason) => {
  await expect(createLabel(await storeWithHome(), name)).rejects.toThrow(reason);
});

test('a label can be renamed to another case of its own name', async () => {
  const store = await storeWithHome();

  await renameLabel(store, labelsIn(store)[0], 'HOME');

  expect(labelsIn(store)).toMatchObject([{ name: 'HOME' }]);
});

test('the 101st label is refused', async () => {
  const store = await openStore();
  for (let count = 1; count <= 100; count += 1) await createLabel(store, `Label ${count}`);

  await expect(createLabel(store, 'One more')).rejects.toThrow('tooManyLabels');
});

test('deleting a label keeps its favourites', async () => {
  const store = await storeWithHome();

  await deleteLabel(store, labelsIn(store)[0]);

  expect(store.all().filter(({ deleted }) => !deleted)).toMatchObject([{ type: 'favourite' }]);
});

test('a medicine starred again does not bring its old labels back', async () => {
  const store = await storeWithHome();

  await unstarMedicine(store, MEDICINE.aic);
  await starMedicine(store, MEDICINE);

  expect(labelsIn(store)[0].medicineKeys.size).toBe(0);
});
