import { CloudStorage } from 'react-native-cloud-storage';
import type { CloudFile, CloudFolder } from '@/services/sync/cloudFolder';
import { unique } from '@/utils/collections';

// How iOS lists a file that it has not downloaded.
const PLACEHOLDER = /^\.(.+)\.icloud$/;

async function describe(name: string): Promise<CloudFile> {
  const { mtimeMs, size } = await CloudStorage.stat(`/${name}`);
  return { id: name, name, version: `${mtimeMs}:${size}`, bytes: size };
}

/** The library's default scope is the app's private container, which the Files app does not show. */
export const iCloudFolder: CloudFolder = {
  // The library does not tell which Apple account it is.
  account: async () => ((await CloudStorage.isCloudAvailable()) ? 'iCloud' : null),

  // Signing in to iCloud happens in Settings, with no prompt of ours.
  signIn: async () => {},

  async list() {
    const entries = await CloudStorage.readdir('/');
    const names = unique(entries.map((entry) => entry.replace(PLACEHOLDER, '$1')));
    // This only starts each download: a later cycle reads what it brings.
    await Promise.allSettled(names.map((name) => CloudStorage.triggerSync(`/${name}`)));
    return Promise.all(
      names.map((name) =>
        entries.includes(name)
          ? describe(name)
          : { id: name, name, version: 'not downloaded', bytes: 0 },
      ),
    );
  },

  read: ({ name }) => CloudStorage.readFile(`/${name}`),

  async write(name, text) {
    await CloudStorage.writeFile(`/${name}`, text);
    return describe(name);
  },
};
