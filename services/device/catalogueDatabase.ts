import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { Database } from '@/services/catalogue/database';

async function localFileOf(asset: Asset): Promise<File> {
  const { localUri } = await asset.downloadAsync();
  if (localUri === null) throw new Error('The catalogue is missing from the app.');
  return new File(localUri);
}

/**
 * Android must extract the asset, and would hash all of it again at every start. So it is
 * extracted once, then renamed: a file with the final name is always whole and current.
 * The cache folder is left out of device backups.
 */
async function extractedCopyOf(asset: Asset): Promise<File> {
  const folder = new Directory(Paths.cache, 'catalogue');
  const copy = new File(folder, `${asset.hash}.db`);
  if (copy.exists) return copy;

  if (folder.exists) folder.delete();
  folder.create();
  const extracted = await localFileOf(asset);
  await extracted.move(copy);
  return copy;
}

export async function openBundledDatabase(assetModule: number): Promise<Database> {
  const asset = Asset.fromModule(assetModule);
  const file = await (Platform.OS === 'android' ? extractedCopyOf(asset) : localFileOf(asset));
  const sqlite = await openDatabaseAsync(
    file.name,
    // Otherwise closing after an FTS5 query crashes: expo/expo#38168.
    { finalizeUnusedStatementsBeforeClosing: false },
    file.parentDirectory.uri,
  );
  await sqlite.execAsync('PRAGMA query_only = ON');

  return {
    all: (sql, params = []) => sqlite.getAllAsync(sql, params),
    close: () => sqlite.closeAsync(),
  };
}
