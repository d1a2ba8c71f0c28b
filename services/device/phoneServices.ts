import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { impactAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import catalogueAsset from '@/assets/catalogue.db';
import { createI18n } from '@/services/i18n';
import { cameraPermission, DeviceCameraView } from './camera';
import { openBundledDatabase } from './catalogueDatabase';
import { deviceFiles } from './deviceFiles';
import { devicePrinter } from './devicePrinter';
import { readInstallId } from './installId';
import { localReminders } from './localReminders';
import { onReconnect } from './reconnection';

const readLanguageTags = () => getLocales().map(({ languageTag }) => languageTag);

/** The services that need no account and run in Expo Go, so both entry points use them. */
export const phoneServices = {
  openDatabase: () => openBundledDatabase(catalogueAsset),
  readLanguageTags,
  appVersion: Constants.expoConfig?.version,
  storage: AsyncStorage,
  now: () => Date.now(),
  newId: randomUUID,
  readInstallId,
  openUrl: openURL,
  openSettings,
  hapticTick: () => void impactAsync(),
  CameraView: DeviceCameraView,
  cameraPermission,
  onReconnect,
  files: deviceFiles,
  printer: devicePrinter,
  copyText: setStringAsync,
  reminders: localReminders(createI18n(readLanguageTags()).t('reminders.title')),
};
