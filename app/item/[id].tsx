import { useLocalSearchParams } from 'expo-router';
import { ItemEditor } from '@/components/cabinet/ItemEditor';
import { RecordScreen } from '@/components/shell/RecordScreen';
import { useRecords } from '@/hooks/useRecords';

export default function EditItemRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useRecords('cabinetItem').find((candidate) => candidate.id === id);

  return (
    <RecordScreen subject={item}>
      {(found) => <ItemEditor start={found} existing={found} />}
    </RecordScreen>
  );
}
