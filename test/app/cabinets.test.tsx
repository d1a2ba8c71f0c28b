import { act, fireEvent, screen } from 'expo-router/testing-library';
import { moveAppTo } from '@/test/support/appState';
import { scan } from '@/test/support/camera';
import { openCabinet } from '@/test/support/openCabinet';
import { aPhone, press, restartApp, startApp, type, wait } from '@/test/support/phone';
import { SAMPLE } from '@/test/support/sample';
import { toCode32 } from '@/utils/code32';

async function openCustomForm(phone = aPhone()) {
  await openCabinet([], phone);
  await press('Add item');
  await press('Custom product');
  await type('Product name', 'Plasters');
}

async function addByScan(payload: string) {
  await press('Add item');
  await press('Scan a pack');
  await scan(payload);
}

test('a Code 32 scan asks for a date, whatever an earlier GS1 scan of the medicine gave', async () => {
  await openCabinet();
  await addByScan(`01020000000000151728031510L17A\u001d716${SAMPLE.warfarin}`);
  await press('Save');

  await addByScan(toCode32(SAMPLE.warfarin));
  await press('Save');
  expect(screen.getByText(/Type the month and year on the box/)).toBeVisible();
  await type('Expiry', '5/29');
  await press('Save');

  expect(screen.getAllByText(/^Expires/).map((badge) => badge.props.children)).toEqual([
    'Expires 15 Mar 2028',
    'Expires 31 May 2029',
  ]);
});

test('the picker sets the month, whatever day it is on', async () => {
  await openCustomForm();
  await press('Choose: Expiry');

  fireEvent(
    screen.UNSAFE_getByProps({ display: 'spinner' }),
    'valueChange',
    {},
    new Date(2028, 2, 1, 0, 30),
  );

  expect(screen.getByLabelText('Expiry')).toHaveDisplayValue('03/2028');
});

test('leaving a half-typed item asks first', async () => {
  await openCustomForm();

  await press('Back');

  expect(screen.getByText('Leave without saving?')).toBeVisible();
});

test('permission for notifications is asked at the first item, not before', async () => {
  const phone = aPhone();
  await openCustomForm(phone);
  await type('Expiry', '2028-03');
  expect(phone.notificationPermission.wasAsked).toBe(false);

  await press('Save');

  expect(phone.notificationPermission.wasAsked).toBe(true);
});

test('adding from Detail with no cabinet yet makes one', async () => {
  const phone = aPhone();
  phone.billing.setOwned('cabinets', true);
  await startApp(`/medicine/${SAMPLE.warfarin}`, phone);

  await press('Add to cabinet');
  await type('Expiry', '03/2028');
  await press('Save');
  await restartApp('/cabinets', phone);

  expect(screen.getByRole('button', { name: 'Home' })).toHaveTextContent(/1 item/);
});

test('Undo brings a deleted item back', async () => {
  await openCabinet([{}]);
  await press('Vitamin D');
  await press('Delete item');

  await press('Undo');

  expect(screen.getByText('Vitamin D')).toBeVisible();
});

test('a cabinet is deleted only once that is confirmed', async () => {
  await openCabinet([{}]);

  await press('Delete Home');
  await press('Delete');

  expect(screen.getByText('No cabinets yet')).toBeVisible();
});

test('an item has expired when the app comes back the next morning', async () => {
  await openCabinet([{ expiry: '2027-01-07' }]);

  jest.setSystemTime(new Date('2027-01-08T07:00:00'));
  await moveAppTo('active');

  expect(screen.getByText('Expired: 7 Jan 2027')).toBeVisible();
});

test('the tab counts what has expired or soon will', async () => {
  await openCabinet([{ expiry: '2026-12' }, { expiry: '2027-01' }, { expiry: '2028-01' }]);

  await press('Back');

  expect(screen.getByLabelText('Cabinets, 2 items expired or expiring soon')).toBeVisible();
});

test('a refund leaves a cabinet readable, with nothing that edits it', async () => {
  const { phone } = await openCabinet([{}]);

  await act(async () => phone.billing.setOwned('cabinets', false));

  expect(screen.getByText('Vitamin D')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Add item|Rename|Delete|Vitamin D/ })).toBeNull();
});

test('a tap on a reminder opens its cabinet', async () => {
  const { phone, cabinetId } = await openCabinet([{}]);
  const app = await restartApp('/', phone);

  await act(async () => phone.reminders.tap(cabinetId));

  expect(app.getPathname()).toBe(`/cabinet/${cabinetId}`);
});

describe('with notifications denied', () => {
  async function startDenied() {
    const phone = aPhone();
    phone.notificationPermission.isAllowed = false;
    await openCabinet([{}], phone);
    await restartApp('/more', phone);
    return phone;
  }

  test("More's warning leads to Settings", async () => {
    const phone = await startDenied();

    await press('Notifications are off');

    expect(phone.openSettings).toHaveBeenCalled();
  });

  test('coming back with permission schedules the reminders', async () => {
    const phone = await startDenied();

    phone.notificationPermission.isAllowed = true;
    await moveAppTo('active');
    await wait();

    expect(await phone.reminders.scheduledIds()).toEqual([
      'expiry-2027-05-31',
      'expiry-2027-06-30',
    ]);
  });
});
