import { measureInteractions } from '@/scripts/builder/report';
import { lookUpEquivalents, lookUpSearch } from '@/scripts/lookup/lookUp';
import { readAtcLevel, readAtcRoots, totalPacks } from '@/services/catalogue/atcTree';
import { substitutionWarning, surchargeCents } from '@/services/catalogue/equivalents';
import { readInteractions } from '@/services/catalogue/interactions';
import { countListing } from '@/services/catalogue/listing';
import { readRegulatorNotes } from '@/services/catalogue/regulatorNotes';
import { sheetOf } from '@/test/support/catalogues';
import { realCatalogue } from './realCatalogue';

async function sheet(aic: string) {
  return sheetOf(await realCatalogue(), aic);
}

test.each(['cefalea', 'CEFALÈA'])('"%s" is in the leaflets of 212 packs', async (text) => {
  expect((await lookUpSearch(await realCatalogue(), { mode: 'leaflet', text })).total).toBe(212);
});

test("ISOPTIN has three equivalents at 4.50, DOC's capsules among them", async () => {
  const { medicines } = await lookUpEquivalents(await realCatalogue(), '020609044');

  expect(medicines).toMatchObject([
    { priceCents: 450, aic: '034255036' },
    { priceCents: 450 },
    { priceCents: 450 },
  ]);
});

test('LANSOX costs the patient 4.22 above the reference price', async () => {
  const lansox = await sheet('028600017');

  expect([lansox.priceCents, lansox.referencePriceCents, surchargeCents(lansox)]).toEqual([
    949, 527, 422,
  ]);
});

test('CORAL carries its "non sostituibile" remark', async () => {
  expect(substitutionWarning(await sheet('024599045'))).toMatch(/^non sostituibile con/);
});

test('COUMADIN lists acido acetilsalicilico once, as major', async () => {
  const { substances } = await sheet('016366027');

  const { interactions } = await readInteractions(await realCatalogue(), substances);

  expect(interactions.filter(({ other }) => other.includes('acetilsalicil'))).toMatchObject([
    { other: 'acido acetilsalicilico', severity: 'major' },
  ]);
});

test('TORVAST links note 13', async () => {
  expect((await sheet('033007028')).notes).toEqual([{ number: '13', isByIngredient: true }]);
});

test('there are 30 notes', async () => {
  expect(await readRegulatorNotes(await realCatalogue())).toHaveLength(30);
});

test('the roots of the ATC tree hold every pack', async () => {
  expect(totalPacks(await readAtcRoots(await realCatalogue()))).toBe(171_356);
});

test("every ATC node's count is its own packs plus its children's counts", async () => {
  const catalogue = await realCatalogue();
  const nodes = await readAtcRoots(catalogue);

  for (const { code, packCount } of nodes) {
    const level = await readAtcLevel(catalogue, code);
    if (!level) throw new Error(`${code} does not open`);
    const sum = (await countListing(catalogue, level.ownPacks)) + totalPacks(level.children);
    expect({ code, packCount: sum }).toEqual({ code, packCount });
    nodes.push(...level.children);
  }
});

test('fewer than 1% of the interaction substances match no ingredient', async () => {
  const { total, unmatched } = await measureInteractions(await realCatalogue());

  expect(unmatched.length / total).toBeLessThan(0.01);
});
