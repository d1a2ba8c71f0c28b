import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AccessibilityInfo, Platform } from 'react-native';
import catalogueAsset from '@/assets/catalogue.db';
import { AppRoot } from '@/components/shell/AppRoot';
import type { Services } from '@/context/ServicesContext';
import { phoneServices } from '@/services/device/phoneServices';
import { FileSyncStore } from '@/services/sync/fileSyncStore';
import { openBrowserDatabase } from './browser/browserDatabase';
import { browserFiles, browserPrinter } from './browser/browserOutlets';
import { SampleCameraView } from './browser/SampleCameraView';
import { DevPanel } from './DevPanel';
import { MemoryCloud } from './standIns/memoryCloud';
import { MemoryReminders } from './standIns/memoryReminders';
import { TestStore } from './standIns/testStore';

const billing = new TestStore();
const cloud = new MemoryCloud();

const onPhone: Services = {
  ...phoneServices,
  billing,
  syncStore: new FileSyncStore(cloud, async () => 'dev'),
  wallet: { canAdd: async () => true, add: async () => true },
};

const grant = async () => ({ granted: true, canAskAgain: true });
const alwaysGranted = { read: grant, ask: grant };

const inBrowser: Services = {
  ...onPhone,
  openDatabase: () => openBrowserDatabase(catalogueAsset),
  readInstallId: async () => 'browser',
  printer: browserPrinter,
  files: browserFiles,
  CameraView: SampleCameraView,
  cameraPermission: alwaysGranted,
  reminders: new MemoryReminders(alwaysGranted),
};

// react-native-web lacks the variant that queues.
AccessibilityInfo.announceForAccessibilityWithOptions ??= () => {};

const devActions = {
  'Refund cabinets': () => billing.setOwned('cabinets', false),
  'Refund parapharmacy': () => billing.setOwned('parapharmacy', false),
  'Cloud: fail or recover': () => (cloud.isFailing = !cloud.isFailing),
  'Cloud: slow or fast': () => (cloud.delayMs = cloud.delayMs > 0 ? 0 : 3000),
  'Cloud: sign out': () => (cloud.signedInAs = null),
  'Cloud: another account': () => (cloud.signedInAs = 'other@albarello.example'),
};

registerRootComponent(() => (
  <>
    <AppRoot services={Platform.OS === 'web' ? inBrowser : onPhone} />
    <DevPanel actions={devActions} />
  </>
));
