import { fireEvent, screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';
import { aPhone, press, startApp, wait } from '@/test/support/phone';
import { SAMPLE } from '@/test/support/sample';

test('the ATC tree leads level by level to a medicine', async () => {
  await startApp('/browse');

  for (const step of ['ATC classification', 'B', 'B01', 'B01A', 'B01AA', 'B01AA03'])
    await press(step);

  expect(screen.getByText('FLUVARINA')).toBeVisible();
});

test.each([
  ['Call', 'tel:+390000000100'],
  ['E-mail', 'mailto:info@altavela.example'],
  ['Website', 'https://www.altavela.example'],
])("a manufacturer's %s action opens %s", async (action, url) => {
  const phone = aPhone();
  await startApp('/manufacturers', phone);
  await press(/^Altavela/);

  await press(action, 'link');

  expect(phone.openUrl).toHaveBeenCalledWith(url);
});

test('the index rail jumps to a letter without animation, which would land elsewhere', async () => {
  await startApp('/manufacturers');

  fireEvent(screen.getByLabelText('Alphabetical index'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await wait(300);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({ animated: false }),
  );
});

test('a contact action without data is hidden', async () => {
  await startApp('/manufacturers');

  await press(/^Rivasole/);

  expect(screen.getAllByRole('link')).toHaveLength(2);
});

test('a link that no app can open says so', async () => {
  await startApp('/manufacturers/1', { ...aPhone(), openUrl: () => Promise.reject(new Error()) });

  await press('Call', 'link');

  expect(screen.getByRole('alert')).toHaveTextContent('No app on this phone can open that link');
});

test("Detail leads to its note's full text", async () => {
  await startApp(`/medicine/${SAMPLE.omeprazole}`);

  await press('Read note E1');

  expect(screen.getByText('• la cura di ulcera e reflusso')).toBeVisible();
});

test('a note lists its linked medicines', async () => {
  await startApp('/regulator-notes/E5');

  await press('Linked medicines', 'radio');

  expect(screen.getByText('OSTEORIVA')).toBeVisible();
});

test('a note linked by ingredient says so', async () => {
  await startApp('/regulator-notes/E5');

  expect(screen.getByText(/linked to this note by ingredient/)).toBeVisible();
});

test.each([
  ['Same group', 'PARACETAMOLO RIVASOLE'],
  ['Same ingredient', 'CO-FEBRALMA'],
  ['Same ATC class', 'FEBRALMA BAMBINI'],
  ['Same manufacturer', 'MAGNALUME'],
])('"%s" lists %s', async (link, name) => {
  await startApp(`/medicine/${SAMPLE.paracetamol}`);

  await press(link);

  expect(screen.getByText(name)).toBeVisible();
});
