import { screen } from 'expo-router/testing-library';
import { openTab, press, search, startApp, type } from '@/test/support/phone';

function totalAndNames() {
  return screen
    .getAllByText(/^\d+ results$|^[A-Z -]{6,}$/)
    .map((text) => text.props.children)
    .sort();
}

test('6. a smart folder for a lactose-free leaflet search opens the same results with a count', async () => {
  await startApp();
  await search('cefalea', 'Leaflet text');
  const unfiltered = totalAndNames();
  await press('Filters');
  await press('Lactose-free: Yes', 'radio');
  await press('Done');
  const searched = totalAndNames();
  await press('Save as smart folder');
  await type('Choose a name', 'Headache');
  await press('Save');

  await openTab('More');
  await press('Smart folders');
  expect(screen.getByRole('button', { name: 'Headache' })).toHaveTextContent(
    new RegExp(searched[0]),
  );
  await press('Headache');

  expect(totalAndNames()).toEqual(searched);
  expect(searched).not.toEqual(unfiltered);
});
