import { useLocalSearchParams } from 'expo-router';
import { StoredSearch } from '@/components/search/StoredSearch';
import { RecordScreen } from '@/components/shell/RecordScreen';
import { useRecords } from '@/hooks/useRecords';

export default function SmartFolderRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const folder = useRecords('smartFolder').find((candidate) => candidate.id === id);

  return (
    <RecordScreen subject={folder}>
      {({ name, query }) => <StoredSearch title={name} storedQuery={query} />}
    </RecordScreen>
  );
}
