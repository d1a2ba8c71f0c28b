import type { AnyRecord } from '@/services/records/schemas';
import type { FileProblem } from './recordFile';

export type SkipReason = FileProblem | 'unavailable';

export interface Pulled {
  records: AnyRecord[];
  /** Opaque, and never a time: an edit can be uploaded long after it was made. */
  cursor: string;
  /** True when these are all of the cloud's records, so that it may have lost earlier ones. */
  isEverything: boolean;
  /** One for each file that could not be read in full. */
  skipped: SkipReason[];
}

/** The platform cloud. */
export interface SyncStore {
  /** The account is null when signed out. */
  status(): Promise<{ account: string | null }>;
  /** Shows the platform's consent prompt, where it has one. */
  signIn(): Promise<void>;
  pull(since: string | null): Promise<Pulled>;
  push(records: AnyRecord[]): Promise<void>;
}
