import type { KeyValueStorage } from '@/services/storage';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  failsToRead = false;
  failsToWrite = false;

  async getAllKeys() {
    if (this.failsToRead) throw new Error('Read failed');
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    if (this.failsToRead) throw new Error('Read failed');
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async multiSet(entries: [string, string][]) {
    if (this.failsToWrite) throw new Error('Disk full');
    for (const [key, value] of entries) this.values.set(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) this.values.delete(key);
  }
}
