import { fireEvent, screen } from 'expo-router/testing-library';
import { moveAppTo } from '@/test/support/appState';
import { scan } from '@/test/support/camera';
import { aPhone, press, startApp } from '@/test/support/phone';
import { SAMPLE } from '@/test/support/sample';
import { toCode32 } from '@/utils/code32';

const WARFARIN = toCode32(SAMPLE.warfarin);

async function openScanner({ isAllowed = true } = {}) {
  const phone = aPhone();
  phone.cameraPermission.isAllowed = isAllowed;
  const app = await startApp('/', phone);
  await press('Scan a pack');
  return { phone, app };
}

test('a code reported many times ticks once', async () => {
  const { phone } = await openScanner();

  await scan(WARFARIN, WARFARIN, toCode32(SAMPLE.aspirin));

  expect(phone.hapticTick).toHaveBeenCalledTimes(1);
});

test('one step back from a scanned sheet is Search', async () => {
  const { app } = await openScanner();
  await scan(WARFARIN, WARFARIN);

  await press('Back');

  expect(app.getPathname()).toBe('/');
});

test('the camera stops once the scanner is left', async () => {
  await openScanner();

  await scan(WARFARIN);

  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('a barcode that several packs share lists them', async () => {
  await openScanner();

  await scan('2000000010007');

  expect(screen.getAllByText('PULCIVIA SPOT-ON')).toHaveLength(2);
});

test.each([
  [toCode32('012345676'), 'Code not in database'],
  [toCode32('012345677'), /check digit/],
  ['1393878351', /Aim at the bars/],
])('%s is answered with %s', async (payload, message) => {
  await openScanner();

  await scan(payload);

  expect(screen.getByText(message)).toBeVisible();
});

test("scanning goes on after a code that is not a pack's", async () => {
  await openScanner();
  await scan('1393878351');

  await scan(WARFARIN);

  expect(screen.getByRole('heading', { name: 'FLUVARINA' })).toBeVisible();
});

test.each([
  ['270200', 'This box expires on 28 Feb 2027'],
  ['270106', 'This box expired on 6 Jan 2027'],
  ['271300', 'Lot L17/A'],
])('after a GS1 scan with expiry %s, Detail says "%s"', async (expiry, message) => {
  await openScanner();

  await scan(`010200000000001517${expiry}10L17/A\u001d716${SAMPLE.warfarin}`);

  expect(screen.getByText(message)).toBeVisible();
});

test('a denied camera leads to Settings', async () => {
  const { phone } = await openScanner({ isAllowed: false });

  await press('Open Settings');

  expect(phone.openSettings).toHaveBeenCalled();
});

test('coming back with permission starts the camera', async () => {
  const { phone } = await openScanner({ isAllowed: false });

  phone.cameraPermission.isAllowed = true;
  await moveAppTo('active');

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('a camera that fails to start leaves manual entry', async () => {
  await openScanner();

  fireEvent(screen.getByTestId('camera'), 'failure');

  expect(screen.getByText('The camera did not start')).toBeVisible();
  expect(screen.getByLabelText('Type the code')).toBeVisible();
});
