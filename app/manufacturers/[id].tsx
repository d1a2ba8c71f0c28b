import { useLocalSearchParams } from 'expo-router';
import { ManufacturerPage } from '@/components/browse/ManufacturerPage';
import { LoadedScreen } from '@/components/shell/LoadedScreen';
import { useLookup } from '@/hooks/useLookup';
import { findManufacturer } from '@/services/catalogue/manufacturers';

export default function ManufacturerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const load = useLookup(findManufacturer, id);

  return (
    <LoadedScreen load={load}>
      {(manufacturer) => <ManufacturerPage manufacturer={manufacturer} />}
    </LoadedScreen>
  );
}
