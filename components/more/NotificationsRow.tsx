import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { useReminderPermission } from '@/context/RemindersContext';
import { useServices } from '@/context/ServicesContext';

export function NotificationsRow() {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const { permission, ask } = useReminderPermission();
  const canAsk = permission?.canAskAgain && !permission.granted;

  return (
    <Row
      icon="bell"
      tone="amber"
      title={t('reminders.notifications')}
      subtitle={permission && t(permission.granted ? 'reminders.allowed' : 'reminders.notAllowed')}
      onPress={() => (canAsk ? ask() : openSettings())}
    />
  );
}
