import type Sqlite from 'better-sqlite3';
import type { Dataset } from '@/scripts/builder/dataset';
import { resolveSubstance } from '@/scripts/builder/substances/resolveSubstance';
import { inserter, onceEach } from './inserter';

export function writeInteractions(sqlite: Sqlite.Database, { interactions }: Dataset): void {
  const ruleId = onceEach(inserter(sqlite, 'interactionRules'));
  // Two spellings of one substance resolve to the same pair.
  const insertPair = sqlite.prepare('INSERT OR IGNORE INTO interactions VALUES (?, ?, ?)');

  for (const { ingredientA, ingredientB, ...rule } of interactions) {
    const a = resolveSubstance(ingredientA).listedAs;
    const b = resolveSubstance(ingredientB).listedAs;
    insertPair.run(a, b, ruleId(rule));
    insertPair.run(b, a, ruleId(rule));
  }
}
