import { router } from 'expo-router';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '@/hooks/usePermission';
import { useProvided } from '@/hooks/useProvided';
import { useRecords } from '@/hooks/useRecords';
import { reconcileReminders } from '@/services/reminders/reconcile';
import { createQueue } from '@/utils/queue';
import { useServices } from './ServicesContext';
import { useShowToast } from './ToastContext';
import { useUserData } from './UserDataContext';

const RemindersContext = createContext<ReturnType<typeof usePermission> | null>(null);

export function RemindersProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { store, loading } = useUserData();
  const showToast = useShowToast();
  const { permission, ask } = usePermission(reminders.permission, 'read');
  const cabinets = useRecords('cabinet');
  const items = useRecords('cabinetItem');
  const [inTurn] = useState(createQueue);
  const isLoaded = loading.status === 'ready';

  // `permission` is read anew on each return to the app, so this runs then too.
  useEffect(() => {
    if (!isLoaded || !permission) return;
    inTurn(() => reconcileReminders(store, reminders, t)).catch(() =>
      showToast({ message: t('reminders.failed') }),
    );
  }, [isLoaded, permission, cabinets, items, inTurn, store, reminders, showToast, t]);

  useEffect(() => {
    if (!isLoaded) return undefined;
    return reminders.onOpen((cabinetId) =>
      cabinetId && store.find('cabinet', cabinetId)
        ? router.navigate(`/cabinet/${cabinetId}`)
        : router.navigate('/cabinets'),
    );
  }, [isLoaded, reminders, store]);

  const value = useMemo(() => ({ permission, ask }), [permission, ask]);
  return <RemindersContext value={value}>{children}</RemindersContext>;
}

export function useReminderPermission() {
  return useProvided(RemindersContext, 'RemindersProvider');
}
