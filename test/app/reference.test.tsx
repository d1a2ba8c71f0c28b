import { screen } from 'expo-router/testing-library';
import { aPack, databaseOf, datasetOf } from '@/test/support/catalogues';
import { anInteraction } from '@/test/support/interactions';
import { aPhone, press, search, startApp, type } from '@/test/support/phone';
import { SAMPLE } from '@/test/support/sample';

function phoneWith(...dataset: Parameters<typeof datasetOf>) {
  const database = databaseOf(datasetOf(...dataset));
  return { ...aPhone(), openDatabase: async () => database };
}

describe('leaflet search', () => {
  test('two characters get a request for three', async () => {
    await startApp();

    await search('ce', 'Leaflet text');

    expect(screen.getByText('Type at least 3 characters')).toBeVisible();
  });

  test('a row shows the hit in its sentence', async () => {
    await startApp();

    await search('TRIGEMINO', 'Leaflet text');

    expect(await screen.findByText(/la nevralgia del trigemino/)).toBeVisible();
  });

  test('the reader of a result opens at the first hit', async () => {
    await startApp();
    await search('trigemino', 'Leaflet text');

    await press('CARBAVELA');
    await press('Leaflet');

    expect(screen.getByText('1 of 1')).toBeVisible();
  });
});

describe('filters', () => {
  async function searchWithFilter(text: string, option: string) {
    await startApp();
    await search(text);
    await press('Filters');
    await press(option, 'radio');
    await press('Done');
  }

  test('results say how many packs were left out for lack of information', async () => {
    await searchWithFilter('arnica', 'Gluten-free: Yes');

    expect(await screen.findByText(/^1 pack was left out/)).toBeVisible();
  });

  test('clearing the filters brings the results back', async () => {
    await searchWithFilter('fluvarina', 'Narcotic: Yes');

    await press('Clear filters');

    expect(await screen.findByText('FLUVARINA')).toBeVisible();
  });
});

describe('the reader', () => {
  test('"acidita" marks "acidità"', async () => {
    await startApp(`/medicine/${SAMPLE.omeprazole}/leaflet`);

    await type('Find in text', 'acidita');

    expect(await screen.findByText('acidità')).toBeVisible();
  });

  test('going back from the first hit wraps to the last', async () => {
    await startApp(`/medicine/${SAMPLE.omeprazole}/pharmacology`);
    await type('Find in text', 'proprieta');

    await press('Previous match');

    expect(screen.getByText('2 of 2')).toBeVisible();
  });

  test('its sections are listed to jump to', async () => {
    await startApp(`/medicine/${SAMPLE.omeprazole}/leaflet`);

    await press('Sections');

    expect(
      screen.getByRole('button', { name: '4. Possibili effetti indesiderati' }),
    ).toBeOnTheScreen();
  });

  test('a text that holds a leaflet for each strength says so', async () => {
    const pack = aPack();
    const text = 'Foglio illustrativo\nALFA 5 mg\n\nFoglio illustrativo\nALFA 10 mg';
    const documents = [
      { product: pack.aic, kind: 'leaflet' as const, date: null, source: null, text },
    ];

    await startApp(`/medicine/${pack.aic}/leaflet`, phoneWith([pack], { documents }));

    expect(screen.getByText(/holds several leaflets/)).toBeVisible();
  });

  test('a missing text offers the official PDF', async () => {
    const pack = aPack({ leafletUrl: 'https://regulator.example/leaflet.pdf' });
    const phone = phoneWith([pack]);
    await startApp(`/medicine/${pack.aic}/leaflet`, phone);

    await press('Needs a connection', 'link');

    expect(phone.openUrl).toHaveBeenCalledWith(pack.leafletUrl);
  });

  test('an official link that is not https is never offered', async () => {
    const pack = aPack({ leafletUrl: 'intent://leaflet' });

    await startApp(`/medicine/${pack.aic}/leaflet`, phoneWith([pack]));

    expect(screen.getByText('Not available')).toBeVisible();
    expect(screen.queryByRole('link')).toBeNull();
  });
});

describe('equivalents', () => {
  test('Detail shows what the patient pays above the reference price', async () => {
    await startApp(`/medicine/${SAMPLE.omeprazole}`);

    expect(screen.getByLabelText('Patient pays above it: €2.07')).toBeVisible();
  });

  test('a group that is not on the transparency list says so', async () => {
    await startApp(`/medicine/${SAMPLE.paracetamol}/equivalents`);

    expect(screen.getByText(/not on AIFA’s transparency list/)).toBeVisible();
  });

  test('a pack with no group offers the same-ingredient list', async () => {
    const app = await startApp(`/medicine/${SAMPLE.miconazoleCream}/equivalents`);

    await press('Same ingredient');

    expect(app.getPathname()).toBe(`/medicine/${SAMPLE.miconazoleCream}/same-ingredient`);
  });
});

describe('interactions', () => {
  test('a substance that the source lacks is said to be not covered', async () => {
    await startApp(`/medicine/${SAMPLE.cetirizine}/interactions`);

    expect(screen.getByText('This substance is not covered by the source')).toBeVisible();
  });

  test('a filter that matches nothing says that the source lists none', async () => {
    await startApp(`/medicine/${SAMPLE.warfarin}/interactions`);

    await type('Filter by ingredient', 'cetirizina');

    expect(screen.getByText('None listed in this source')).toBeVisible();
  });

  test('a text in another language is marked with it', async () => {
    const pack = aPack({ ingredients: ['ALFA'] });
    const interactions = [anInteraction('alfa', 'beta', { language: 'fr' })];

    await startApp(`/medicine/${pack.aic}/interactions`, phoneWith([pack], { interactions }));

    expect(screen.getByText(/^Text in French/)).toBeVisible();
  });
});
