import { screen } from 'expo-router/testing-library';
import { press, startApp, type, wait } from '@/test/support/phone';

test('1. a fresh install with no network finds "paracetamolo" by ingredient within a second', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Airplane mode'));
  await startApp();

  await press('Ingredient', 'radio');
  await type('Search medicines', 'paracetamolo');
  await wait(1000);

  expect(screen.getByRole('button', { name: 'CO-FEBRALMA' })).toBeVisible();
});
