import { useLocalSearchParams } from 'expo-router';
import { CabinetPage } from '@/components/cabinet/CabinetPage';
import { RecordScreen } from '@/components/shell/RecordScreen';
import { useCabinets } from '@/context/CabinetsContext';

export default function CabinetRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const cabinet = useCabinets().cabinets.find((candidate) => candidate.id === id);

  return (
    <RecordScreen subject={cabinet}>{(found) => <CabinetPage cabinet={found} />}</RecordScreen>
  );
}
