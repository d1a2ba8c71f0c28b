import { MAX_HISTORY } from '@/constants/limits';
import { compareText } from '@/utils/collections';
import type { AnyRecord } from './schemas';

export function isHistory({ type }: Pick<AnyRecord, 'type'>): boolean {
  return type === 'history' || type === 'historyCleared';
}

export function newestFirst(a: AnyRecord, b: AnyRecord): number {
  return b.updatedAt - a.updatedAt || compareText(a.id, b.id);
}

/** The ids of the entries that were cleared or are past the cap. They are erased, with no tombstone. */
export function surplusHistory(records: AnyRecord[]): Set<string> {
  const clearedAt = records.find(({ type }) => type === 'historyCleared')?.updatedAt ?? 0;
  const entries = records.filter(({ type }) => type === 'history').sort(newestFirst);
  const surplus = entries.filter(
    ({ updatedAt }, rank) => updatedAt <= clearedAt || rank >= MAX_HISTORY,
  );
  return new Set(surplus.map(({ id }) => id));
}
