import { cpSync, existsSync } from 'node:fs';
import path from 'node:path';
import { buildCatalogue } from '@/scripts/builder/buildCatalogue';
import { runCommand } from '@/scripts/support/command';
import { openCatalogueFile } from '@/scripts/support/nodeDatabase';
import { BUNDLED_CATALOGUE, SAMPLE_DATASET } from '@/scripts/support/paths';

async function hasRealCatalogue(): Promise<boolean> {
  if (!existsSync(BUNDLED_CATALOGUE)) return false;
  const { meta, database } = await openCatalogueFile(BUNDLED_CATALOGUE);
  await database.close();
  return !meta.sample;
}

function copyBrowserSqlite(): void {
  const folder = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
  for (const name of ['sqlite3.js', 'sqlite3.wasm']) {
    cpSync(path.join(folder, name), path.join(__dirname, 'public', name));
  }
}

runCommand(async () => {
  copyBrowserSqlite();
  if (await hasRealCatalogue()) {
    console.log('Using the real catalogue in assets/catalogue.db.');
    return;
  }
  await buildCatalogue({ from: SAMPLE_DATASET, out: BUNDLED_CATALOGUE });
  console.log('Built the sample catalogue.');
});
