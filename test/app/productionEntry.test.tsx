import { registerRootComponent } from 'expo';
import { act, fireEvent, render, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { iCloud } from '@/test/support/doubles/cloudStorage';
import { disk } from '@/test/support/doubles/expoFileSystem';
import { appStore } from '@/test/support/doubles/expoIap';
import '@/test/support/doubles/expoNotifications';
import { drive } from '@/test/support/doubles/googleDrive';
import { openTab, press, search, wait } from '@/test/support/phone';
import { SAMPLE } from '@/test/support/sample';
import '@/index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@expo/metro-runtime', () => ({}));
// `require.context` exists only in Metro.
jest.mock('@/components/shell/routes', () => ({
  routes: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-file-system', () => jest.requireActual('@/test/support/doubles/expoFileSystem'));
jest.mock('expo-iap', () => jest.requireActual('@/test/support/doubles/expoIap'));
jest.mock('expo-notifications', () =>
  jest.requireActual('@/test/support/doubles/expoNotifications'),
);
jest.mock('react-native-cloud-storage', () =>
  jest.requireActual('@/test/support/doubles/cloudStorage'),
);
jest.mock('@react-native-google-signin/google-signin', () => {
  if (jest.requireActual('react-native').Platform.OS === 'ios')
    throw new Error('Not linked on iOS');
  return jest.requireActual('@/test/support/doubles/googleDrive');
});
jest.mock('@premieroctet/react-native-wallet', () => ({ canAddPasses: () => true }));
jest.mock('expo-application', () => ({
  getAndroidId: () => 'android',
  getIosIdForVendorAsync: async () => 'ios',
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async () => 'digest',
  randomUUID: () => 'uuid',
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({}),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      hash: 'v1',
      downloadAsync: async () => ({ localUri: 'file:///assets/v1.db' }),
    }),
  },
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({
    execAsync() {},
    getAllAsync: jest.requireActual('@/test/support/catalogues').sampleDatabase().all,
  }),
}));

async function startProductionApp() {
  disk.set('file:///assets/v1.db', 'catalogue');
  const [[Root]] = jest.mocked(registerRootComponent).mock.calls;
  render(<Root exp={{}} />);
  await wait();
}

test('search runs on the bundled database', async () => {
  await startProductionApp();

  await search('fluvarina');

  expect(screen.getByText('FLUVARINA')).toBeVisible();
});

test.each([
  [
    'a raw value with its separators',
    { data: 'lost', raw: `0102000000000015\u001d716${SAMPLE.aspirin}` },
  ],
  ['a missing raw value', { data: SAMPLE.aspirin, raw: 'null' }],
])("the camera's result opens Detail, with %s", async (_, result) => {
  await startProductionApp();
  await press('Scan a pack');

  await act(async () =>
    fireEvent(screen.UNSAFE_getByProps({ enableTorch: false }), 'barcodeScanned', result),
  );

  expect(await screen.findByRole('heading', { name: 'CARDOSALIX' })).toBeVisible();
});

test('a purchase goes to the app store', async () => {
  await startProductionApp();
  await openTab('Cabinets');
  await press('Unlock in the Store');

  await press('Buy Cabinets · 4,99 €');

  expect(appStore.purchases).toMatchObject([{ productId: 'cabinets' }]);
});

test("sync goes to the platform's own cloud", async () => {
  await startProductionApp();
  await search('fluvarina');
  fireEvent(screen.getByLabelText('Search medicines'), 'submitEditing');
  await openTab('More');

  await press(/^Sync with/, 'switch');

  expect([iCloud.files.size, drive.files.length]).toEqual(Platform.OS === 'ios' ? [1, 0] : [0, 1]);
});
