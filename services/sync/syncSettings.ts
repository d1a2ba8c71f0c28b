import { z } from 'zod';
import type { KeyValueStorage } from '@/services/storage';
import { parseJson } from '@/utils/json';

const KEY = 'albarello:sync';

const settingsSchema = z.object({
  isOn: z.boolean(),
  /** The account that the user agreed to sync with. */
  account: z.string().nullable(),
  lastSyncAt: z.number().nullable(),
});
export type SyncSettings = z.infer<typeof settingsSchema>;

/** These are health data, so nothing is sent until the user says so. */
export const SYNC_OFF: SyncSettings = { isOn: false, account: null, lastSyncAt: null };

export async function readSyncSettings(storage: KeyValueStorage): Promise<SyncSettings> {
  const [[, text]] = await storage.multiGet([KEY]);
  return settingsSchema.safeParse(parseJson(text)).data ?? SYNC_OFF;
}

export function writeSyncSettings(storage: KeyValueStorage, settings: SyncSettings): Promise<void> {
  return storage.multiSet([[KEY, JSON.stringify(settings)]]);
}
