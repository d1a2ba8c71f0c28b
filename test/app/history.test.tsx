import { fireEvent, screen } from 'expo-router/testing-library';
import { openTab, press, search, startApp, wait } from '@/test/support/phone';

test('typing alone records nothing', async () => {
  await startApp();

  await search('fluvarina');
  await search('');

  expect(screen.getByText('No searches yet')).toBeVisible();
});

test('a submitted query can be run again from under the field', async () => {
  await startApp();
  await search('warfarin', 'Ingredient');
  fireEvent(screen.getByLabelText('Search medicines'), 'submitEditing');
  await search('');

  await press('warfarin');
  await wait(200);

  expect(screen.getByText('FLUVARINA')).toBeVisible();
});

test('opening a result records the query, then the view', async () => {
  await startApp();
  await search('fluva');
  await press('FLUVARINA');
  await press('Back');

  await search('');

  expect(screen.getAllByText(/^fluva/i).map((text) => text.props.children)).toEqual([
    'FLUVARINA',
    'fluva',
  ]);
});

test('Clear all empties the history', async () => {
  await startApp();
  await search('fluva');
  fireEvent(screen.getByLabelText('Search medicines'), 'submitEditing');
  await openTab('More');
  await press('History');

  await press('Clear all');
  await press('Delete');

  expect(screen.getByText('No searches yet')).toBeVisible();
});
