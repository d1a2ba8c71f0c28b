import { screen } from 'expo-router/testing-library';
import { aPhone, press, restartApp, startApp, type, wait } from '@/test/support/phone';
import { SAMPLE } from '@/test/support/sample';

const DETAIL = `/medicine/${SAMPLE.warfarin}`;
const ONE_CYCLE_MS = 5000;

test('10. a note written on A appears on B, where deleting it removes it on A', async () => {
  const a = aPhone();
  const b = aPhone(a.cloud.files);
  await startApp('/more', a);
  await press(/^Sync with/, 'switch');
  await restartApp('/more', b);
  await press(/^Sync with/, 'switch');

  await restartApp(DETAIL, a);
  await press('Add a note');
  await type('My note', 'At six');
  await press('Back');
  await wait(ONE_CYCLE_MS);

  await restartApp(DETAIL, b);
  await press('At six');
  await press('Delete the note');
  await press('Delete');
  await press('Back');
  await wait(ONE_CYCLE_MS);

  await restartApp(DETAIL, a);
  expect(screen.getByRole('button', { name: 'Add a note' })).toBeVisible();
  expect(screen.queryByText(/At six|Another version/)).toBeNull();
});
