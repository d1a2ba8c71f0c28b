import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useReminderPermission } from '@/context/RemindersContext';
import { useServices } from '@/context/ServicesContext';
import { useRecords } from '@/hooks/useRecords';

export function RemindersOffNotice() {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const { permission, ask } = useReminderPermission();
  const hasItems = useRecords('cabinetItem').length > 0;

  if (!permission || permission.granted || (permission.canAskAgain && !hasItems)) return null;
  return (
    <Banner
      tone="amber"
      title={t('reminders.offTitle')}
      text={t('reminders.offHint')}
      onPress={permission.canAskAgain ? ask : openSettings}
    />
  );
}
