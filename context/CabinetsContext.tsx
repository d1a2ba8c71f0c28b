import { createContext, useMemo, type PropsWithChildren } from 'react';
import { useProvided } from '@/hooks/useProvided';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { CabinetEditor } from '@/services/cabinets/cabinetEditor';
import { readCabinets, type Cabinet } from '@/services/cabinets/items';
import { useEntitlements, useIsUnlocked } from './EntitlementsContext';
import { useUserData } from './UserDataContext';

interface Cabinets {
  cabinets: Cabinet[];
  isEditable: boolean;
  editor: CabinetEditor;
}

const CabinetsContext = createContext<Cabinets | null>(null);

export function CabinetsProvider({ children }: PropsWithChildren) {
  const { store } = useUserData();
  const { entitlements } = useEntitlements();
  const isEditable = useIsUnlocked('cabinets');
  const records = useRecords('cabinet');
  const items = useRecords('cabinetItem');
  const today = useToday();

  const value = useMemo(
    () => ({
      cabinets: readCabinets(records, items, today),
      isEditable,
      editor: new CabinetEditor(store, entitlements),
    }),
    [records, items, today, isEditable, store, entitlements],
  );
  return <CabinetsContext value={value}>{children}</CabinetsContext>;
}

export function useCabinets(): Cabinets {
  return useProvided(CabinetsContext, 'CabinetsProvider');
}
