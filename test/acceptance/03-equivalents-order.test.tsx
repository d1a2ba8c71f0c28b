import { screen, within } from 'expo-router/testing-library';
import { press, startApp } from '@/test/support/phone';
import { SAMPLE } from '@/test/support/sample';

test('3. equivalents priced 5.00, null, 3.20 are listed as 3.20, 5.00, null', async () => {
  await startApp(`/medicine/${SAMPLE.paracetamol}`);

  await press('Equivalents');

  const cards = screen.getAllByRole('button', { name: /^PARACETAMOLO/ });
  const prices = cards.map((card) => within(card).getByText(/€|Price/).props.children);
  expect(prices).toEqual(['€3.20', '€5.00', 'Price not known']);
});
