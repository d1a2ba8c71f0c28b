import { readFileSync } from 'node:fs';
import path from 'node:path';
import app from '@/app.json';
import { googleIssuerIn } from '@/services/googlePass';
import { toDay } from '@/utils/expiry';
import { measureCoverage, measureInteractions } from './builder/report';
import { catalogueBlockers, describeGaps, libraryBlockers } from './release/findings';
import { readArguments, runCommand } from './support/command';
import { openCatalogueFile } from './support/nodeDatabase';
import { BUNDLED_CATALOGUE, PROJECT_ROOT } from './support/paths';

const USAGE = 'Usage: npm run release:check -- [--catalogue FILE]';

function installedVersion(name: string): string {
  const manifest = readFileSync(
    path.join(PROJECT_ROOT, 'node_modules', name, 'package.json'),
    'utf8',
  );
  return (JSON.parse(manifest) as { version: string }).version;
}

async function inspectCatalogue(file: string) {
  const catalogue = await openCatalogueFile(file);
  const coverage = await measureCoverage(catalogue);
  const passes = coverage['Apple Wallet pass'];
  return {
    blockers: catalogueBlockers(catalogue.meta, toDay(Date.now())),
    remarks: [
      ...describeGaps(coverage, (await measureInteractions(catalogue)).total),
      `Apple Wallet: ${passes > 0 ? `${passes} signed passes` : 'not configured'}.`,
    ],
  };
}

runCommand(async () => {
  const { values } = readArguments(USAGE, {
    options: { catalogue: { type: 'string', default: BUNDLED_CATALOGUE } },
  });
  const catalogue = await inspectCatalogue(values.catalogue).catch((error: Error) => ({
    blockers: [error.message],
    remarks: [],
  }));
  const blockers = [
    ...catalogue.blockers,
    ...libraryBlockers(installedVersion('react-native-cloud-storage')),
  ];
  const remarks = [
    ...catalogue.remarks,
    `Google Wallet: ${googleIssuerIn(app.expo.extra) ? 'configured' : 'not configured'}.`,
  ];

  console.log(
    blockers.length > 0
      ? ['Blocks a store build:', ...blockers].join('\n  ')
      : 'Nothing blocks a store build.',
  );
  console.log(['Also:', ...remarks].join('\n  '));
  if (blockers.length > 0) process.exitCode = 1;
});
