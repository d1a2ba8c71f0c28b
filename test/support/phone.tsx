import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ServicesProvider, type Services } from '@/context/ServicesContext';
import { sampleDatabase } from './catalogues';

export const TODAY = '2027-01-07T10:00:00';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(TODAY) });
});

/** One phone's services. Starting the app twice on the same phone is a restart. */
export function aPhone() {
  return {
    openDatabase: async () => sampleDatabase(),
    languageTags: ['en-GB'],
  } satisfies Services;
}

export async function wait(milliseconds = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function startApp(initialUrl = '/', phone: Services = aPhone()) {
  const app = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider value={phone}>{children}</ServicesProvider>,
  });
  await wait();
  return app;
}

export async function restartApp(initialUrl: string, phone: Services) {
  screen.unmount();
  await wait();
  return startApp(initialUrl, phone);
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await wait();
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
