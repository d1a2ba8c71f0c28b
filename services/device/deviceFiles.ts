import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '@/services/files';

/** A place for one outgoing file. The last one is removed first, since it holds health data. */
export function outgoingFile(name: string): File {
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, name);
}

export const deviceFiles: Files = {
  async shareJson(name, text) {
    const file = outgoingFile(name);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  // Any type is offered, since mail and chat apps relabel JSON files.
  async pick() {
    const { result } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return result && { bytes: result.size, readText: () => result.text() };
  },
};
