import { screen } from 'expo-router/testing-library';
import { openTab, press, startApp } from '@/test/support/phone';

test('7. locked cabinets show the pitch, then an empty list once bought', async () => {
  await startApp();

  await openTab('Cabinets');
  expect(screen.getByText('Know what you have, and when it expires.')).toBeVisible();
  await press('Unlock in the Store');
  await press(/^Buy Cabinets/);
  await press('Back');

  expect(screen.getByText('No cabinets yet')).toBeVisible();
});
