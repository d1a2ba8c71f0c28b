import type { AnyRecord } from '@/services/records/schemas';
import { compareText } from '@/utils/collections';
import type { CloudFile, CloudFolder } from './cloudFolder';
import { winners } from './merge';
import { checkFileSize, readRecordFile, RecordFileError, writeRecordFile } from './recordFile';
import type { Pulled, SkipReason, SyncStore } from './syncStore';

const SYNC_FILE = /^sync-.+\.json$/;

/** By file id, the version that has been read. */
type Versions = Record<string, string>;

function reasonFor(error: unknown): SkipReason {
  return error instanceof RecordFileError ? error.problem : 'unavailable';
}

/** Each installation writes only its own file and reads them all, so no write overwrites another. */
export class FileSyncStore implements SyncStore {
  /** Spares downloading what was just uploaded. */
  private lastWritten?: { file: CloudFile; records: AnyRecord[] };

  constructor(
    private readonly folder: CloudFolder,
    private readonly readInstallId: () => Promise<string>,
  ) {}

  async status() {
    return { account: await this.folder.account() };
  }

  signIn(): Promise<void> {
    return this.folder.signIn();
  }

  async pull(since: string | null): Promise<Pulled> {
    const seen = JSON.parse(since ?? '{}') as Versions;
    const versions: Versions = {};
    const contents: AnyRecord[][] = [];
    const skipped: SkipReason[] = [];

    for (const file of await this.listFiles()) {
      const { records, problem } =
        seen[file.id] === file.version ? { records: [] } : await this.readFile(file);
      contents.push(records);
      if (problem) skipped.push(problem);
      else versions[file.id] = file.version;
    }

    const expectedIds = [
      ...Object.keys(seen),
      ...(this.lastWritten ? [this.lastWritten.file.id] : []),
    ];
    // Once a file is gone or spoilt, nothing seen earlier can be counted on.
    if (since !== null && expectedIds.some((id) => !(id in versions))) return this.pull(null);
    return {
      records: contents.flat(),
      cursor: JSON.stringify(versions),
      isEverything: since === null,
      skipped,
    };
  }

  async push(records: AnyRecord[]): Promise<void> {
    const name = `sync-${await this.readInstallId()}.json`;
    const existing = (await this.listFiles()).find((file) => file.name === name);
    const { records: earlier, problem } = existing
      ? await this.readFile(existing)
      : { records: [] };
    // A corrupt file of our own can only be replaced, but one that may yet be read must not be.
    if (problem === 'unavailable') throw new Error(`${name} could not be downloaded.`);
    if (problem === 'newerFormat' || problem === 'tooLarge') throw new RecordFileError(problem);

    const merged = winners([...records, ...earlier]);
    const file = await this.folder.write(name, writeRecordFile(merged), existing);
    this.lastWritten = { file, records: merged };
  }

  private async listFiles(): Promise<CloudFile[]> {
    const files = await this.folder.list();
    return files.filter(({ name }) => SYNC_FILE.test(name)).sort((a, b) => compareText(a.id, b.id));
  }

  private async readFile(file: CloudFile): Promise<{ records: AnyRecord[]; problem?: SkipReason }> {
    const { lastWritten } = this;
    if (lastWritten?.file.id === file.id && lastWritten.file.version === file.version)
      return lastWritten;
    try {
      checkFileSize(file.bytes);
      const { records, isWhole } = readRecordFile(await this.folder.read(file));
      return { records, problem: isWhole ? undefined : 'damaged' };
    } catch (error) {
      return { records: [], problem: reasonFor(error) };
    }
  }
}
