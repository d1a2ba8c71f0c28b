import { deflateRawSync } from 'node:zlib';
import type Sqlite from 'better-sqlite3';
import { inserter } from './inserter';

const DICTIONARY_BYTES = 32 * 1024;

/** The sentences that recur most across texts. The best go last, where deflate reaches them cheapest. */
export function dictionaryFor(texts: string[]): Buffer {
  const counts = new Map<string, number>();
  for (const text of texts) {
    for (const sentence of new Set(text.match(/[^.\n]{12,}[.\n]+/g))) {
      counts.set(sentence, (counts.get(sentence) ?? 0) + 1);
    }
  }
  const recurring = [...counts].filter(([, count]) => count > 1).sort(([, a], [, b]) => a - b);
  return Buffer.from(`\n${recurring.map(([sentence]) => sentence).join('')}`).subarray(
    -DICTIONARY_BYTES,
  );
}

/** Stores a dictionary, and returns the function that deflates against it. */
export function deflater(sqlite: Sqlite.Database, kind: string, dictionary: Buffer) {
  inserter(sqlite, 'dictionaries')({ kind, bytes: dictionary });
  return (content: string | Buffer) => deflateRawSync(content, { dictionary, level: 9 });
}
