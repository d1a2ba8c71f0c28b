import { mkdirSync, renameSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { nodeDatabase, openCatalogueFile } from '@/scripts/support/nodeDatabase';
import { openCatalogue } from '@/services/catalogue/catalogue';
import { carryOverWithdrawn } from './carryOver';
import type { Dataset, Progress } from './dataset';
import { passSigner } from './passSigner';
import { readDataset } from './readDataset';
import { reportOn } from './report';
import { writeCatalogue, type WriteOptions } from './write/writeCatalogue';

interface BuildOptions {
  from: string;
  out: string;
  previous?: string;
  /** A folder with the owner's certificate for Apple Wallet. */
  passCertificate?: string;
}

/** Builds beside `out` and renames, so that a failure leaves the earlier catalogue untouched. */
async function replaceFile(out: string, dataset: Dataset, options: WriteOptions) {
  const draft = `${out}.${process.pid}.tmp`;
  mkdirSync(path.dirname(out), { recursive: true });
  const sqlite = new Sqlite(draft);
  try {
    writeCatalogue(sqlite, dataset, options);
    const report = await reportOn(await openCatalogue(nodeDatabase(sqlite)));
    sqlite.close();
    renameSync(draft, out);
    return report;
  } finally {
    sqlite.close();
    rmSync(draft, { force: true });
  }
}

/** Turns a dataset folder into a catalogue file, and returns the report. */
export async function buildCatalogue(
  { from, out, previous, passCertificate }: BuildOptions,
  progress?: Progress,
): Promise<string> {
  const signPass = passCertificate === undefined ? undefined : passSigner(passCertificate);
  const earlier = previous === undefined ? null : await openCatalogueFile(previous);
  const dataset = readDataset(from, progress);
  if (earlier) {
    await carryOverWithdrawn(earlier, dataset);
    await earlier.database.close();
  }

  const report = await replaceFile(out, dataset, { progress, signPass });
  const megabytes = (statSync(out).size / 1e6).toFixed(1);
  return [
    `Built ${out}: ${megabytes} MB, data updated to ${dataset.meta.dataDate}`,
    ...report,
    ...[...dataset.warnings].map((warning) => `Warning: ${warning}`),
  ].join('\n');
}
