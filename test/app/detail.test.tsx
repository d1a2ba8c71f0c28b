import { screen } from 'expo-router/testing-library';
import { aPhone, press, search, startApp } from '@/test/support/phone';
import { SAMPLE } from '@/test/support/sample';

test('a result opens its sheet', async () => {
  await startApp();
  await search('fluvarina');

  await press('FLUVARINA');

  expect(screen.getByLabelText('Active ingredient: Warfarin sodico')).toBeVisible();
});

test.each([
  'Narcotic',
  'Doping substance',
  'Additional monitoring',
  'Reimbursed by the SSN',
  'Gluten',
  'Lactose',
])('an unknown "%s" reads as not known', async (label) => {
  await startApp(`/medicine/${SAMPLE.homeopathic}`);

  expect(screen.getByLabelText(`${label}: Not known`)).toBeVisible();
});

test('a price comes with the date of its list', async () => {
  await startApp(`/medicine/${SAMPLE.warfarin}`);

  expect(screen.getByText('List of 15 Dec 2026')).toBeVisible();
});

test('an Italian phone gets Italian prices', async () => {
  await startApp(`/medicine/${SAMPLE.warfarin}`, {
    ...aPhone(),
    readLanguageTags: () => ['de-IT', 'it-IT'],
  });

  expect(screen.getByText('3,10 €')).toBeVisible();
});

test.each(['/medicine/000000000', '/nowhere'])('%s is not found', async (url) => {
  await startApp(url);

  expect(screen.getByText('There is nothing at this address')).toBeVisible();
});
