import { Platform } from 'react-native';
import { FileSyncStore } from '@/services/sync/fileSyncStore';
import type { SyncStore } from '@/services/sync/syncStore';
import { driveFolder } from './driveFolder';
import type { GoogleAccount } from './driveRequest';
import { iCloudFolder } from './iCloudFolder';
import { readInstallId } from './installId';

function loadGoogleAccount(): GoogleAccount {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Not linked on iOS, where importing it throws.
  return require('@react-native-google-signin/google-signin').GoogleSignin as GoogleAccount;
}

export function platformSyncStore(): SyncStore {
  const folder = Platform.OS === 'ios' ? iCloudFolder : driveFolder(loadGoogleAccount());
  return new FileSyncStore(folder, readInstallId);
}
