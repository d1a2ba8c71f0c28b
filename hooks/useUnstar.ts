import { useTranslation } from 'react-i18next';
import { useUserData } from '@/context/UserDataContext';
import { unstarMedicine } from '@/services/userData/favourites';
import type { KnownMedicine } from '@/services/userData/savedMedicines';
import { useAttempt } from './useAttempt';

export function useUnstar() {
  const { t } = useTranslation();
  const { store } = useUserData();
  const { attemptWithUndo } = useAttempt();

  return ({ aic, name }: KnownMedicine) =>
    attemptWithUndo(unstarMedicine(store, aic), t('favourites.removed', { name }));
}
