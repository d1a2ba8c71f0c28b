import type { Pack } from '@/scripts/builder/dataset';
import { readDocument, readSnippets } from '@/services/catalogue/documents';
import { countListing, readPage } from '@/services/catalogue/listing';
import { searchListing } from '@/services/catalogue/search';
import { aPack, catalogueOf, namesIn } from '@/test/support/catalogues';

function withLeaflets(packs: Pack[], texts: Record<string, string>) {
  const documents = Object.entries(texts).map(([product, text]) => ({
    product,
    text,
    kind: 'leaflet' as const,
    date: null,
    source: null,
  }));
  return catalogueOf(packs, { documents });
}

test.each([
  ['CEFALÈA', ['ALFA']],
  ['cef', ['ALFA', 'BETA']],
  ['cefal', ['ALFA', 'BETA']],
  ['nausea cefal', ['BETA']],
  ['cefalgia', []],
])('"%s" is in the leaflets of %j', async (text, names) => {
  const packs = [
    aPack({ aic: '000001010', name: 'ALFA' }),
    aPack({ aic: '000002010', name: 'BETA' }),
    aPack({ aic: '000009010' }),
  ];
  const catalogue = await withLeaflets(packs, {
    '000001': 'Cefalea.',
    '000002': 'Cefalosporine. Nausea.',
  });

  expect(await namesIn(catalogue, searchListing({ mode: 'leaflet', text }))).toEqual(names);
});

describe('a leaflet long enough to be stored in parts', () => {
  const paragraphs = [
    ...Array.from({ length: 9000 }, (_, index) => `Paragrafo ${index}.`),
    'Infine, cefalea.',
  ];
  const aCatalogue = () =>
    withLeaflets([aPack({ aic: '000001010' })], { '000001': paragraphs.join('\n') });

  test('reads back whole', async () => {
    expect((await readDocument(await aCatalogue(), 1)).paragraphs).toEqual(paragraphs);
  });

  test('gives a snippet from its last part', async () => {
    const snippets = await readSnippets(await aCatalogue(), [1], 'cefalea');

    expect(snippets.get(1)?.text).toBe('Infine, cefalea.');
  });
});

describe('a leaflet shared by 70 packs, ten of them withdrawn', () => {
  const listing = searchListing({ mode: 'leaflet', text: 'cefalea' });

  function aCatalogue() {
    const packs = Array.from({ length: 70 }, (_, index) =>
      aPack({ aic: `099999${100 + index}`, name: 'ALFA', marketed: index >= 10 }),
    );
    return withLeaflets([...packs, aPack({ name: 'BETA' })], { '099999': 'Cefalea' });
  }

  test('counts them all', async () => {
    expect(await countListing(await aCatalogue(), listing)).toBe(70);
  });

  test('gives each once over two pages', async () => {
    const catalogue = await aCatalogue();

    const first = await readPage(catalogue, listing);
    const second = await readPage(catalogue, listing, first.next ?? undefined);

    const codes = [...first.medicines, ...second.medicines].map(({ aic }) => aic);
    expect([codes.length, new Set(codes).size]).toEqual([70, 70]);
  });
});
