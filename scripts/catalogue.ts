import { buildCatalogue } from './builder/buildCatalogue';
import { InputError, readArguments, runCommand } from './support/command';
import { BUNDLED_CATALOGUE } from './support/paths';

const USAGE =
  'Usage: npm run catalogue -- --from DIR [--out FILE] [--previous FILE] [--pass-certificate DIR]';

runCommand(async () => {
  const { values } = readArguments(USAGE, {
    options: {
      from: { type: 'string' },
      out: { type: 'string', default: BUNDLED_CATALOGUE },
      previous: { type: 'string' },
      'pass-certificate': { type: 'string' },
    },
  });
  const { from, out, previous, 'pass-certificate': passCertificate } = values;
  if (!from) throw new InputError(USAGE);

  const report = await buildCatalogue({ from, out, previous, passCertificate }, (step) =>
    console.error(`${step}…`),
  );
  console.log(`\n${report}`);
});
