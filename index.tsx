import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import catalogueAsset from '@/assets/catalogue.db';
import { AppRoot } from '@/components/shell/AppRoot';
import type { Services } from '@/context/ServicesContext';
import { openBundledDatabase } from '@/services/device/catalogueDatabase';
import { readLanguageTags } from '@/services/device/languageTags';

const services: Services = {
  openDatabase: () => openBundledDatabase(catalogueAsset),
  languageTags: readLanguageTags(),
};

registerRootComponent(() => <AppRoot services={services} />);
