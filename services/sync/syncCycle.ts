import type { RecordStore } from '@/services/records/recordStore';
import type { AnyRecord } from '@/services/records/schemas';
import { beats, mergeInto } from './merge';
import type { SkipReason, SyncStore } from './syncStore';

/**
 * There is no stored queue: what waits to be sent is whatever the cloud has not been seen to hold.
 * So unsent changes survive a restart, and a wiped cloud is filled again.
 */
export class SyncCycle {
  private cursor: string | null = null;
  /** An edit makes a new record object, which is therefore not in here. */
  private inCloud = new WeakSet<AnyRecord>();

  constructor(
    private readonly store: RecordStore,
    private readonly cloud: SyncStore,
  ) {}

  /** Null until the cloud has been read. */
  countUnsent(): number | null {
    return this.cursor === null
      ? null
      : this.store.all().filter((record) => !this.inCloud.has(record)).length;
  }

  /** `mayUpload` is asked after the pull, during which the user can turn sync off. */
  async run(mayUpload = () => true): Promise<SkipReason[]> {
    const { cursor, isEverything, skipped, ...pulled } = await this.cloud.pull(this.cursor);
    const records = pulled.records.map((remote) => this.localTwinOf(remote) ?? remote);
    await mergeInto(this.store, records);
    this.cursor = cursor;

    if (isEverything) this.inCloud = new WeakSet();
    for (const remote of records) {
      const local = this.store.entry(remote.id)?.record;
      if (local && !this.inCloud.has(local) && !beats(local, remote)) this.inCloud.add(local);
    }

    if (this.countUnsent() !== 0 && mayUpload()) {
      const everything = this.store.all();
      await this.cloud.push(everything);
      for (const record of everything) this.inCloud.add(record);
    }
    return skipped;
  }

  /** Most of what is pulled is already here. Using the local object makes later comparisons free. */
  private localTwinOf(remote: AnyRecord): AnyRecord | undefined {
    const local = this.store.entry(remote.id)?.record;
    const isTwin =
      local?.updatedAt === remote.updatedAt && JSON.stringify(local) === JSON.stringify(remote);
    return isTwin ? local : undefined;
  }
}
