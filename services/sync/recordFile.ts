import { z } from 'zod';
import { MAX_FILE_MB } from '@/constants/limits';
import { FORMAT, isRecord, type AnyRecord } from '@/services/records/schemas';
import { parseJson } from '@/utils/json';

const APP = 'albarello';
const OUR_OPENING = /^\{\s*"app":\s*"albarello"/;

const fileSchema = z.object({
  app: z.literal(APP),
  format: z.int(),
  records: z.unknown().optional(),
});

export type FileProblem = 'notOurs' | 'damaged' | 'newerFormat' | 'tooLarge';

export class RecordFileError extends Error {
  constructor(readonly problem: FileProblem) {
    super(problem);
  }
}

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_MB * 1_000_000) throw new RecordFileError('tooLarge');
}

/** The format of sync files and of backups. A file that could not be read back is never written. */
export function writeRecordFile(records: AnyRecord[]): string {
  const text = JSON.stringify({ app: APP, format: FORMAT, records });
  checkFileSize(new TextEncoder().encode(text).length);
  return text;
}

export function readRecordFile(text: string): { records: AnyRecord[]; isWhole: boolean } {
  // Trimming also drops the byte order mark that an editor may have added.
  const json = text.trimStart();
  const { data } = fileSchema.safeParse(parseJson(json));
  if (!data) throw new RecordFileError(OUR_OPENING.test(json) ? 'damaged' : 'notOurs');
  if (data.format > FORMAT) throw new RecordFileError('newerFormat');
  if (!Array.isArray(data.records)) throw new RecordFileError('damaged');

  const records = data.records.filter(isRecord);
  return { records, isWhole: records.length === data.records.length };
}
