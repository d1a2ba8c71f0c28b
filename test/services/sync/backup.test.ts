import { TestStore } from '@/dev/standIns/testStore';
import { Entitlements } from '@/services/entitlements';
import { exportBackup, importBackup } from '@/services/sync/backup';
import { readNote } from '@/services/userData/notes';
import { aCabinet } from '@/test/support/cabinets';
import { aFile, FakeFiles } from '@/test/support/fakeFiles';
import { aKnownMedicine, openStore, writeNote } from '@/test/support/stores';
import { twoDevices } from '@/test/support/syncedDevice';

async function aBackup() {
  const { store } = await aCabinet([{}]);
  await new Entitlements(store.environment.storage, new TestStore()).buy('cabinets');
  await store.writeLocal(new Map([[store.live('cabinetItem')[0].id, { notifId: 'n1' }]]));
  const files = new FakeFiles();
  await exportBackup(store, files);
  return { source: store, text: files.sharedText };
}

test.each([
  ['as exported', (text: string) => text],
  [
    'saved again by an editor',
    (text: string) => `\ufeff${JSON.stringify(JSON.parse(text), null, 2)}\r\n`,
  ],
])('a backup %s restores every record', async (_, resave) => {
  const { source, text } = await aBackup();
  const target = await openStore();

  await importBackup(target, aFile(resave(text)));

  expect(target.all()).toEqual(source.all());
});

test("a backup's note that loses to a later one is kept to be restored", async () => {
  const [medicine, files] = [aKnownMedicine(), new FakeFiles()];
  const { a, b } = await twoDevices();
  await writeNote(a.store, medicine, 'From the old phone');
  await exportBackup(a.store, files);
  await writeNote(b.store, medicine, 'x');

  await importBackup(b.store, aFile(files.sharedText));

  expect(readNote(b.store, medicine.aic).lostTexts).toEqual(['From the old phone']);
});

test('a backup carries nothing that belongs to the device', async () => {
  expect((await aBackup()).text).not.toMatch(/verifiedAt|notifId/);
});

test.each([
  ['is cut short', (text: string) => aFile(text.slice(0, -20)), 'damaged'],
  ['has one bad record', (text: string) => aFile(text.replace('2027-06', '2027-13')), 'damaged'],
  ['is not ours', () => aFile('name;expiry'), 'notOurs'],
  ['is over the limit', (text: string) => aFile(text, 25_000_001), 'tooLarge'],
])('a file that %s changes nothing', async (_, spoil, problem) => {
  const target = await openStore();

  await expect(importBackup(target, spoil((await aBackup()).text))).rejects.toThrow(problem);

  expect(target.all()).toEqual([]);
});
