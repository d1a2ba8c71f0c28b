import type { TFunction } from 'i18next';
import { MAX_FILE_MB } from '@/constants/limits';
import type { Files, PickedFile } from '@/services/files';
import type { Entry } from '@/services/records/entries';
import type { RecordStore } from '@/services/records/recordStore';
import type { AnyRecord } from '@/services/records/schemas';
import { toDay } from '@/utils/expiry';
import { keepingLostText } from './lostTexts';
import { mergeInto } from './merge';
import { checkFileSize, readRecordFile, RecordFileError, writeRecordFile } from './recordFile';

const REPORTED_TYPES = [
  'favourite',
  'label',
  'labelLink',
  'note',
  'smartFolder',
  'cabinet',
  'cabinetItem',
  'history',
] as const;

/** Purchases are not records, so they never travel in it. */
export async function exportBackup(store: RecordStore, files: Files): Promise<void> {
  await files.shareJson(
    `albarello-${toDay(store.environment.now())}.json`,
    writeRecordFile(store.all()),
  );
}

/** In a sync the device that loses keeps its own text, but a backup's phone may be gone. */
async function keepLosingNotes(store: RecordStore, records: AnyRecord[]): Promise<AnyRecord[]> {
  let changed: Entry[] = [];
  await store.write(() => {
    changed = records.flatMap((record) => {
      const winner = store.entry(record.id);
      const kept = winner && keepingLostText(winner, record);
      return kept && kept !== winner ? kept : [];
    });
    return changed;
  });
  return changed.map(({ record }) => record);
}

/** Merges a backup as a sync would, or changes nothing if any of it is unreadable. */
export async function importBackup(store: RecordStore, file: PickedFile) {
  checkFileSize(file.bytes);
  const { records, isWhole } = readRecordFile(await file.readText());
  if (!isWhole) throw new RecordFileError('damaged');

  const liveBefore = new Set(
    store
      .all()
      .filter(({ deleted }) => !deleted)
      .map(({ id }) => id),
  );
  const merged = await mergeInto(store, records);
  const rescued = await keepLosingNotes(store, records);
  return {
    rescued,
    added: merged.filter(({ deleted }) => !deleted),
    removed: merged.filter(({ id, deleted }) => deleted && liveBefore.has(id)),
  };
}

export function describeImport(
  { added, removed, rescued }: Awaited<ReturnType<typeof importBackup>>,
  t: TFunction,
): string {
  const counts = REPORTED_TYPES.flatMap((type) => {
    const count = added.filter((record) => record.type === type).length;
    return count > 0 ? t(`backup.count.${type}`, { count }) : [];
  });
  if (rescued.length > 0) counts.push(t('backup.count.lostText', { count: rescued.length }));
  const gains =
    counts.length > 0 ? t('backup.added', { counts: counts.join(', ') }) : t('backup.nothingNew');
  return removed.length > 0 ? `${gains} ${t('backup.removed', { count: removed.length })}` : gains;
}

export function describeBackupFailure(error: unknown, t: TFunction): string {
  return t(`backup.problem.${error instanceof RecordFileError ? error.problem : 'failed'}`, {
    max: MAX_FILE_MB,
  });
}
