import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface LeaveGuardProps {
  hasUnsavedInput: boolean;
  /** Resolves to true when leaving would lose nothing after all. */
  mayLeave: () => boolean | Promise<boolean>;
}

/** Asks before the screen is left with input that is not saved. */
export function LeaveGuard({ hasUnsavedInput, mayLeave }: LeaveGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  if (!heldAction) return null;
  return (
    <ConfirmDialog
      title={t('common.leaveTitle')}
      text={t('common.leaveText')}
      confirmLabel={t('common.discard')}
      onConfirm={() => navigation.dispatch(heldAction)}
      onClose={() => setHeldAction(undefined)}
    />
  );
}
