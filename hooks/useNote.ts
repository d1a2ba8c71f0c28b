import { useMemo, useSyncExternalStore } from 'react';
import { useUserData } from '@/context/UserDataContext';
import { noteIdOf, readNote } from '@/services/userData/notes';

export function useNote(aic: string) {
  const { store } = useUserData();
  const id = useMemo(() => noteIdOf(aic), [aic]);
  useSyncExternalStore(store.subscribe, () => store.entry(id));
  return readNote(store, aic);
}
