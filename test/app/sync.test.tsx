import { act, screen } from 'expo-router/testing-library';
import { MemoryCloud } from '@/dev/standIns/memoryCloud';
import { moveAppTo } from '@/test/support/appState';
import { aCabinet } from '@/test/support/cabinets';
import { aFile } from '@/test/support/fakeFiles';
import { aPhone, press, restartApp, startApp, type, wait, type Phone } from '@/test/support/phone';
import { SAMPLE } from '@/test/support/sample';
import { anEnvironment, labelSamples, sampleMedicine, writeNote } from '@/test/support/stores';
import { aDevice } from '@/test/support/syncedDevice';

const OFF = 'Sync off — data stays on this device';

async function openMore(cloudState: Partial<MemoryCloud> = {}) {
  const phone = aPhone();
  Object.assign(phone.cloud, cloudState);
  await labelSamples(phone, 'Home', [SAMPLE.warfarin]);
  await startApp('/more', phone);
  return phone;
}

async function turnSyncOn(cloudState?: Partial<MemoryCloud>) {
  const phone = await openMore(cloudState);
  await press(/^Sync with/, 'switch');
  return phone;
}

test('nothing leaves the phone until sync is turned on', async () => {
  const phone = await openMore();

  await moveAppTo('active');
  await wait(10_000);

  expect(screen.getByText(OFF)).toBeVisible();
  expect(phone.cloud.files.size).toBe(0);
});

test.each<[Partial<MemoryCloud>, string | RegExp]>([
  [{}, 'Last synced 7 Jan, 10:00'],
  [{ signedInAs: null }, OFF],
  [{ delayMs: 60_000 }, 'Syncing…'],
  [{ isFailing: true }, /^Sync failed/],
])('with a cloud of %j, More says %s', async (cloudState, text) => {
  await turnSyncOn(cloudState);

  expect(screen.getByText(text)).toBeVisible();
});

test.each<[string, (phone: Phone) => unknown]>([
  ['"Try again"', () => press('Try again')],
  ['a restart', (phone) => restartApp('/', phone)],
  ['a return to the app', () => moveAppTo('active')],
  ['a reconnection', (phone) => act(async () => phone.onReconnect.mock.lastCall?.[0]())],
])('unsent changes go out after %s', async (_, trigger) => {
  const phone = await turnSyncOn({ isFailing: true });
  phone.cloud.isFailing = false;

  await trigger(phone);
  await wait();

  expect(phone.cloud.files.size).toBe(1);
});

test('another account gets nothing until the user agrees', async () => {
  const { cloud } = await turnSyncOn();
  cloud.signedInAs = 'other@albarello.example';
  cloud.files.clear();

  await moveAppTo('active');
  expect(cloud.files.size).toBe(0);
  await press('Sync with this account');

  expect(cloud.files.size).toBe(1);
});

test('turning sync off during a pull uploads nothing', async () => {
  const { cloud } = await turnSyncOn({ delayMs: 5000 });

  await press(/^Sync with/, 'switch');
  await wait(60_000);

  expect(cloud.files.size).toBe(0);
});

test('signing in again as someone else still asks first', async () => {
  const { cloud } = await turnSyncOn();
  cloud.signedInAs = null;
  await moveAppTo('active');

  cloud.signedInAs = 'other@albarello.example';
  await press('Try again');

  expect(screen.getByText('Sync with this account')).toBeVisible();
});

test('an item that arrives gets its reminders', async () => {
  const phone = await turnSyncOn();
  await phone.notificationPermission.ask();
  const other = anEnvironment();
  await aCabinet([{ expiry: '2027-01' }], other);
  await (await aDevice(new MemoryCloud(phone.cloud.files), other)).sync();

  await press('Sync now');

  expect(await phone.reminders.scheduledIds()).toEqual(['expiry-2027-01-31']);
});

describe('a note that arrives while one is being typed', () => {
  async function typeWhileOneArrives() {
    const phone = await turnSyncOn();
    await restartApp(`/medicine/${SAMPLE.warfarin}/note`, phone);
    await type('My note', 'Mine');
    await wait(1000);
    const other = await aDevice(new MemoryCloud(phone.cloud.files), anEnvironment());
    await writeNote(other.store, await sampleMedicine(SAMPLE.warfarin), 'Theirs');
    await other.sync();
    await moveAppTo('active');
    return phone;
  }

  test('never replaces the text on screen', async () => {
    await typeWhileOneArrives();

    expect(screen.getByLabelText('My note')).toHaveDisplayValue('Mine');
  });

  test('gives way to the text on screen when the editor is left', async () => {
    const phone = await typeWhileOneArrives();

    await press('Back');
    await restartApp('/notes', phone);

    expect(screen.getByRole('button', { name: 'FLUVARINA' })).toHaveTextContent(/Mine$/);
  });

  test('leaves the losing text to be restored', async () => {
    await restartApp(`/medicine/${SAMPLE.warfarin}/note`, await typeWhileOneArrives());
    expect(screen.getByLabelText('My note')).toHaveDisplayValue('Theirs');

    await press('Another version of this note was kept');
    await press('Restore');

    expect(screen.getByLabelText('My note')).toHaveDisplayValue('Mine');
  });
});

test('importing a backup from another phone says what it added', async () => {
  const source = await openMore();
  await press('Export a backup');
  const target = aPhone();
  target.files.toPick = aFile(source.files.sharedText);
  await restartApp('/more', target);

  await press('Import a backup');

  expect(
    screen.getByText('Added or updated: 1 favourite, 1 label, 1 label on a favourite.'),
  ).toBeVisible();
});

test('importing a file that is not ours says so', async () => {
  const phone = await openMore();
  phone.files.toPick = aFile('{"contacts":[]}');

  await press('Import a backup');

  expect(screen.getByText(/not an Albarello backup/)).toBeVisible();
});
