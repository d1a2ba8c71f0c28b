import type { Catalogue } from '@/services/catalogue/catalogue';
import { countListings } from '@/services/catalogue/listing';
import { searchListing, type Query } from '@/services/catalogue/search';
import { remove, save } from '@/services/records/edits';
import type { RecordStore } from '@/services/records/recordStore';
import type { RecordOf } from '@/services/records/schemas';
import { checkedName } from './names';

export type SmartFolder = RecordOf<'smartFolder'>;

export async function createSmartFolder(
  store: RecordStore,
  typedName: string,
  query: Query,
): Promise<void> {
  await save(store, [
    { id: store.environment.newId(), type: 'smartFolder', name: checkedName(typedName), query },
  ]);
}

export async function renameSmartFolder(
  store: RecordStore,
  folder: SmartFolder,
  typedName: string,
): Promise<void> {
  await save(store, [{ ...folder, name: checkedName(typedName) }]);
}

export async function deleteSmartFolder(store: RecordStore, folder: SmartFolder): Promise<void> {
  await remove(store, [folder]);
}

/** By folder id, on today's catalogue. */
export async function countSmartFolders(
  catalogue: Catalogue,
  folders: readonly SmartFolder[],
): Promise<Map<string, number>> {
  const totals = await countListings(
    catalogue,
    folders.map(({ query }) => searchListing(query)),
  );
  return new Map(folders.map(({ id }, index) => [id, totals[index]]));
}
