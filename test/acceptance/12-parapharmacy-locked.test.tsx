import { screen } from 'expo-router/testing-library';
import { search, startApp } from '@/test/support/phone';

test("12. with parapharmacy locked, a supplement's name finds nothing", async () => {
  await startApp();

  await search('magnesalvia');

  expect(screen.getByText('No medicines match')).toBeVisible();
});
