import { useTranslation } from 'react-i18next';
import { useCabinets } from '@/context/CabinetsContext';
import { nameOf, type CabinetItem } from '@/services/cabinets/items';
import { useAttempt } from './useAttempt';

export function useDeleteItem() {
  const { t } = useTranslation();
  const { editor } = useCabinets();
  const { attemptWithUndo } = useAttempt();

  return (item: CabinetItem) =>
    attemptWithUndo(editor.deleteItem(item), t('cabinets.itemDeleted', { name: nameOf(item) }));
}
