import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LoadedScreen } from '@/components/shell/LoadedScreen';
import { RecordScreen } from '@/components/shell/RecordScreen';
import { useUserData } from '@/context/UserDataContext';
import { useLookup } from '@/hooks/useLookup';
import { findMedicine } from '@/services/catalogue/findMedicines';
import type { Medicine } from '@/services/catalogue/medicine';
import { findSavedMedicine, type KnownMedicine } from '@/services/userData/savedMedicines';

interface RouteMedicineProps {
  children: (medicine: Medicine) => ReactNode;
  /** For a pack that the catalogue lacks but the user saved. */
  whenOnlySaved?: (medicine: KnownMedicine) => ReactNode;
}

/** Loads the medicine whose code is in the route. */
export function RouteMedicine({ children, whenOnlySaved }: RouteMedicineProps) {
  const { aic } = useLocalSearchParams<{ aic: string }>();
  const { store } = useUserData();
  const load = useLookup(findMedicine, aic);

  if (load.status === 'ready' && load.value === null && whenOnlySaved) {
    return <RecordScreen subject={findSavedMedicine(store, aic)}>{whenOnlySaved}</RecordScreen>;
  }
  return <LoadedScreen load={load}>{children}</LoadedScreen>;
}
