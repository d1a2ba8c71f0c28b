import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LoadedScreen } from '@/components/shell/LoadedScreen';
import { useLookup } from '@/hooks/useLookup';
import { findMedicine } from '@/services/catalogue/findMedicines';
import type { Medicine } from '@/services/catalogue/medicine';

interface RouteMedicineProps {
  children: (medicine: Medicine) => ReactNode;
}

/** Loads the medicine whose code is in the route. */
export function RouteMedicine({ children }: RouteMedicineProps) {
  const { aic } = useLocalSearchParams<{ aic: string }>();
  const load = useLookup(findMedicine, aic);

  return <LoadedScreen load={load}>{children}</LoadedScreen>;
}
