import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { useUserData } from '@/context/UserDataContext';
import { NotFound } from './NotFound';
import { UserDataGate } from './UserDataGate';

interface RecordScreenProps<Subject> {
  subject: Subject | undefined;
  children: (subject: Subject) => ReactNode;
}

/** A screen about one thing that the user saved, which may since have been deleted. */
export function RecordScreen<Subject>({ subject, children }: RecordScreenProps<Subject>) {
  const { loading } = useUserData();
  const isFocused = useIsFocused();

  if (loading.status !== 'ready')
    return (
      <Screen title="">
        <UserDataGate />
      </Screen>
    );
  // A screen that has just deleted its subject is still sliding away.
  return subject === undefined ? isFocused && <NotFound /> : children(subject);
}
