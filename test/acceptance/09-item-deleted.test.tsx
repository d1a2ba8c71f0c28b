import { openCabinet } from '@/test/support/openCabinet';
import { press } from '@/test/support/phone';

test('9. deleting an item cancels its reminder', async () => {
  const { phone } = await openCabinet([{ customName: 'Vitamin D', expiry: '2027-01' }]);
  expect(await phone.reminders.scheduledIds()).toHaveLength(1);

  await press('Vitamin D');
  await press('Delete item');

  expect(await phone.reminders.scheduledIds()).toEqual([]);
});
