import { act, screen, testRouter } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler, StyleSheet } from 'react-native';
import { moveAppTo } from '@/test/support/appState';
import { aCabinet } from '@/test/support/cabinets';
import { aPhone, press, search, startApp, wait } from '@/test/support/phone';
import { SAMPLE } from '@/test/support/sample';
import { labelSamples } from '@/test/support/stores';

test.each([
  '/',
  '/browse',
  '/favourites',
  '/cabinets',
  '/more',
  '/store',
  '/scanner',
  '/labels',
  '/item/new',
  `/medicine/${SAMPLE.warfarin}`,
])('every control on %s is fit for a screen reader or a thumb', async (url) => {
  const phone = aPhone();
  phone.billing.setOwned('cabinets', true);
  await labelSamples(phone, 'Home', [SAMPLE.warfarin]);
  await aCabinet([{}], phone);
  await startApp(url, phone);

  const controls = screen.root.findAll(
    (node) => typeof node.type === 'string' && node.props.onClick,
  );

  expect(controls).not.toHaveLength(0);
  for (const control of controls) {
    const { minWidth, minHeight } = StyleSheet.flatten(control.props.style);
    expect(control).toHaveProp('role');
    expect(control).toHaveAccessibleName(/\w/);
    expect(Math.min(minWidth, minHeight)).toBeGreaterThanOrEqual(44);
  }
});

test('the number of results is announced', async () => {
  await startApp();

  await search('digoriva');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    '3 results',
    { queue: true },
  );
});

test('an open sheet hides the screen under it from a screen reader', async () => {
  await startApp();

  await press('Filters');

  expect(screen.queryByLabelText('Search medicines')).toBeNull();
});

test('a sheet closes when another screen opens under it', async () => {
  await startApp();
  await press('Filters');

  testRouter.push('/about');
  await wait(1000);

  expect(screen.queryByText('Gluten-free')).toBeNull();
});

test('going back from the picker keeps the medicines being checked', async () => {
  await startApp(`/check?aic=${SAMPLE.warfarin}`);
  await press('Add by search');

  testRouter.back();

  expect(await screen.findByText('FLUVARINA')).toBeVisible();
});

test('a language chosen in Settings takes hold on return', async () => {
  const readLanguageTags = jest.fn(() => ['en-GB']);
  await startApp('/', { ...aPhone(), readLanguageTags });

  readLanguageTags.mockReturnValue(['it-IT']);
  await moveAppTo('active');

  expect(screen.getByText('Ancora nessuna ricerca')).toBeVisible();
});

test("Android's back button closes a sheet before it leaves the screen", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await startApp(`/medicine/${SAMPLE.warfarin}`);
  await press('Print or share');

  const wasHandled = await act(async () => listen.mock.lastCall?.[1]());
  await wait(1000);

  expect(wasHandled).toBe(true);
  expect(screen.queryByText('Share as PDF')).toBeNull();
});

test.each([
  [`albarello://medicine/${SAMPLE.warfarin}`, 'FLUVARINA'],
  ["albarello://medicine/'%20OR%201", 'There is nothing at this address'],
  ['albarello://atc/Z99', 'There is nothing at this address'],
  ['albarello://cabinet/gone', 'There is nothing at this address'],
])('the link %s shows "%s"', async (link, heading) => {
  const listen = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  await startApp();

  await act(async () => listen.mock.lastCall?.[1]({ url: link }));
  await wait();

  expect(screen.getByRole('heading', { name: heading })).toBeVisible();
});

test('a screen that crashes offers to try again', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  function CameraView(): never {
    throw new Error('Broken');
  }
  await startApp('/', { ...aPhone(), CameraView });

  await press('Scan a pack');

  expect(screen.getByText('Something went wrong')).toBeVisible();
});
