import type { PropsWithChildren } from 'react';
import { LoadState } from '@/components/ui/LoadState';
import { useUserData } from '@/context/UserDataContext';

/** Keeps records that could not be read from looking like an empty list. */
export function UserDataGate({ children }: PropsWithChildren) {
  const { loading } = useUserData();
  return loading.status === 'ready' ? children : <LoadState load={loading} subject="userData" />;
}
