import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

export async function moveAppTo(state: AppStateStatus): Promise<void> {
  await act(async () => [...listeners].forEach((listener) => listener(state)));
  await act(() => jest.advanceTimersByTimeAsync(0));
}
