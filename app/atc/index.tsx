import { useTranslation } from 'react-i18next';
import { AtcRow } from '@/components/browse/AtcRow';
import { LoadState } from '@/components/ui/LoadState';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { useCatalogueQuery } from '@/hooks/useCatalogueQuery';
import { readAtcRoots } from '@/services/catalogue/atcTree';

export default function AtcRootsRoute() {
  const { t } = useTranslation();
  const roots = useCatalogueQuery(readAtcRoots);

  return (
    <Screen title={t('browse.atc')}>
      {roots.value ? (
        <RowList
          items={roots.value}
          keyOf={({ code }) => code}
          renderItem={(node) => <AtcRow node={node} />}
        />
      ) : (
        <LoadState load={roots} />
      )}
    </Screen>
  );
}
