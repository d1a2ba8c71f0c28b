import { readFileSync, statSync, truncateSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { buildCatalogue } from '@/scripts/builder/buildCatalogue';
import { openCatalogueFile } from '@/scripts/support/nodeDatabase';
import { SAMPLE_DATASET } from '@/scripts/support/paths';
import { sheetOf } from '@/test/support/catalogues';
import {
  CODE,
  csv,
  datasetFolder,
  emptyFolder,
  REGISTER,
  registerRow,
} from '@/test/support/datasetFolder';

function registerOf(aic: string) {
  return datasetFolder({ [REGISTER]: csv(registerRow({ CODICE_AIC: aic })) });
}

async function built(from = registerOf(CODE), previous?: string) {
  const out = path.join(emptyFolder(), 'catalogue.db');
  await buildCatalogue({ from, out, previous });
  return out;
}

test('bad input leaves the earlier catalogue untouched', async () => {
  const out = await built();
  const before = readFileSync(out);

  await expect(buildCatalogue({ from: registerOf('bad'), out })).rejects.toThrow();

  expect(readFileSync(out).equals(before)).toBe(true);
});

test('the report counts the packs that have each field', async () => {
  const report = await buildCatalogue({ from: registerOf(CODE), out: await built() });

  expect(report).toMatch(/form +1 +100.0%\n.*\n +price +0 +0.0%/);
});

test('a pack that is in no file now is carried over as withdrawn', async () => {
  const catalogue = await openCatalogueFile(await built(registerOf('012345688'), await built()));

  expect(await sheetOf(catalogue, CODE)).toMatchObject({
    marketed: false,
    ingredients: ['WARFARIN SODICO'],
  });
});

test('sample packs are never carried into a real catalogue', async () => {
  await expect(built(registerOf(CODE), await built(SAMPLE_DATASET))).rejects.toThrow(
    'cannot be mixed',
  );
});

test.each([1, 4096, 20_000])(
  'a catalogue that lacks its last %i bytes does not open',
  async (bytes) => {
    const file = await built();
    truncateSync(file, statSync(file).size - bytes);

    await expect(openCatalogueFile(file)).rejects.toThrow('not a whole, current catalogue');
  },
);

test('a catalogue of another schema version does not open', async () => {
  const file = await built();
  new Sqlite(file).exec('PRAGMA user_version = 99').close();

  await expect(openCatalogueFile(file)).rejects.toThrow('schema version is 99');
});
