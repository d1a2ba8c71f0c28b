import '@expo/metro-runtime';
import catalogueAsset from '@/assets/catalogue.db';
import { AppRoot } from '@/components/shell/AppRoot';
import type { Services } from '@/context/ServicesContext';
import { openBundledDatabase } from '@/services/device/catalogueDatabase';
import { readLanguageTags } from '@/services/device/languageTags';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { openBrowserDatabase } from './browser/browserDatabase';

const onPhone: Services = {
  openDatabase: () => openBundledDatabase(catalogueAsset),
  languageTags: readLanguageTags(),
};

const inBrowser: Services = {
  ...onPhone,
  openDatabase: () => openBrowserDatabase(catalogueAsset),
};

registerRootComponent(() => <AppRoot services={Platform.OS === 'web' ? inBrowser : onPhone} />);
