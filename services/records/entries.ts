import { z } from 'zod';
import type { KeyValueStorage } from '@/services/storage';
import { chunked } from '@/utils/collections';
import { parseJson } from '@/utils/json';
import { FORMAT, isRecord, localSchema, type AnyRecord } from './schemas';

const KEY_PREFIX = 'albarello:record:';
/** Each batch is a trip to the native side, which lets screens draw in between. */
const BATCH_SIZE = 250;
/** iOS moves a value that shrinks to this length, and loses it if the app dies meanwhile. */
const IOS_INLINE_LENGTH = 1024;

const entrySchema = z.object({
  format: z.literal(FORMAT),
  record: z.custom<AnyRecord>(isRecord),
  local: localSchema.optional(),
});

export type LocalData = z.infer<typeof localSchema>;

export interface Entry {
  record: AnyRecord;
  local?: LocalData;
}

/** An entry that cannot be read is counted and left in place. */
export async function readEntries(storage: KeyValueStorage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries: Entry[] = [];
  for (const batch of chunked(keys, BATCH_SIZE)) {
    for (const [, text] of await storage.multiGet(batch)) {
      const { data } = entrySchema.safeParse(parseJson(text));
      if (data) entries.push(data);
    }
  }
  return { entries, corruptCount: keys.length - entries.length };
}

function serialise({ record, local }: Entry): [string, string] {
  const json = JSON.stringify({ format: FORMAT, record, local });
  return [
    KEY_PREFIX + record.id,
    record.type === 'note' ? json.padEnd(IOS_INLINE_LENGTH + 1) : json,
  ];
}

export async function writeEntries(storage: KeyValueStorage, entries: Entry[]): Promise<void> {
  for (const batch of chunked(entries, BATCH_SIZE)) await storage.multiSet(batch.map(serialise));
}

export async function eraseEntries(storage: KeyValueStorage, ids: string[]): Promise<void> {
  if (ids.length > 0) await storage.multiRemove(ids.map((id) => KEY_PREFIX + id));
}
