import { save } from '@/services/records/edits';
import { RecordStore } from '@/services/records/recordStore';
import { starMedicine, unstarMedicine } from '@/services/userData/favourites';
import { aKnownMedicine, anEnvironment, openStore, writeNote } from '@/test/support/stores';

const MEDICINE = aKnownMedicine({ name: 'PRIVATE' });
const LABEL = { id: 'l1', type: 'label', name: 'Home' } as const;

test('a deleted record leaves a tombstone with none of its content', async () => {
  const environment = anEnvironment();
  const store = await openStore(environment);
  await starMedicine(store, MEDICINE);

  await unstarMedicine(store, MEDICINE.aic);

  expect(store.all()).toMatchObject([{ type: 'favourite', deleted: true }]);
  expect([...environment.storage.values.values()].join()).not.toMatch(
    new RegExp(`PRIVATE|${MEDICINE.aic}`),
  );
});

test('a stamp never goes back with the clock', async () => {
  const now = jest.fn().mockReturnValueOnce(5000).mockReturnValueOnce(1000);
  const store = await openStore({ ...anEnvironment(), now });

  await save(store, [LABEL]);
  await save(store, [LABEL]);

  expect(store.all()).toMatchObject([{ createdAt: 5000, updatedAt: 5001 }]);
});

test('a failed write changes nothing in memory', async () => {
  const environment = anEnvironment();
  const store = await openStore(environment);
  environment.storage.failsToWrite = true;

  await expect(save(store, [LABEL])).rejects.toThrow('Disk full');

  expect(store.all()).toEqual([]);
});

test('nothing can be written before the records have been read', async () => {
  await expect(save(new RecordStore(anEnvironment()), [LABEL])).rejects.toThrow('never read');
});

test('a corrupt record is left in place while the rest open', async () => {
  const environment = anEnvironment();
  await save(await openStore(environment), [LABEL]);
  environment.storage.values.set('albarello:record:x', '{"format":1,"record":{"id":"x"}}');

  const store = await openStore(environment);

  expect(store.live('label')).toMatchObject([LABEL]);
  expect(environment.storage.values.has('albarello:record:x')).toBe(true);
});

test("writing a note leaves the favourites' list the same object", async () => {
  const store = await openStore();
  const favourites = store.live('favourite');

  await writeNote(store, MEDICINE, 'At six');

  expect(store.live('favourite')).toBe(favourites);
});

test('a short note is stored long enough that iOS never moves it', async () => {
  const environment = anEnvironment();

  await writeNote(await openStore(environment), MEDICINE, 'x');

  expect([...environment.storage.values.values()][0].length).toBeGreaterThan(1024);
});

test('a note past the limit is refused', async () => {
  await expect(writeNote(await openStore(), MEDICINE, 'x'.repeat(10_001))).rejects.toThrow(
    'noteTooLong',
  );
});
