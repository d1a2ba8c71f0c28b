import { BottomSheetBackdrop, BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { ServicesProvider, type Services } from '@/context/ServicesContext';
import { MemoryCloud, type CloudFiles } from '@/dev/standIns/memoryCloud';
import { MemoryReminders } from '@/dev/standIns/memoryReminders';
import { FileSyncStore } from '@/services/sync/fileSyncStore';
import { FakeCameraView } from './camera';
import { sampleDatabase } from './catalogues';
import { FakeFiles } from './fakeFiles';
import { FakePermission } from './fakePermission';
import { ScriptedBilling } from './scriptedBilling';
import { anEnvironment } from './stores';

const FRAME_MS = 20;
const SLIDE_MS = 1000;

const TODAY = '2027-01-07T10:00:00';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(TODAY) });
});

/** One phone's services. Starting the app twice on the same phone is a restart. */
export function aPhone(cloudFiles?: CloudFiles) {
  const environment = anEnvironment();
  const cloud = new MemoryCloud(cloudFiles);
  const notificationPermission = new FakePermission();
  const services = {
    billing: new ScriptedBilling(),
    reminders: new MemoryReminders(notificationPermission),
    openDatabase: async () => sampleDatabase(),
    readLanguageTags: () => ['en-GB'],
    ...environment,
    syncStore: new FileSyncStore(cloud, environment.readInstallId),
    onReconnect: jest.fn((_listener: () => void) => () => {}),
    files: new FakeFiles(),
    printer: { print: jest.fn(), sharePdf: jest.fn() },
    copyText: jest.fn(),
    wallet: { canAdd: jest.fn().mockResolvedValue(true), add: jest.fn().mockResolvedValue(true) },
    appVersion: '1.0.0',
    openSettings: jest.fn(),
    hapticTick: jest.fn(),
    CameraView: FakeCameraView,
    cameraPermission: new FakePermission(),
    openUrl: jest.fn(async (_url: string) => {}),
  } satisfies Services;
  return { ...services, notificationPermission, cloud };
}

export type Phone = ReturnType<typeof aPhone>;

export async function wait(milliseconds = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** A bottom sheet slides in or out only once its container has been laid out. */
function layOutSheetContainer(): void {
  const [container] = screen
    .UNSAFE_getByType(BottomSheetModalProvider)
    .findAll((node) => node.props.onLayout);
  act(() => container.props.onLayout({ nativeEvent: { layout: { width: 400, height: 800 } } }));
}

export async function startApp(initialUrl = '/', phone: Services = aPhone()) {
  const app = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider value={phone}>{children}</ServicesProvider>,
  });
  await wait();
  layOutSheetContainer();
  return app;
}

export async function restartApp(initialUrl: string, phone: Services) {
  screen.unmount();
  await wait();
  return startApp(initialUrl, phone);
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await wait(FRAME_MS);
  if (screen.UNSAFE_queryAllByType(BottomSheetBackdrop.type).length > 0) await wait(SLIDE_MS);
}

export function openTab(name: string): Promise<void> {
  return press(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await wait();
}

export async function search(text: string, mode = 'Name'): Promise<void> {
  await press(mode, 'radio');
  await type('Search medicines', text);
  await wait(200);
}
