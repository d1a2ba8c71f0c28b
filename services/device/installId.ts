import { getAndroidId, getIosIdForVendorAsync } from 'expo-application';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Platform } from 'react-native';

const ID_LENGTH = 16;

/**
 * A stored id would be copied to a phone restored from a backup, so it comes from the system.
 * It is hashed because it ends up in sync files and backups.
 */
export async function readInstallId(): Promise<string> {
  const systemId = Platform.OS === 'android' ? getAndroidId() : await getIosIdForVendorAsync();
  if (!systemId) throw new Error('The phone has not been unlocked since it started.');
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, `albarello:${systemId}`);
  return digest.slice(0, ID_LENGTH);
}
