import type Sqlite from 'better-sqlite3';
import { isParapharmacy } from '@/constants/vocabulary';
import type { Dataset } from '@/scripts/builder/dataset';
import { atcLineage, UNCLASSIFIED } from '@/utils/atcCode';
import { inserter } from './inserter';

/** Parents follow from the codes, since the published list lacks some. Empty nodes are left out. */
export function writeAtcTree(sqlite: Sqlite.Database, { packs, atcLabels }: Dataset): void {
  const counts = new Map<string, number>();
  for (const { atcCode, category } of packs.values()) {
    if (isParapharmacy(category)) continue;
    for (const code of atcLineage(atcCode ?? UNCLASSIFIED)) {
      counts.set(code, (counts.get(code) ?? 0) + 1);
    }
  }

  const insert = inserter(sqlite, 'atcNodes');
  for (const [code, packCount] of counts) {
    // The veterinary list names no parents, but they mirror the human classes.
    const label = atcLabels.get(code) ?? atcLabels.get(code.replace(/^Q/, ''));
    insert({ code, label, parent: atcLineage(code).at(-2), packCount });
  }
}
