import { useSyncExternalStore } from 'react';
import { useUserData } from '@/context/UserDataContext';
import type { RecordOf, RecordType } from '@/services/records/schemas';

export function useRecords<Type extends RecordType>(type: Type): readonly RecordOf<Type>[] {
  const { store } = useUserData();
  return useSyncExternalStore(store.subscribe, () => store.live(type));
}
