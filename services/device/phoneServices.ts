import { impactAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import catalogueAsset from '@/assets/catalogue.db';
import { cameraPermission, DeviceCameraView } from './camera';
import { openBundledDatabase } from './catalogueDatabase';

/** The services that need no account and run in Expo Go, so both entry points use them. */
export const phoneServices = {
  openDatabase: () => openBundledDatabase(catalogueAsset),
  languageTags: getLocales().map(({ languageTag }) => languageTag),
  now: () => Date.now(),
  openUrl: openURL,
  openSettings,
  hapticTick: () => void impactAsync(),
  CameraView: DeviceCameraView,
  cameraPermission,
};
