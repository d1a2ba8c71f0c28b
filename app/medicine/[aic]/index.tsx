import { useLocalSearchParams } from 'expo-router';
import { MedicineSheet } from '@/components/detail/MedicineSheet';
import { LoadedScreen } from '@/components/shell/LoadedScreen';
import { useMedicine } from '@/hooks/useMedicine';

export default function DetailRoute() {
  const { aic } = useLocalSearchParams<{ aic: string }>();
  const load = useMedicine(aic);

  return (
    <LoadedScreen load={load}>{(medicine) => <MedicineSheet medicine={medicine} />}</LoadedScreen>
  );
}
