import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { TestStore } from '@/dev/standIns/testStore';
import { readCabinets } from '@/services/cabinets/items';
import { Entitlements } from '@/services/entitlements';
import { importBackup } from '@/services/sync/backup';
import { readSyncSettings } from '@/services/sync/syncSettings';
import { labelsIn } from '@/services/userData/labels';
import { readNote } from '@/services/userData/notes';
import backup from '@/test/fixtures/format1/backup.json';
import stored from '@/test/fixtures/format1/storage.json';
import { aFile } from '@/test/support/fakeFiles';
import { anEnvironment, openStore } from '@/test/support/stores';

// The fixtures are what released versions wrote. Never edit them: a new format gets its own.

async function openFixture() {
  const storage = new MemoryStorage();
  await storage.multiSet(
    Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  return { storage, store: await openStore({ ...anEnvironment(), storage }) };
}

test('every stored record opens unchanged', async () => {
  const { store } = await openFixture();

  expect(store.all()).toEqual(backup.records);
});

test('a backup imports whole', async () => {
  const store = await openStore();

  await importBackup(store, aFile(JSON.stringify(backup)));

  expect(store.all()).toEqual(backup.records);
});

test('a note is still found from its medicine, with its lost text', async () => {
  const { store } = await openFixture();

  expect(readNote(store, '099014019')).toMatchObject({
    text: 'Alle 18 💊',
    lostTexts: ['Alle 20'],
  });
});

test('a label still has its medicines', async () => {
  const { store } = await openFixture();

  expect(labelsIn(store)).toMatchObject([{ name: 'Mamma', medicineKeys: new Set(['099014019']) }]);
});

test('cabinet items keep their last days', async () => {
  const { store } = await openFixture();

  const [cabinet] = readCabinets(store.live('cabinet'), store.live('cabinetItem'), '2027-01-07');

  expect(cabinet.items.map(({ lastDay }) => lastDay)).toEqual(['2027-02-02', '2028-03-15']);
});

test('a purchase still stands', async () => {
  const entitlements = new Entitlements((await openFixture()).storage, new TestStore());

  await entitlements.load();

  expect(entitlements.isActive('cabinets')).toBe(true);
});

test('sync is still on', async () => {
  expect(await readSyncSettings((await openFixture()).storage)).toMatchObject({
    isOn: true,
    account: 'iCloud',
  });
});
