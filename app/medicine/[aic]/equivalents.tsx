import { useTranslation } from 'react-i18next';
import { EquivalentsList } from '@/components/equivalents/EquivalentsList';
import { RouteMedicine } from '@/components/medicine/RouteMedicine';
import { Screen } from '@/components/ui/Screen';

export default function EquivalentsRoute() {
  const { t } = useTranslation();

  return (
    <RouteMedicine>
      {(medicine) => (
        <Screen title={t('equivalents.title')}>
          <EquivalentsList medicine={medicine} />
        </Screen>
      )}
    </RouteMedicine>
  );
}
