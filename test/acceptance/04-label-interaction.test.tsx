import { screen } from 'expo-router/testing-library';
import { openTab, press, search, startApp, type } from '@/test/support/phone';

async function star(name: string) {
  await search(name);
  await press(name);
  await press('Favourite');
}

test('4. two interacting favourites under "Home" show a banner that opens the pair', async () => {
  await startApp();
  await star('FLUVARINA');
  await press('New label');
  await type('Choose a name', 'Home');
  await press('Save');
  await press('Done');
  await press('Back');
  await star('CARDOSALIX');
  await press('Home', 'checkbox');
  await press('Done');
  await press('Back');

  await openTab('Favourites');
  await press('Home', 'radio');
  await press('1 interaction among these medicines');

  expect(screen.getByRole('heading', { name: 'Acido acetilsalicilico + warfarin' })).toBeVisible();
});
