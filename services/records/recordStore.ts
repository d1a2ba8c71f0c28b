import type { KeyValueStorage } from '@/services/storage';
import { createListeners } from '@/utils/listeners';
import { createQueue } from '@/utils/queue';
import { eraseEntries, readEntries, writeEntries, type Entry, type LocalData } from './entries';
import { isHistory, surplusHistory } from './historyCap';
import type { AnyRecord, RecordOf, RecordType } from './schemas';

export interface StoreEnvironment {
  storage: KeyValueStorage;
  now(): number;
  newId(): string;
  /** Differs between two phones even when one was restored from the other's backup. */
  readInstallId(): Promise<string>;
}

/** All the user's records, in memory and in storage. Memory changes only once storage has. */
export class RecordStore {
  corruptCount = 0;
  private entries: Map<string, Entry> | null = null;
  private readonly liveByType = new Map<string, AnyRecord[]>();
  private readonly listeners = createListeners();
  private readonly inTurn = createQueue();

  readonly subscribe = this.listeners.subscribe;

  constructor(readonly environment: StoreEnvironment) {}

  load(): Promise<void> {
    return this.inTurn(async () => {
      const { entries, corruptCount } = await readEntries(this.environment.storage);
      this.entries = new Map(entries.map((entry) => [entry.record.id, entry]));
      this.corruptCount = corruptCount;
      this.liveByType.clear();
      this.listeners.notify();
    });
  }

  /** Tombstones and unknown types included. */
  all(): AnyRecord[] {
    return Array.from(this.entries?.values() ?? [], ({ record }) => record);
  }

  /** The same array until a record of the type changes, so that other edits redraw nothing. */
  live<Type extends RecordType>(type: Type): readonly RecordOf<Type>[] {
    const records =
      this.liveByType.get(type) ??
      this.all().filter((record) => record.type === type && !record.deleted);
    this.liveByType.set(type, records);
    return records as RecordOf<Type>[];
  }

  entry(id: string): Entry | undefined {
    return this.entries?.get(id);
  }

  find<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined {
    const record = this.entry(id)?.record;
    return record?.type === type && !record.deleted ? (record as RecordOf<Type>) : undefined;
  }

  /** Writes what `change` returns. It runs after every earlier write, so it sees their results. */
  write(change: () => Entry[]): Promise<void> {
    return this.inTurn(async () => {
      const { entries } = this;
      if (!entries) throw new Error('The records were never read, so none may be overwritten.');

      const wanted = change();
      const surplus = this.surplusAfter(wanted);
      const written = wanted.filter(({ record }) => !surplus.has(record.id));
      const erased = [...surplus].filter((id) => entries.has(id));
      if (written.length === 0 && erased.length === 0) return;
      await writeEntries(this.environment.storage, written);
      await eraseEntries(this.environment.storage, erased);

      for (const entry of written) {
        if (entry.record !== entries.get(entry.record.id)?.record)
          this.liveByType.delete(entry.record.type);
        entries.set(entry.record.id, entry);
      }
      for (const id of erased) entries.delete(id);
      if (erased.length > 0) this.liveByType.delete('history');
      this.listeners.notify();
    });
  }

  /** Changes what stays on this device, without making the records any newer. */
  writeLocal(changes: Map<string, LocalData>): Promise<void> {
    return this.write(() =>
      [...changes].flatMap(([id, local]) => {
        const entry = this.entry(id);
        return entry ? { record: entry.record, local: { ...entry.local, ...local } } : [];
      }),
    );
  }

  private surplusAfter(changed: Entry[]): Set<string> {
    const changedHistory = changed.map(({ record }) => record).filter(isHistory);
    if (changedHistory.length === 0) return new Set();
    const history = [...this.live('history'), ...this.live('historyCleared'), ...changedHistory];
    return surplusHistory([...new Map(history.map((record) => [record.id, record])).values()]);
  }
}
