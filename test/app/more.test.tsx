import { screen } from 'expo-router/testing-library';
import { startApp } from '@/test/support/phone';

test('More states the data date', async () => {
  await startApp('/more');

  expect(screen.getByText('15 Dec 2026')).toBeVisible();
});

test.each([
  ['2027-06-14', 0],
  ['2027-06-15', 1],
])('on %s, data of 15 December earns %i warnings of age', async (day, warnings) => {
  jest.setSystemTime(new Date(`${day}T12:00:00`));

  await startApp('/more');

  expect(screen.queryAllByText('The data is 6 months old or more')).toHaveLength(warnings);
});

test('About says when a source has no licence', async () => {
  await startApp('/about');

  expect(screen.getByText('Licence not established')).toBeVisible();
});
