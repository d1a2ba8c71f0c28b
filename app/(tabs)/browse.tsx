import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LoadState } from '@/components/ui/LoadState';
import { Pair } from '@/components/ui/Pair';
import { Screen } from '@/components/ui/Screen';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { Tile } from '@/components/ui/Tile';
import { useCatalogueQuery } from '@/hooks/useCatalogueQuery';
import { readBrowseCounts } from '@/services/catalogue/browseCounts';

export default function BrowseTab() {
  const { t } = useTranslation();
  const router = useRouter();
  const load = useCatalogueQuery(readBrowseCounts);
  const counts = load.value;

  return (
    <Screen title={t('tabs.browse')} leading={null}>
      <ScrollPage>
        {counts ? (
          <Pair>
            <Tile
              icon="sitemap"
              tone="blue"
              label={t('browse.atc')}
              caption={t('browse.packs', { count: counts.medicines })}
              onPress={() => router.push('/atc')}
            />
            <Tile
              icon="industry"
              tone="purple"
              label={t('browse.manufacturers')}
              caption={t('browse.firms', { count: counts.manufacturers })}
              onPress={() => router.push('/manufacturers')}
            />
            <Tile
              icon="gavel"
              tone="amber"
              label={t('regulatorNotes.title')}
              caption={t('regulatorNotes.count', { count: counts.notes })}
              onPress={() => router.push('/regulator-notes')}
            />
            {counts.parapharmacy === null ? (
              <Tile
                icon="lock"
                tone="grey"
                label={t('store.parapharmacy.name')}
                caption={t('store.open')}
                onPress={() =>
                  router.push({ pathname: '/store', params: { first: 'parapharmacy' } })
                }
              />
            ) : (
              <Tile
                icon="leaf"
                tone="green"
                label={t('store.parapharmacy.name')}
                caption={t('browse.products', { count: counts.parapharmacy })}
                onPress={() => router.push('/parapharmacy')}
              />
            )}
          </Pair>
        ) : (
          <LoadState load={load} />
        )}
      </ScrollPage>
    </Screen>
  );
}
