import { useTranslation } from 'react-i18next';
import { useCabinets } from '@/context/CabinetsContext';
import { useReminderPermission } from '@/context/RemindersContext';
import { useShowToast } from '@/context/ToastContext';
import type { Cabinet } from '@/services/cabinets/items';
import type { ContentOf } from '@/services/records/schemas';
import { useAttempt } from './useAttempt';

type ItemContent = Omit<ContentOf<'cabinetItem'>, 'cabinetId'>;

/** With no cabinet yet, the first item brings one. It also brings the request for notifications. */
export function useSaveItem({ saysWhere }: { saysWhere: boolean }) {
  const { t } = useTranslation();
  const { editor } = useCabinets();
  const { permission, ask } = useReminderPermission();
  const { attempt } = useAttempt();
  const showToast = useShowToast();

  async function save(content: ItemContent, cabinet: Cabinet | undefined, id: string | undefined) {
    const name = cabinet?.name ?? t('cabinets.defaultName');
    const cabinetId = cabinet?.id ?? (await editor.createCabinet(name));
    await editor.saveItem({ ...content, cabinetId }, id);
    if (saysWhere) showToast({ message: t('cabinets.savedIn', { name }) });
    if (id === undefined && !permission?.granted && permission?.canAskAgain) void ask();
  }

  return (...item: Parameters<typeof save>) => attempt(save(...item));
}
