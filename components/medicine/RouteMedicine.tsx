import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadedScreen } from '@/components/shell/LoadedScreen';
import { RecordScreen } from '@/components/shell/RecordScreen';
import { LockedPage } from '@/components/store/LockedPage';
import { Screen } from '@/components/ui/Screen';
import { useUserData } from '@/context/UserDataContext';
import { useLookup } from '@/hooks/useLookup';
import { findMedicine } from '@/services/catalogue/findMedicines';
import type { Medicine } from '@/services/catalogue/medicine';
import { findSavedMedicine, type KnownMedicine } from '@/services/userData/savedMedicines';

interface RouteMedicineProps {
  children: (medicine: Medicine) => ReactNode;
  /** For a pack that the user saved, but that the catalogue has dropped or locks. */
  whenOnlySaved?: (medicine: KnownMedicine, isLocked: boolean) => ReactNode;
}

/** Loads the medicine whose code is in the route. */
export function RouteMedicine({ children, whenOnlySaved }: RouteMedicineProps) {
  const { t } = useTranslation();
  const { aic } = useLocalSearchParams<{ aic: string }>();
  const { store } = useUserData();
  const load = useLookup(findMedicine, aic);

  function whenAbsent(isLocked: boolean) {
    const saved = whenOnlySaved && findSavedMedicine(store, aic);
    if (isLocked && !saved) {
      return (
        <Screen title={t('scanner.locked.title')}>
          <LockedPage productId="parapharmacy" />
        </Screen>
      );
    }
    return (
      <RecordScreen subject={saved}>
        {(medicine) => whenOnlySaved?.(medicine, isLocked)}
      </RecordScreen>
    );
  }

  return (
    <LoadedScreen load={load}>
      {(found) => (typeof found === 'string' ? whenAbsent(found === 'locked') : children(found))}
    </LoadedScreen>
  );
}
