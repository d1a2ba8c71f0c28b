import { inflateRawSync } from 'node:zlib';
import type Sqlite from 'better-sqlite3';
import type { Deflated } from '@/services/catalogue/documents';
import { indexTokens } from '@/utils/searchTokens';
import { inserter } from './inserter';

// A run is a stretch of consecutive packs that share a leaflet. It is named by its last pack's id.

/** Takes each pack's leaflet, in display order, and gives each pack's run. */
export function leafletRunsOf(leafletIds: (number | undefined)[]): (number | undefined)[] {
  const runs: (number | undefined)[] = leafletIds.map(() => undefined);
  for (let index = leafletIds.length - 1; index >= 0; index -= 1) {
    if (leafletIds[index] === undefined) continue;
    runs[index] = leafletIds[index] === leafletIds[index + 1] ? runs[index + 1] : index + 1;
  }
  return runs;
}

/** Indexing by run, not by leaflet, puts the matches in display order with no sorting. */
export function writeLeafletIndex(sqlite: Sqlite.Database): void {
  const insertWords = inserter(sqlite, 'leafletWords', ['rowid']);
  const insertRun = inserter(sqlite, 'leafletRuns');
  const insertWord = inserter(sqlite, 'leafletVocabulary');
  const runs = sqlite
    .prepare<[], { id: number; leafletId: number }>(
      `SELECT leafletRun AS id, leafletId, count(*) AS packCount
       FROM medicines WHERE leafletRun IS NOT NULL GROUP BY leafletRun`,
    )
    .all();
  const readLeaflet = sqlite.prepare<[number], Deflated>(`SELECT body, bytes AS dictionary
     FROM documentParts JOIN dictionaries USING (kind) WHERE documentId = ?`);

  const vocabulary = new Set<string>();
  for (const run of runs) {
    const parts = readLeaflet
      .all(run.leafletId)
      .map(({ body, dictionary }) => inflateRawSync(body, { dictionary }));
    const tokens = indexTokens(parts.join('\n'));
    insertRun(run);
    insertWords({ rowid: BigInt(run.id), text: tokens.join(' ') });
    for (const token of tokens) vocabulary.add(token);
  }
  for (const word of vocabulary) insertWord({ word });
}
