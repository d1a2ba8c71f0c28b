import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import { useAppState } from '@/hooks/useAppState';
import { useProvided } from '@/hooks/useProvided';
import { SyncEngine } from '@/services/sync/syncEngine';
import { useServices } from './ServicesContext';
import { useUserData } from './UserDataContext';

const SyncContext = createContext<SyncEngine | null>(null);

export function SyncProvider({ children }: PropsWithChildren) {
  const { syncStore, onReconnect } = useServices();
  const { store, loading } = useUserData();
  const [engine] = useState(() => new SyncEngine(store, syncStore));
  const isLoaded = loading.status === 'ready';

  useEffect(() => (isLoaded ? engine.start() : undefined), [engine, isLoaded]);
  useEffect(() => onReconnect(() => engine.syncNow()), [engine, onReconnect]);
  useAppState('active', () => engine.syncNow());

  return <SyncContext value={engine}>{children}</SyncContext>;
}

export function useSync() {
  const engine = useProvided(SyncContext, 'SyncProvider');
  const state = useSyncExternalStore(engine.subscribe, () => engine.state);
  return { engine, state };
}
