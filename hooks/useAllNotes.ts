import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useUserData } from '@/context/UserDataContext';
import { listNotes } from '@/services/userData/notes';

/** Follows the store only while on show, so that typing in a note redraws no list behind it. */
export function useAllNotes() {
  const { store } = useUserData();
  const isFocused = useIsFocused();
  const [, setChanges] = useState(0);

  useEffect(
    () => (isFocused ? store.subscribe(() => setChanges((count) => count + 1)) : undefined),
    [isFocused, store],
  );

  return listNotes(store);
}
