import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import dayjs from 'dayjs';
import { readJson } from '@/scripts/builder/input/jsonFiles';
import { datasetSchema } from '@/scripts/builder/supplier/schemas';
import { InputError } from '@/scripts/support/command';
import type { DatasetMeta } from '@/services/catalogue/catalogue';
import { uniqueBy } from '@/utils/collections';

const AIFA = { name: 'AIFA, Agenzia Italiana del Farmaco: open data', licence: 'CC BY 4.0' };
const TIMEOUT_MS = 10 * 60_000;

async function download(url: string): Promise<Buffer> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (!response.ok) throw new Error(`the server answered ${response.status}`);
    if (response.headers.get('content-type')?.includes('html')) {
      throw new Error('the server sent a web page, not a CSV file');
    }
    return Buffer.from(await response.arrayBuffer());
  } catch (error) {
    throw new InputError(`${url}: ${(error as Error).message}. Nothing was changed.`);
  }
}

function updatedMeta(file: string, today: Date): DatasetMeta {
  const earlierSources = existsSync(file) ? readJson(file, datasetSchema).sources : [];
  return {
    dataDate: dayjs(today).format('YYYY-MM-DD'),
    version: Number(dayjs(today).format('YYYYMMDD')),
    sample: false,
    sources: uniqueBy([AIFA, ...earlierSources], ({ name }) => name),
  };
}

/** Writes nothing until every file has arrived, so that a folder never mixes two dates. */
export async function downloadAifa(urls: string[], folder: string, today: Date): Promise<void> {
  const metaFile = path.join(folder, 'dataset.json');
  const meta = updatedMeta(metaFile, today);
  const contents = await Promise.all(urls.map(download));

  mkdirSync(path.join(folder, 'aifa'), { recursive: true });
  urls.forEach((url, index) =>
    writeFileSync(path.join(folder, 'aifa', path.posix.basename(url)), contents[index]),
  );
  writeFileSync(metaFile, `${JSON.stringify(meta, null, 2)}\n`);
}
