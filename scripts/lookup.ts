import { lookUp, LOOKUP_MODES } from './lookup/lookUp';
import { InputError, readArguments, runCommand } from './support/command';
import { openCatalogueFile } from './support/nodeDatabase';
import { BUNDLED_CATALOGUE } from './support/paths';

const USAGE = `Usage: npm run -s lookup -- [--catalogue FILE] ${LOOKUP_MODES.join('|')} TEXT`;

runCommand(async () => {
  const { values, positionals } = readArguments(USAGE, {
    options: { catalogue: { type: 'string', default: BUNDLED_CATALOGUE } },
    allowPositionals: true,
  });
  const [modeName, ...words] = positionals;
  const mode = LOOKUP_MODES.find((candidate) => candidate === modeName?.toLowerCase());
  if (!mode || words.length === 0) throw new InputError(USAGE);

  const catalogue = await openCatalogueFile(values.catalogue);
  console.log(JSON.stringify(await lookUp(catalogue, mode, words), null, 2));
});
