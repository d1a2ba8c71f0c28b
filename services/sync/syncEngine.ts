import type { RecordStore } from '@/services/records/recordStore';
import { createListeners } from '@/utils/listeners';
import { createQueue } from '@/utils/queue';
import { RecordFileError } from './recordFile';
import { SyncCycle } from './syncCycle';
import { readSyncSettings, SYNC_OFF, writeSyncSettings, type SyncSettings } from './syncSettings';
import type { SkipReason, SyncStore } from './syncStore';

const AFTER_EDIT_MS = 3000;

export type SyncProblem = SkipReason | 'signedOut' | 'accountChanged' | 'failed';

export interface SyncState {
  settings: SyncSettings;
  isRunning: boolean;
  unsent: number;
  problem: SyncProblem | null;
}

/** Decides when a cycle may run, and reports how it went. Start it once the records are read. */
export class SyncEngine {
  state: SyncState = { settings: SYNC_OFF, isRunning: false, unsent: 0, problem: null };
  private readonly listeners = createListeners();
  private readonly inTurn = createQueue();
  private readonly cycle: SyncCycle;
  private nextRun: Promise<void> | null = null;

  readonly subscribe = this.listeners.subscribe;

  constructor(
    private readonly store: RecordStore,
    private readonly cloud: SyncStore,
  ) {
    this.cycle = new SyncCycle(store, cloud);
  }

  /** Syncs now, and shortly after each edit. Returns the function that stops it. */
  start(): () => void {
    void readSyncSettings(this.store.environment.storage)
      .catch(() => SYNC_OFF)
      .then((settings) => this.update({ settings }))
      .then(() => this.syncNow());

    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = this.store.subscribe(() => {
      if (!this.state.settings.isOn) return;
      this.update({ unsent: this.cycle.countUnsent() ?? 0 });
      clearTimeout(timer);
      timer = setTimeout(() => this.cycle.countUnsent() !== 0 && this.syncNow(), AFTER_EDIT_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }

  /** Also accepts whichever account is signed in now. */
  async turnOn(): Promise<void> {
    await this.saveSettings({ ...SYNC_OFF, isOn: true });
    await this.signIn();
  }

  async signIn(): Promise<void> {
    // A refusal leaves the cloud signed out, which the cycle reports.
    await this.cloud.signIn().catch(() => {});
    await this.syncNow();
  }

  turnOff(): Promise<void> {
    return this.saveSettings(SYNC_OFF);
  }

  /** One cycle runs at a time, and all the requests made meanwhile share the next. Never rejects. */
  syncNow(): Promise<void> {
    this.nextRun ??= this.inTurn(async () => {
      this.nextRun = null;
      if (!this.state.settings.isOn) return;
      this.update({ isRunning: true });
      const problem = await this.runCycle().catch((error) =>
        error instanceof RecordFileError ? error.problem : ('failed' as const),
      );
      this.update({ isRunning: false, problem, unsent: this.cycle.countUnsent() ?? 0 });
    });
    return this.nextRun;
  }

  private async runCycle(): Promise<SyncProblem | null> {
    const { account } = await this.cloud.status();
    if (account === null) return 'signedOut';
    if (this.state.settings.account === null)
      await this.saveSettings({ ...this.state.settings, account });
    if (this.state.settings.account !== account) return 'accountChanged';

    const skipped = await this.cycle.run(() => this.state.settings.isOn);
    await this.saveSettings({ ...this.state.settings, lastSyncAt: this.store.environment.now() });
    return skipped.at(0) ?? null;
  }

  // Memory first, so that turning sync off takes hold even while a cycle is saving its own result.
  private saveSettings(settings: SyncSettings): Promise<void> {
    this.update({ settings });
    return writeSyncSettings(this.store.environment.storage, settings);
  }

  private update(change: Partial<SyncState>): void {
    this.state = { ...this.state, ...change };
    this.listeners.notify();
  }
}
