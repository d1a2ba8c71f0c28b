import { Platform } from 'react-native';
import { FileSyncStore } from '@/services/sync/fileSyncStore';
import type { SyncStore } from '@/services/sync/syncStore';
import { driveFolder } from './driveFolder';
import type { GoogleAccount } from './driveRequest';
import { iCloudFolder } from './iCloudFolder';
import { readInstallId } from './installId';

function loadGoogleAccount(): GoogleAccount {
  const library: {
    GoogleSignin: GoogleAccount;
  } = require('@react-native-google-signin/google-signin');
  return library.GoogleSignin;
}

export function platformSyncStore(): SyncStore {
  const folder = Platform.OS === 'ios' ? iCloudFolder : driveFolder(loadGoogleAccount());
  return new FileSyncStore(folder, readInstallId);
}
