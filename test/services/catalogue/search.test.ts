import { assert, asyncProperty, constantFrom, oneof, string } from 'fast-check';
import type { Pack } from '@/scripts/builder/dataset';
import { openCatalogue } from '@/services/catalogue/catalogue';
import { countListing, readPage } from '@/services/catalogue/listing';
import { SEARCH_MODES, searchListing, type SearchMode } from '@/services/catalogue/search';
import { suggest } from '@/services/catalogue/suggestions';
import { aPack, catalogueOf, namesIn, sampleDatabase } from '@/test/support/catalogues';

async function found(text: string, packs: Partial<Pack>[], mode: SearchMode = 'name') {
  return namesIn(await catalogueOf(packs.map(aPack)), searchListing({ mode, text }));
}

describe('matching', () => {
  test.each([
    ['alfa 500mg', '500 MG COMPRESSE'],
    ['alfa 0.5', '0,50 MG'],
    ['alfa 25000', '25.000 U.I.'],
    ['alfa 25.000', '25000 UI'],
    ['alfa 3,125', '3.125 MG'],
    ['alfa 50 µg', '50 MCG'],
    ['ÀLFA mg/ml', '10 MG/ML'],
    ['500 alfa', '500 MG'],
    ['alfa 50 mcg cpr', '50 MICROGRAMMI COMPRESSE'],
    ['alfa 25000 ui', '25.000 U.I.'],
  ])('"%s" finds the pack "%s"', async (text, pack) => {
    expect(await found(text, [{ name: 'ALFA', pack }])).toEqual(['ALFA']);
  });

  test.each([
    ['alfa 5 mg', '2,5 MG'],
    ['alfa 5', '50 MG'],
    ['alfa 1 g', '120 MG GUSTO FRAGOLA, 1 FLACONE'],
    ['alfa 125', '0.125 MG'],
    ['compresse', 'COMPRESSE'],
  ])('"%s" does not find the pack "%s"', async (text, pack) => {
    expect(await found(text, [{ name: 'ALFA', pack }])).toEqual([]);
  });

  test.each(['co-alfa', 'co alfa', 'coalfa'])('"%s" finds a hyphenated name', async (text) => {
    expect(await found(text, [{ name: 'CO-ALFA' }])).toEqual(['CO-ALFA']);
  });

  test.each(['fentanyl', 'fentanil e naloxone'])(
    '"%s" finds a pack by its ingredients',
    async (text) => {
      expect(
        await found(
          text,
          [{ name: 'ALFA', ingredients: ['FENTANIL CITRATO', 'NALOXONE'] }],
          'ingredient',
        ),
      ).toEqual(['ALFA']);
    },
  );

  test('a search by ingredient ignores names', async () => {
    const packs = [{ name: 'WARFARIN' }, { name: 'ALFA', ingredients: ['WARFARIN SODICO'] }];

    expect(await found('warfarin', packs, 'ingredient')).toEqual(['ALFA']);
  });

  test.each(['016366027', 'A016366027', '16366027', 'a 016 366 027', '016366'])(
    'the code "%s" finds its pack',
    async (text) => {
      expect(await found(text, [{ name: 'ALFA', aic: '016366027' }, {}], 'code')).toEqual(['ALFA']);
    },
  );

  test('no typed text throws', async () => {
    const catalogue = await openCatalogue(sampleDatabase());
    const syntax = constantFrom(
      ...'"\'*-+%_:^(){},./\\ 0à',
      ' OR ',
      'NOT',
      'NEAR',
      'febralma',
      '500',
    );
    const texts = oneof(string({ unit: 'binary' }), string({ unit: syntax }));

    await assert(
      asyncProperty(constantFrom(...SEARCH_MODES), texts, async (mode, text) => {
        const listing = searchListing({ mode, text });
        const { medicines } = await readPage(catalogue, listing);
        await suggest(catalogue, { mode, text });
        expect(await countListing(catalogue, listing)).toBeGreaterThanOrEqual(medicines.length);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

describe('order', () => {
  test('names that start with the query come first', async () => {
    expect(await found('te', [{ name: 'ALFA TEVA' }, { name: 'TENSO' }])).toEqual([
      'TENSO',
      'ALFA TEVA',
    ]);
  });

  test('a name that starts with both words comes before one that starts with the first', async () => {
    const packs = [{ name: 'ALFA FLASH', pack: 'ORODISPERSIBILI' }, { name: 'ALFA ORO' }];

    expect(await found('alfa oro', packs)).toEqual(['ALFA ORO', 'ALFA FLASH']);
  });

  test.each(['veterinary', 'homeopathic'] as const)(
    'human medicines come before %s ones',
    async (category) => {
      expect(await found('a', [{ name: 'AA', category }, { name: 'AB' }])).toEqual(['AB', 'AA']);
    },
  );

  test('a number that is the strength comes before one that is the count', async () => {
    const packs = [
      { name: 'ALFA A', pack: '25 MG, 50 COMPRESSE' },
      { name: 'ALFA B', pack: '50 MG, 30 COMPRESSE' },
    ];

    expect(await found('alfa 50', packs)).toEqual(['ALFA B', 'ALFA A']);
  });

  test('withdrawn packs come last', async () => {
    expect(await found('a', [{ name: 'AA', marketed: false }, { name: 'AB' }])).toEqual([
      'AB',
      'AA',
    ]);
  });

  test("a product's priced packs come first", async () => {
    const catalogue = await catalogueOf([
      aPack({ pack: '1 mg' }),
      aPack({ pack: '2 mg', priceCents: 1 }),
    ]);

    const { medicines } = await readPage(catalogue, searchListing({ mode: 'name', text: 'med' }));

    expect(medicines.map(({ pack }) => pack)).toEqual(['2 mg', '1 mg']);
  });

  test('pages hold every match once', async () => {
    const packs = Array.from({ length: 130 }, (_, index) =>
      aPack({ name: index % 2 ? 'ALFA' : 'A ALFA' }),
    );
    const catalogue = await catalogueOf(packs);
    const listing = searchListing({ mode: 'name', text: 'alfa' });

    let page = await readPage(catalogue, listing);
    const medicines = [...page.medicines];
    while (page.next) {
      page = await readPage(catalogue, listing, page.next);
      medicines.push(...page.medicines);
    }

    expect(medicines.map(({ aic }) => aic).sort()).toEqual(packs.map(({ aic }) => aic));
  });
});
