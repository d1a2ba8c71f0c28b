import type { Entry } from '@/services/records/entries';
import { surplusHistory } from '@/services/records/historyCap';
import type { RecordStore } from '@/services/records/recordStore';
import type { AnyRecord } from '@/services/records/schemas';
import { keepingLostText } from './lostTexts';

/** Last writer wins. Ties go the same way on every device: a deletion first, then by content. */
export function beats(a: AnyRecord, b: AnyRecord | undefined): boolean {
  if (b === undefined) return true;
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt;
  if (a.deleted !== b.deleted) return a.deleted;
  return a !== b && JSON.stringify(a) > JSON.stringify(b);
}

/** The winning version of each record, with history held to its cap. */
export function winners(records: AnyRecord[]): AnyRecord[] {
  const best = new Map<string, AnyRecord>();
  for (const record of records) {
    if (beats(record, best.get(record.id))) best.set(record.id, record);
  }
  for (const id of surplusHistory([...best.values()])) best.delete(id);
  return [...best.values()];
}

/** Stores the records that beat the local ones, as they are, and returns them. Limits never apply. */
export async function mergeInto(store: RecordStore, incoming: AnyRecord[]): Promise<AnyRecord[]> {
  let entries: Entry[] = [];
  await store.write(() => {
    entries = winners(incoming).flatMap((record) => {
      const ours = store.entry(record.id);
      return beats(record, ours?.record)
        ? keepingLostText({ record, local: ours?.local }, ours?.record)
        : [];
    });
    return entries;
  });
  // History past the cap was not kept.
  return entries.map(({ record }) => record).filter(({ id }) => store.entry(id));
}
