import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import catalogueAsset from '@/assets/catalogue.db';
import { openBundledDatabase } from './catalogueDatabase';

/** The services that need no account and run in Expo Go, so both entry points use them. */
export const phoneServices = {
  openDatabase: () => openBundledDatabase(catalogueAsset),
  languageTags: getLocales().map(({ languageTag }) => languageTag),
  openUrl: openURL,
};
