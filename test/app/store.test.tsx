import { act, screen } from 'expo-router/testing-library';
import { scan } from '@/test/support/camera';
import { aPack, databaseOf, datasetOf } from '@/test/support/catalogues';
import { aPhone, press, restartApp, search, startApp } from '@/test/support/phone';
import { SAMPLE } from '@/test/support/sample';
import { ScriptedBilling } from '@/test/support/scriptedBilling';

async function buyCabinets(outcome: ScriptedBilling['nextOutcome']) {
  const phone = aPhone();
  phone.billing.nextOutcome = outcome;
  await startApp('/store', phone);
  await press('Buy Cabinets · 0,00 €');
  return phone;
}

test.each([
  ['success', 'Cabinets: unlocked'],
  ['cancelled', 'Buy Cabinets · 0,00 €'],
  ['pending', 'The purchase is waiting for approval'],
  ['error', 'Try again'],
] as const)('a purchase that ends in %s shows "%s"', async (outcome, text) => {
  await buyCabinets(outcome);

  expect(screen.getByText(text)).toBeVisible();
});

test('a pending purchase unlocks when the store approves it', async () => {
  const phone = await buyCabinets('pending');

  await act(async () => phone.billing.setOwned('cabinets', true));

  expect(screen.getByText('Cabinets: unlocked')).toBeVisible();
});

test.each([
  ['cannot be reached', false],
  ['answers an empty list', true],
])('a purchase stands after a restart when the store %s', async (_, isReachable) => {
  const phone = await buyCabinets('success');

  await restartApp('/cabinets', {
    ...phone,
    billing: Object.assign(new ScriptedBilling(), { isReachable }),
  });

  expect(screen.getByText('No cabinets yet')).toBeVisible();
});

test.each([
  ['Try again', 'Buy Cabinets · 0,00 €'],
  ['Restore purchases', 'Parapharmacy: unlocked'],
])('once an unreachable store is back, "%s" shows "%s"', async (button, text) => {
  const phone = aPhone();
  phone.billing.setOwned('parapharmacy', true);
  phone.billing.isReachable = false;
  await startApp('/store', phone);

  phone.billing.isReachable = true;
  await press(button);

  expect(screen.getByText(text)).toBeVisible();
});

test('parapharmacy is not sold when the catalogue has none', async () => {
  await startApp('/store', {
    ...aPhone(),
    openDatabase: async () => databaseOf(datasetOf([aPack()])),
  });

  expect(screen.getAllByRole('button', { name: /^Buy/ })).toHaveLength(1);
});

describe('locked parapharmacy', () => {
  test('leads from Browse to the Store', async () => {
    const app = await startApp('/browse');

    await press('Parapharmacy');

    expect(app.getPathname()).toBe('/store');
  });

  test('leads from a scan to the Store', async () => {
    const app = await startApp('/scanner');
    await scan(SAMPLE.supplement);

    await press('This is a parapharmacy product');

    expect(app.getPathname()).toBe('/store');
  });

  test.each([
    `/medicine/${SAMPLE.supplement}`,
    `/medicine/${SAMPLE.supplement}/leaflet`,
    '/parapharmacy',
  ])('shows only the pitch at %s', async (url) => {
    await startApp(url);

    expect(screen.getByText('Unlock in the Store')).toBeVisible();
    expect(screen.queryByText(/MAGNESALVIA/)).toBeNull();
  });
});

describe('unlocked parapharmacy', () => {
  function startUnlocked(url: string) {
    const phone = aPhone();
    phone.billing.setOwned('parapharmacy', true);
    return startApp(url, phone);
  }

  test('is found by search', async () => {
    await startUnlocked('/');

    await search('magnesalvia');

    expect(screen.getByText('MAGNESALVIA')).toBeVisible();
  });

  test('is browsed by kind', async () => {
    await startUnlocked('/browse');
    await press('Parapharmacy');

    await press('Devices', 'radio');

    expect(screen.getByText('TERMOROSA')).toBeVisible();
  });

  test('has a Detail without the rows of a medicine', async () => {
    await startUnlocked(`/medicine/${SAMPLE.supplement}`);

    expect(screen.getByText('Information sheet')).toBeVisible();
    expect(screen.queryByText(/Prescription|Narcotic|Equivalents/)).toBeNull();
  });
});
