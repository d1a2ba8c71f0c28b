import { createContext, useCallback, useMemo, useState, type PropsWithChildren } from 'react';
import { useLoad, type Load } from '@/hooks/useLoad';
import { useProvided } from '@/hooks/useProvided';
import { RecordStore } from '@/services/records/recordStore';
import { useServices } from './ServicesContext';

interface UserData {
  store: RecordStore;
  /** Until this is ready the store looks empty, so a screen that lists records must wait for it. */
  loading: Load<void>;
}

const UserDataContext = createContext<UserData | null>(null);

export function UserDataProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [store] = useState(() => new RecordStore(services));
  const loading = useLoad(useCallback(() => store.load(), [store]));
  const userData = useMemo(() => ({ store, loading }), [store, loading]);

  return <UserDataContext value={userData}>{children}</UserDataContext>;
}

export function useUserData(): UserData {
  return useProvided(UserDataContext, 'UserDataProvider');
}
