import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';
import { useServices } from '@/context/ServicesContext';
import type { Permission } from '@/services/permission';

interface NoCameraProps {
  permission: Permission;
  onAsk: () => void;
  onRestart: () => void;
}

export function NoCamera({ permission, onAsk, onRestart }: NoCameraProps) {
  const { t } = useTranslation();
  const { openSettings } = useServices();

  if (permission.granted) {
    return (
      <StateView
        icon="camera"
        title={t('scanner.failedTitle')}
        hint={t('scanner.failedHint')}
        action={{ label: t('common.retry'), onPress: onRestart }}
      />
    );
  }
  return (
    <StateView icon="camera" title={t('scanner.deniedTitle')} hint={t('scanner.deniedHint')}>
      {permission.canAskAgain && <Button label={t('scanner.allow')} onPress={onAsk} />}
      <Button look="tinted" label={t('common.openSettings')} onPress={openSettings} />
    </StateView>
  );
}
