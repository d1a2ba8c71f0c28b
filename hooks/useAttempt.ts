import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/context/ToastContext';
import type { Undo } from '@/services/records/edits';
import { describeSaveFailure } from '@/services/refusal';

/** Runs changes that have no form of their own, and shows a failure as a toast. */
export function useAttempt() {
  const { t } = useTranslation();
  const showToast = useShowToast();

  const attempt = useCallback(
    async (change: Promise<unknown>): Promise<boolean> => {
      try {
        await change;
        return true;
      } catch (error) {
        showToast({ message: describeSaveFailure(error, t) });
        return false;
      }
    },
    [showToast, t],
  );

  function attemptWithUndo(change: Promise<Undo>, message: string): Promise<boolean> {
    const offer = (undo: Undo) =>
      showToast({ message, action: { label: t('common.undo'), onPress: () => attempt(undo()) } });
    return attempt(change.then(offer));
  }

  return { attempt, attemptWithUndo };
}
