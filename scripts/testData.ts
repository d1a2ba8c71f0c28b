import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { buildCatalogue } from './builder/buildCatalogue';
import { InputError, readArguments, runCommand } from './support/command';
import { PROJECT_ROOT } from './support/paths';
import { scratchFolder } from './support/scratchFolder';

const USAGE =
  'Usage: npm run test:data -- DIR, where DIR holds national/, earlier/ and barcodes.tsv';

runCommand(async () => {
  const { positionals } = readArguments(USAGE, { allowPositionals: true });
  if (positionals.length !== 1) throw new InputError(USAGE);
  const data = path.resolve(positionals[0]);
  const built = scratchFolder();

  async function build(name: string, dataset: string, previous?: string) {
    console.log(`Building ${name}…`);
    const out = path.join(built, `${name}.db`);
    await buildCatalogue({ from: path.join(data, dataset), out, previous });
    return out;
  }

  await build('national', 'national');
  await build('updated', 'national', await build('earlier', 'earlier'));

  const jest = [require.resolve('jest/bin/jest'), '--config', 'test/data/jest.config.js'];
  const { status } = spawnSync(process.execPath, jest, {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
    env: { ...process.env, ALBARELLO_DATA: data, ALBARELLO_CATALOGUES: built },
  });
  process.exitCode = status ?? 1;
});
