import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { HistoryList } from '@/components/history/HistoryList';
import { FiltersButton } from '@/components/search/FiltersButton';
import { QueryControls } from '@/components/search/QueryControls';
import { SaveFolderButton } from '@/components/search/SaveFolderButton';
import { SearchResults } from '@/components/search/SearchResults';
import { AppText } from '@/components/ui/AppText';
import { LoadState } from '@/components/ui/LoadState';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { useCatalogue } from '@/context/CatalogueContext';
import { useUserData } from '@/context/UserDataContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useOpenResult } from '@/hooks/useOpenResult';
import { useTypedQuery } from '@/hooks/useTypedQuery';
import { recordQuery } from '@/services/userData/history';

export default function SearchTab() {
  const { t } = useTranslation();
  const router = useRouter();
  const openResult = useOpenResult();
  const catalogue = useCatalogue();
  const { store } = useUserData();
  const { attempt } = useAttempt();
  const { query, setQuery, queryToRun } = useTypedQuery();

  function content() {
    if (catalogue.status === 'failed') return <LoadState load={catalogue} />;
    if (!queryToRun) {
      const heading = (
        <AppText role="heading" variant="heading">
          {t('history.recent')}
        </AppText>
      );
      return <HistoryList header={heading} onRepeat={(entry) => setQuery(entry.query)} />;
    }
    return (
      <SearchResults
        query={queryToRun}
        onChange={setQuery}
        besideTotal={<SaveFolderButton query={queryToRun} />}
        onOpen={(medicine) => {
          void attempt(recordQuery(store, queryToRun));
          openResult(medicine, queryToRun);
        }}
      />
    );
  }

  return (
    <Screen
      title={t('common.appName')}
      leading={<Logo size={32} />}
      actions={<FiltersButton query={query} onChange={setQuery} />}
      pinned={
        <QueryControls
          query={query}
          onChange={setQuery}
          onSubmit={() => attempt(recordQuery(store, query))}
          onScan={() => router.push('/scanner')}
        />
      }
    >
      {content()}
    </Screen>
  );
}
