import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StoredSearch } from '@/components/search/StoredSearch';
import { RecordScreen } from '@/components/shell/RecordScreen';
import { useRecords } from '@/hooks/useRecords';

export default function PastSearchRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useRecords('history').find((candidate) => candidate.id === id);

  return (
    <RecordScreen subject={entry?.kind === 'query' ? entry.query : undefined}>
      {(query) => <StoredSearch title={t('history.pastSearch')} storedQuery={query} />}
    </RecordScreen>
  );
}
