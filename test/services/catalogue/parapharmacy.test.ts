import { withParapharmacy, type Catalogue } from '@/services/catalogue/catalogue';
import { findMedicines } from '@/services/catalogue/findMedicines';
import { countListing } from '@/services/catalogue/listing';
import { readManufacturers } from '@/services/catalogue/manufacturers';
import { parapharmacyListing } from '@/services/catalogue/parapharmacy';
import { lookUpScan } from '@/services/catalogue/scan';
import { countLeftOut, searchListing, type SearchMode } from '@/services/catalogue/search';
import { aPack, catalogueOf } from '@/test/support/catalogues';

const SUPPLEMENT = aPack({
  aic: '999105012',
  name: 'ALFA',
  category: 'supplement',
  ingredients: ['BETA'],
  manufacturer: 'GAMMA',
});
const SHEET = {
  product: SUPPLEMENT.aic,
  kind: 'leaflet',
  date: null,
  source: null,
  text: 'Integratore',
} as const;

function searching(mode: SearchMode, text: string) {
  return (catalogue: Catalogue) => countListing(catalogue, searchListing({ mode, text }));
}

test.each<[string, (catalogue: Catalogue) => Promise<number>]>([
  ['a search by name', searching('name', 'alfa')],
  ['a search by ingredient', searching('ingredient', 'beta')],
  ['a search by code', searching('code', '9991')],
  ['a search of leaflets', searching('leaflet', 'integratore')],
  [
    'the count of what filters leave out',
    (catalogue) =>
      countLeftOut(catalogue, { mode: 'name', text: 'alfa', filters: { doping: false } }),
  ],
  ['Browse', (catalogue) => countListing(catalogue, parapharmacyListing('supplement'))],
  ['the manufacturers', async (catalogue) => (await readManufacturers(catalogue)).length],
  ['a link', async (catalogue) => (await findMedicines(catalogue, [SUPPLEMENT.aic])).length],
  ['a scan', async (catalogue) => (await lookUpScan(catalogue, SUPPLEMENT.aic)).medicines.length],
])('%s shows a supplement only once it is unlocked', async (_, count) => {
  const catalogue = await catalogueOf([aPack(), SUPPLEMENT, aPack({ category: 'veterinary' })], {
    documents: [SHEET],
  });

  expect([await count(catalogue), await count(withParapharmacy(catalogue))]).toEqual([0, 1]);
});
