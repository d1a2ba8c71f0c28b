import { iCloudFolder } from '@/services/device/iCloudFolder';
import { createLabel, labelsIn } from '@/services/userData/labels';
import { finishDownloads, iCloud } from '@/test/support/doubles/cloudStorage';
import { anEnvironment } from '@/test/support/stores';
import { aDevice } from '@/test/support/syncedDevice';

jest.mock('react-native-cloud-storage', () =>
  jest.requireActual('@/test/support/doubles/cloudStorage'),
);

async function uploadLabelFrom(installId: string) {
  const device = await aDevice(iCloudFolder, anEnvironment(installId));
  await createLabel(device.store, 'Home');
  await device.sync();
  const [file] = iCloud.files.values();
  return file;
}

test('unavailable means signed out', async () => {
  iCloud.isSignedIn = false;

  expect(await iCloudFolder.account()).toBeNull();
});

test('a file not yet downloaded is reported, then read once it has arrived', async () => {
  (await uploadLabelFrom('a')).state = 'remote';
  const device = await aDevice(iCloudFolder);

  expect(await device.sync()).toEqual(['unavailable']);
  finishDownloads();
  await device.sync();

  expect(labelsIn(device.store)).toMatchObject([{ name: 'Home' }]);
});

test('a reinstalled app does not overwrite its own file before downloading it', async () => {
  const file = await uploadLabelFrom('a');
  file.state = 'remote';
  const reinstalled = await aDevice(iCloudFolder, anEnvironment('a'));
  await createLabel(reinstalled.store, 'New');

  await expect(reinstalled.sync()).rejects.toThrow('could not be downloaded');

  expect(iCloud.files.get('sync-a.json')).toBe(file);
});

test("another device's corrupt file is reported", async () => {
  const file = await uploadLabelFrom('a');
  file.text = file.text.slice(0, 50);

  expect(await (await aDevice(iCloudFolder)).sync()).toEqual(['damaged']);
});
