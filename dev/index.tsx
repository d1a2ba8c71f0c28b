import '@expo/metro-runtime';
import catalogueAsset from '@/assets/catalogue.db';
import { AppRoot } from '@/components/shell/AppRoot';
import type { Services } from '@/context/ServicesContext';
import { phoneServices } from '@/services/device/phoneServices';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { openBrowserDatabase } from './browser/browserDatabase';
import { SampleCameraView } from './browser/SampleCameraView';

const onPhone: Services = { ...phoneServices };

const grant = async () => ({ granted: true, canAskAgain: true });
const alwaysGranted = { read: grant, ask: grant };

const inBrowser: Services = {
  ...onPhone,
  openDatabase: () => openBrowserDatabase(catalogueAsset),
  readInstallId: async () => 'browser',
  CameraView: SampleCameraView,
  cameraPermission: alwaysGranted,
};

registerRootComponent(() => <AppRoot services={Platform.OS === 'web' ? inBrowser : onPhone} />);
