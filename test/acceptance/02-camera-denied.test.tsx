import { screen } from 'expo-router/testing-library';
import { aPhone, press, startApp, type } from '@/test/support/phone';
import { SAMPLE } from '@/test/support/sample';

test('2. with the camera denied, a code typed under the explanation opens Detail', async () => {
  const phone = aPhone();
  phone.cameraPermission.isAllowed = false;
  await startApp('/', phone);

  await press('Scan a pack');
  expect(screen.getByText(/uses the camera only to read/)).toBeVisible();
  await type('Type the code', `A${SAMPLE.warfarin}`);
  await press('Look up');

  expect(screen.getByRole('heading', { name: 'FLUVARINA' })).toBeVisible();
});
