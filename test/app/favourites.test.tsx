import { fireEvent, screen } from 'expo-router/testing-library';
import { scan } from '@/test/support/camera';
import { aPhone, press, restartApp, search, startApp, type, wait } from '@/test/support/phone';
import { SAMPLE } from '@/test/support/sample';
import {
  aKnownMedicine,
  labelMedicines,
  labelSamples,
  openStore,
  sampleMedicine,
  writeNote,
} from '@/test/support/stores';

async function startWithLabel(codes: string[], url = '/favourites') {
  const phone = aPhone();
  await labelSamples(phone, 'Home', codes);
  await startApp(url, phone);
  return phone;
}

test('with no favourites, the tab says how to add one', async () => {
  await startApp('/favourites');

  expect(screen.getByText('Star a medicine to keep it here.')).toBeVisible();
});

test('a favourite is still there after a restart', async () => {
  const phone = aPhone();
  await startApp(`/medicine/${SAMPLE.warfarin}`, phone);
  await press('Favourite');

  await restartApp('/favourites', phone);

  expect(screen.getByText('FLUVARINA')).toBeVisible();
});

test('a failed read is an error with a retry, never an empty list', async () => {
  const phone = await startWithLabel([SAMPLE.warfarin]);
  phone.storage.failsToRead = true;
  await restartApp('/favourites', phone);
  expect(screen.getByText('What you saved could not be read')).toBeVisible();

  phone.storage.failsToRead = false;
  await press('Try again');

  expect(screen.getByText('FLUVARINA')).toBeVisible();
});

test('a corrupt record is reported', async () => {
  const phone = aPhone();
  phone.storage.values.set('albarello:record:x', '{"format":1,"rec');

  await startApp('/favourites', phone);

  expect(screen.getByText('1 saved entry could not be read')).toBeVisible();
});

test.each(['swipeableOpen', 'accessibilityAction'])('%s removes a favourite', async (event) => {
  await startWithLabel([SAMPLE.warfarin]);

  fireEvent(screen.getByRole('button', { name: 'FLUVARINA' }), event);
  await wait();

  expect(screen.getByText('Star a medicine to keep it here.')).toBeVisible();
});

test('Undo brings a removed favourite back with its label', async () => {
  await startWithLabel([SAMPLE.warfarin]);
  fireEvent(screen.getByRole('button', { name: 'FLUVARINA' }), 'accessibilityAction');

  await press('Undo');

  expect(screen.getByRole('button', { name: 'FLUVARINA' })).toHaveTextContent(/Home/);
});

test("removing a medicine under one label leaves it in another's list", async () => {
  const phone = aPhone();
  await labelSamples(phone, 'Mamma', [SAMPLE.aspirin]);
  await labelSamples(phone, 'Papà', [SAMPLE.aspirin, SAMPLE.warfarin]);
  await startApp('/favourites', phone);
  await press('Mamma', 'radio');

  fireEvent(screen.getByRole('button', { name: 'CARDOSALIX' }), 'accessibilityAction');
  await press('Papà', 'radio');

  expect(screen.getByText('1 interaction among these medicines')).toBeVisible();
});

test('a label with warnings shows them on its chip, from "All"', async () => {
  await startWithLabel([SAMPLE.warfarin, SAMPLE.aspirin]);

  expect(screen.getByLabelText('Home, has warnings')).toBeVisible();
});

test.each([
  [[SAMPLE.paracetamol, SAMPLE.paracetamolWithCodeine], /^Paracetamolo: CO-FEBRALMA, FEBRALMA$/],
  [[SAMPLE.warfarin, SAMPLE.cetirizine], /Could not be checked: ALLERIVA \(cetirizina\)/],
])('a label of %j says %s', async (codes, message) => {
  await startWithLabel(codes);

  await press('Home', 'radio');

  expect(screen.getByText(message)).toBeVisible();
});

test('a pair with a cream is shown, with a word that it may not apply', async () => {
  await startWithLabel([SAMPLE.warfarin, SAMPLE.miconazoleCream]);
  await press('Home', 'radio');

  await press('1 interaction among these medicines');

  expect(
    screen.getByText(/^Applied locally: MICOSALVIA\. This warning may not apply/),
  ).toBeVisible();
});

describe('a medicine that the catalogue dropped', () => {
  async function startWithDroppedAspirin() {
    const phone = aPhone();
    const store = await openStore(phone);
    const dropped = aKnownMedicine({ name: 'VECCHIA', ingredients: ['ACIDO ACETILSALICILICO'] });
    await labelMedicines(store, 'Home', [dropped, await sampleMedicine(SAMPLE.warfarin)]);
    await writeNote(store, dropped, 'After lunch');
    await startApp('/favourites', phone);
  }

  test('stays, marked as such', async () => {
    await startWithDroppedAspirin();

    expect(screen.getByRole('button', { name: 'VECCHIA' })).toHaveTextContent(
      /No longer in the catalogue/,
    );
  });

  test('keeps its note', async () => {
    await startWithDroppedAspirin();

    await press('VECCHIA');

    expect(screen.getByText('After lunch')).toBeVisible();
  });

  test('is still checked', async () => {
    await startWithDroppedAspirin();

    await press('Home', 'radio');

    expect(screen.getByText('1 interaction among these medicines')).toBeVisible();
  });
});

describe('the label manager', () => {
  test('renames a label', async () => {
    await startWithLabel([], '/labels');

    await press('Rename Home');
    await type('Choose a name', 'Mamma');
    await press('Save');

    expect(screen.getByText('Mamma')).toBeVisible();
  });

  test('keeps the typed name when the write fails', async () => {
    const phone = await startWithLabel([], '/labels');
    phone.storage.failsToWrite = true;

    await press('New label');
    await type('Choose a name', 'Mamma');
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
    expect(screen.getByLabelText('Choose a name')).toHaveDisplayValue('Mamma');
  });

  test('deletes a label once that is confirmed', async () => {
    await startWithLabel([], '/labels');

    await press('Delete Home');
    await press('Delete');

    expect(screen.getByText('No labels yet')).toBeVisible();
  });
});

describe('Check interactions', () => {
  async function checkTwoMedicines() {
    const phone = aPhone();
    await startApp('/check', phone);
    await press('Add by search');
    await search('fluvarina');
    await press('FLUVARINA');
    await press('Add by scan');
    await scan(SAMPLE.aspirin);
    return phone;
  }

  test('reports on a searched medicine against a scanned one', async () => {
    await checkTwoMedicines();

    expect(await screen.findByText('CARDOSALIX (Compressa gastroresistente)')).toBeVisible();
  });

  test('saves nothing', async () => {
    const phone = await checkTwoMedicines();

    expect((await openStore(phone)).all()).toEqual([]);
  });
});
