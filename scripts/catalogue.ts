import { buildCatalogue } from './builder/buildCatalogue';
import { InputError, readArguments, runCommand } from './support/command';
import { BUNDLED_CATALOGUE } from './support/paths';

const USAGE = 'Usage: npm run catalogue -- --from DIR [--out FILE] [--previous FILE]';

runCommand(async () => {
  const { values } = readArguments(USAGE, {
    options: {
      from: { type: 'string' },
      out: { type: 'string', default: BUNDLED_CATALOGUE },
      previous: { type: 'string' },
    },
  });
  const { from, out, previous } = values;
  if (!from) throw new InputError(USAGE);

  const report = await buildCatalogue({ from, out, previous }, (step) => console.error(`${step}…`));
  console.log(`\n${report}`);
});
