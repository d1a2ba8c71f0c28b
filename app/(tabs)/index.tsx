import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FiltersButton } from '@/components/search/FiltersButton';
import { QueryControls } from '@/components/search/QueryControls';
import { SearchResults } from '@/components/search/SearchResults';
import { IconButton } from '@/components/ui/IconButton';
import { LoadState } from '@/components/ui/LoadState';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { SEARCH_DEBOUNCE_MS } from '@/constants/limits';
import { useCatalogue } from '@/context/CatalogueContext';
import { useDebounced } from '@/hooks/useDebounced';
import { useOpenResult } from '@/hooks/useOpenResult';
import type { Query } from '@/services/catalogue/search';

export default function SearchTab() {
  const { t } = useTranslation();
  const router = useRouter();
  const openResult = useOpenResult();
  const catalogue = useCatalogue();
  const [query, setQuery] = useState<Query>({ mode: 'name', text: '' });
  const settledQuery = useDebounced(query, SEARCH_DEBOUNCE_MS);

  function content() {
    if (catalogue.status === 'failed') return <LoadState load={catalogue} />;
    if (settledQuery.text.trim() === '') {
      return (
        <StateView icon="history" title={t('search.noHistory')} hint={t('search.noHistoryHint')} />
      );
    }
    return (
      <SearchResults
        query={settledQuery}
        onChange={setQuery}
        onOpen={(medicine) => openResult(medicine, settledQuery)}
      />
    );
  }

  return (
    <Screen
      title={t('common.appName')}
      leading={<Logo size={32} />}
      actions={<FiltersButton query={query} onChange={setQuery} />}
      pinned={
        <QueryControls query={query} onChange={setQuery}>
          <IconButton
            icon="camera"
            label={t('scanner.title')}
            onPress={() => router.push('/scanner')}
          />
        </QueryControls>
      }
    >
      {content()}
    </Screen>
  );
}
