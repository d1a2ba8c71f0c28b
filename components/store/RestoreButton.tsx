import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useEntitlements } from '@/context/EntitlementsContext';
import { useShowToast } from '@/context/ToastContext';

export function RestoreButton() {
  const { t } = useTranslation();
  const { entitlements } = useEntitlements();
  const showToast = useShowToast();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restore() {
    setIsRestoring(true);
    try {
      showToast({
        message: t((await entitlements.restore()) ? 'store.restored' : 'store.nothingToRestore'),
      });
    } catch {
      showToast({
        message: t('store.unreachable'),
        action: { label: t('common.retry'), onPress: restore },
      });
    }
    setIsRestoring(false);
  }

  return <Button look="text" label={t('store.restore')} isBusy={isRestoring} onPress={restore} />;
}
