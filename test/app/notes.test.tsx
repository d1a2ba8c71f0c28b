import { screen } from 'expo-router/testing-library';
import { readNote } from '@/services/userData/notes';
import { moveAppTo } from '@/test/support/appState';
import { aPhone, press, restartApp, startApp, type, wait } from '@/test/support/phone';
import { SAMPLE } from '@/test/support/sample';
import { openStore } from '@/test/support/stores';

async function typeNote(text: string) {
  const phone = aPhone();
  await startApp(`/medicine/${SAMPLE.warfarin}`, phone);
  await press('Add a note');
  await type('My note', text);
  return { phone, storedText: async () => readNote(await openStore(phone), SAMPLE.warfarin).text };
}

test('a note saves itself once typing pauses', async () => {
  const { storedText } = await typeNote('At six');

  await wait(1000);

  expect(await storedText()).toBe('At six');
});

test('a note is saved at once when the app goes to the background', async () => {
  const { storedText } = await typeNote('At six');

  await moveAppTo('background');

  expect(await storedText()).toBe('At six');
});

test('a note left at once shows on Detail', async () => {
  await typeNote('At six');

  await press('Back');

  expect(screen.getByRole('button', { name: 'My note' })).toHaveTextContent(/At six/);
});

test('More lists every note', async () => {
  const { phone } = await typeNote('At six');
  await wait(1000);

  await restartApp('/notes', phone);

  expect(screen.getByRole('button', { name: 'FLUVARINA' })).toHaveTextContent(/At six/);
});

test('a note that failed to save can be saved by trying again', async () => {
  const { phone, storedText } = await typeNote('At six');
  phone.storage.failsToWrite = true;
  await wait(1000);

  phone.storage.failsToWrite = false;
  await press('This note is not saved');

  expect(await storedText()).toBe('At six');
});

test('leaving a note that cannot be saved asks first', async () => {
  const { phone } = await typeNote('At six');
  phone.storage.failsToWrite = true;

  await press('Back');

  expect(screen.getByText('Leave without saving?')).toBeVisible();
});

test('Detail does not show a note that could not be read as absent', async () => {
  const phone = aPhone();
  phone.storage.failsToRead = true;

  await startApp(`/medicine/${SAMPLE.warfarin}`, phone);

  expect(screen.getByText(/Add a note|could not be read/)).toHaveTextContent(
    'What you saved could not be read',
  );
});

test('the counter says when the limit is reached', async () => {
  await typeNote('x'.repeat(10_000));

  expect(screen.getByText('Limit reached: 10,000 / 10,000')).toBeVisible();
});
