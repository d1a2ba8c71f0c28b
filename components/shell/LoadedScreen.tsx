import type { ReactNode } from 'react';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';
import type { Load } from '@/hooks/useLoad';
import { NotFound } from './NotFound';

interface LoadedScreenProps<Subject> {
  load: Load<Subject | null>;
  children: (subject: Subject) => ReactNode;
}

/** A screen about one thing named in its route, which a bad link may not find. */
export function LoadedScreen<Subject>({ load, children }: LoadedScreenProps<Subject>) {
  if (load.status !== 'ready') {
    return (
      <Screen title="">
        <LoadState load={load} />
      </Screen>
    );
  }
  return load.value === null ? <NotFound /> : children(load.value);
}
