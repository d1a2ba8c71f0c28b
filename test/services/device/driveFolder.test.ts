import { driveFolder } from '@/services/device/driveFolder';
import type { GoogleAccount } from '@/services/device/driveRequest';
import { createLabel, labelsIn } from '@/services/userData/labels';
import { drive, GoogleSignin } from '@/test/support/doubles/googleDrive';
import { aDevice } from '@/test/support/syncedDevice';

const folder = driveFolder(GoogleSignin as unknown as GoogleAccount);

async function uploadFromSeparateDevices(...labelNames: string[]) {
  const uploaded = [];
  for (const name of labelNames) {
    drive.files = [];
    const device = await aDevice(folder);
    await createLabel(device.store, name);
    await device.sync();
    uploaded.push({ ...drive.files[0], id: name });
  }
  drive.files = uploaded;
}

async function labelsOnNewDevice() {
  const device = await aDevice(folder);
  await device.sync();
  return labelsIn(device.store).map(({ name }) => name);
}

test('the account is known only after consent', async () => {
  drive.hasConsent = false;
  expect(await folder.account()).toBeNull();

  await folder.signIn();

  expect(await folder.account()).toBe('user@mail.example');
});

test('files past the first page are read', async () => {
  await uploadFromSeparateDevices('A', 'B', 'C');

  expect(await labelsOnNewDevice()).toEqual(['A', 'B', 'C']);
});

test('both of two files of one name are read', async () => {
  await uploadFromSeparateDevices('A', 'B');
  drive.files[1].name = drive.files[0].name;

  expect(await labelsOnNewDevice()).toEqual(['A', 'B']);
});

test('a corrupt file does not stop the others', async () => {
  await uploadFromSeparateDevices('A', 'B');
  drive.files[0].text = '';

  expect(await labelsOnNewDevice()).toEqual(['B']);
});

test("a second upload replaces the device's file", async () => {
  const device = await aDevice(folder);

  for (const name of ['A', 'B']) {
    await createLabel(device.store, name);
    await device.sync();
  }

  expect(drive.files).toMatchObject([{ text: expect.stringContaining('"B"') }]);
});

test('a 401 is retried with a new token', async () => {
  await uploadFromSeparateDevices('A');
  drive.validToken = 'token-2';

  expect(await labelsOnNewDevice()).toEqual(['A']);
});

describe('a rate limit', () => {
  beforeEach(() => jest.useFakeTimers());

  test.each([403, 429])('of %i is retried only after a wait', async (status) => {
    drive.refusals = [status];

    const listing = folder.list();
    await jest.advanceTimersByTimeAsync(999);
    expect(fetch).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);

    expect(await listing).toEqual([]);
  });

  test('that lasts fails after four tries', async () => {
    drive.refusals = Array(10).fill(429);

    const [listing] = await Promise.allSettled([
      folder.list(),
      jest.advanceTimersByTimeAsync(60_000),
    ]);

    expect([listing.status, jest.mocked(fetch).mock.calls.length]).toEqual(['rejected', 4]);
  });
});
