import { screen } from 'expo-router/testing-library';
import type { Database } from '@/services/catalogue/database';
import { sampleDatabase } from '@/test/support/catalogues';
import { aPhone, press, search, startApp, type, wait } from '@/test/support/phone';

test('an empty query says that there are no searches yet', async () => {
  await startApp();

  expect(screen.getByText('No searches yet')).toBeVisible();
});

test('nothing is searched until typing pauses for 200 ms', async () => {
  await startApp();

  await type('Search medicines', 'fluvarina');
  await wait(199);
  expect(screen.queryByText('FLUVARINA')).toBeNull();
  await wait(1);

  expect(screen.getByText('FLUVARINA')).toBeVisible();
});

test('results come with their total', async () => {
  await startApp();

  await search('digoriva');

  expect(screen.getByText('3 results')).toBeVisible();
});

test('a late answer never replaces a newer one', async () => {
  const slowForDigoriva: Database = {
    ...sampleDatabase(),
    async all(sql, params) {
      if (String(params).includes('digoriva')) await new Promise((done) => setTimeout(done, 1000));
      return sampleDatabase().all(sql, params);
    },
  };
  await startApp('/', { ...aPhone(), openDatabase: async () => slowForDigoriva });

  await search('digoriva');
  await search('fluvarina');
  await wait(5000);

  expect(screen.getByText('FLUVARINA')).toBeVisible();
});

test('a misspelt name is never swapped silently', async () => {
  await startApp();

  await search('fluvarna');

  expect(screen.getByText('No medicines match')).toBeVisible();
});

test.each([
  ['fluvarna', 'Did you mean “fluvarina”?'],
  ['warfarin', '1 result by Ingredient'],
])('after "%s", the offer "%s" leads to the medicine', async (text, offer) => {
  await startApp();
  await search(text);

  await press(offer);

  expect(await screen.findByText('FLUVARINA')).toBeVisible();
});

test('a catalogue that fails to open can be retried', async () => {
  const openDatabase = jest.fn(aPhone().openDatabase).mockRejectedValueOnce(new Error('Disk full'));
  await startApp('/', { ...aPhone(), openDatabase });
  await search('fluvarina');
  expect(screen.getByText('The catalogue could not be opened')).toBeVisible();

  await press('Try again');

  expect(screen.getByText('FLUVARINA')).toBeVisible();
});

test('sample data is announced as such', async () => {
  await startApp();

  expect(screen.getByText('Sample data, not for clinical use')).toBeVisible();
});
