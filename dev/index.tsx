import '@expo/metro-runtime';
import catalogueAsset from '@/assets/catalogue.db';
import { AppRoot } from '@/components/shell/AppRoot';
import type { Services } from '@/context/ServicesContext';
import { phoneServices } from '@/services/device/phoneServices';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { openBrowserDatabase } from './browser/browserDatabase';

const onPhone: Services = { ...phoneServices };

const inBrowser: Services = {
  ...onPhone,
  openDatabase: () => openBrowserDatabase(catalogueAsset),
};

registerRootComponent(() => <AppRoot services={Platform.OS === 'web' ? inBrowser : onPhone} />);
