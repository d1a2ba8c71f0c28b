import { screen } from 'expo-router/testing-library';
import { aPhone, press, startApp } from '@/test/support/phone';
import { SAMPLE } from '@/test/support/sample';
import { labelSamples } from '@/test/support/stores';

test('5. taking one of the two medicines out of "Home" removes the banner', async () => {
  const phone = aPhone();
  await labelSamples(phone, 'Home', [SAMPLE.warfarin, SAMPLE.aspirin]);
  await startApp('/favourites', phone);
  await press('Home', 'radio');
  expect(screen.getByText('1 interaction among these medicines')).toBeVisible();

  await press('CARDOSALIX');
  await press('Favourite');
  await press('Home', 'checkbox');
  await press('Done');
  await press('Back');

  expect(screen.getByRole('radio', { name: 'Home' })).toBeChecked();
  expect(screen.queryByText(/among these medicines/)).toBeNull();
});
