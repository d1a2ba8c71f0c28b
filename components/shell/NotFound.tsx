import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { StateView } from '@/components/ui/StateView';

export function NotFound() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen title={t('errors.notFoundHeader')}>
      <ScrollPage>
        <StateView
          icon="map-signs"
          title={t('errors.notFoundTitle')}
          hint={t('errors.notFoundHint')}
          action={{ label: t('errors.goToSearch'), onPress: () => router.dismissTo('/') }}
        />
      </ScrollPage>
    </Screen>
  );
}
