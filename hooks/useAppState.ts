import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** "away" covers iOS's app switcher too, from which the app can be closed with no further event. */
export function useAppState(when: 'active' | 'away', listener: () => void): void {
  const notify = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if ((state === 'active' ? 'active' : 'away') === when) notify();
    });
    return () => subscription.remove();
  }, [when]);
}
