import { useTranslation } from 'react-i18next';
import { ManufacturerIndex } from '@/components/browse/ManufacturerIndex';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';
import { useCatalogueQuery } from '@/hooks/useCatalogueQuery';
import { readManufacturers } from '@/services/catalogue/manufacturers';

export default function ManufacturersRoute() {
  const { t } = useTranslation();
  const load = useCatalogueQuery(readManufacturers);

  return (
    <Screen title={t('browse.manufacturers')}>
      {load.value ? <ManufacturerIndex manufacturers={load.value} /> : <LoadState load={load} />}
    </Screen>
  );
}
