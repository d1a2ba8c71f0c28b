import { screen } from 'expo-router/testing-library';
import { PALETTES } from '@/constants/theme';
import { openCabinet } from '@/test/support/openCabinet';
import { press, type } from '@/test/support/phone';

test('8. a custom item that expires this month is amber, with a reminder on its last day', async () => {
  const { phone } = await openCabinet();

  await press('Add item');
  await press('Custom product');
  await type('Product name', 'Vitamin D');
  await type('Expiry', '01/2027');
  await press('Save');

  expect(screen.getByText('Expires soon: 31 Jan 2027')).toHaveStyle({
    color: PALETTES.light.amber,
  });
  expect([...phone.reminders.scheduled.values()]).toMatchObject([
    { day: '2027-01-31', body: 'Expires today: Vitamin D' },
  ]);
});
