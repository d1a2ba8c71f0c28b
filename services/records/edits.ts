import type { Entry } from './entries';
import { isHistory } from './historyCap';
import type { RecordStore } from './recordStore';
import { isRecord, type AnyRecord, type ContentOf, type RecordType } from './schemas';

type Identity = Pick<AnyRecord, 'id' | 'type' | 'editedBy'>;

/** A record without its stamps. */
export type Draft = {
  [Type in RecordType]: Identity & { type: Type } & ContentOf<Type>;
}[RecordType];

export type Undo = () => Promise<void>;

/** Never earlier than what it replaces, however wrong the clock. All history is one sequence. */
function nextStamp(store: RecordStore, { id, type }: Identity): number {
  const earlier = isHistory({ type })
    ? [...store.live('history'), ...store.live('historyCleared')]
    : [store.entry(id)?.record];
  return Math.max(
    store.environment.now(),
    ...earlier.map((record) => (record?.updatedAt ?? 0) + 1),
  );
}

export function edited(store: RecordStore, draft: Draft): Entry {
  const previous = store.entry(draft.id);
  const updatedAt = nextStamp(store, draft);
  // Spreading the previous record keeps the fields that only a later version knows.
  const record = { createdAt: updatedAt, ...previous?.record, ...draft, updatedAt, deleted: false };
  if (!isRecord(record)) throw new Error(`This ${draft.type} could not be read back.`);
  return { record, local: previous?.local };
}

export function tombstoned(store: RecordStore, identity: Identity): Entry {
  const { id, type, editedBy } = identity;
  const previous = store.entry(id);
  const updatedAt = nextStamp(store, identity);
  const createdAt = previous?.record.createdAt ?? updatedAt;
  return {
    record: { id, type, createdAt, updatedAt, deleted: true, editedBy },
    local: previous?.local,
  };
}

export function save(store: RecordStore, drafts: readonly Draft[]): Promise<void> {
  return store.write(() => drafts.map((draft) => edited(store, draft)));
}

export async function remove(store: RecordStore, records: readonly Draft[]): Promise<Undo> {
  await store.write(() => records.map((record) => tombstoned(store, record)));
  return () => save(store, records);
}
