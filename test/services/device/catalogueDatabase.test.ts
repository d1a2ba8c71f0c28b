import { Asset } from 'expo-asset';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { openBundledDatabase } from '@/services/device/catalogueDatabase';
import { disk } from '@/test/support/doubles/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('@/test/support/doubles/expoFileSystem'));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({ execAsync: jest.fn() })),
}));

async function openAsset(hash: string, { isCutOff = false } = {}) {
  const localUri = `file:///assets/${hash}.db`;
  const downloadAsync = jest.fn(async () => {
    disk.set(localUri, isCutOff ? 'half' : 'whole');
    if (isCutOff) throw new Error('Disk full');
    return { localUri };
  });
  jest.mocked(Asset.fromModule).mockReturnValue({ hash, downloadAsync } as unknown as Asset);
  await openBundledDatabase(1);
  const [name, options, folder] = jest.mocked(openDatabaseAsync).mock.lastCall ?? [];
  return { downloadAsync, options, uri: `${folder}/${name}` };
}

test('the option that crashes FTS5 at close is off', async () => {
  expect((await openAsset('v1')).options).toEqual({ finalizeUnusedStatementsBeforeClosing: false });
});

test('a copy that was cut off is never opened', async () => {
  await expect(openAsset('v1', { isCutOff: true })).rejects.toThrow('Disk full');

  expect(disk.get((await openAsset('v1')).uri)).toBe('whole');
});

if (Platform.OS === 'ios') {
  test('the asset is opened in place', async () => {
    expect((await openAsset('v1')).uri).toBe('file:///assets/v1.db');
  });
} else {
  test('a second start extracts nothing', async () => {
    await openAsset('v1');

    expect((await openAsset('v1')).downloadAsync).not.toHaveBeenCalled();
  });

  test('an update replaces the older copy', async () => {
    await openAsset('v1');

    await openAsset('v2');

    expect([...disk.keys()].filter((uri) => uri.endsWith('.db'))).toEqual([
      'file:///cache/catalogue/v2.db',
    ]);
  });
}
