import { useLocalSearchParams } from 'expo-router';
import { AtcLevelPage } from '@/components/browse/AtcLevelPage';
import { LoadedScreen } from '@/components/shell/LoadedScreen';
import { useLookup } from '@/hooks/useLookup';
import { readAtcLevel } from '@/services/catalogue/atcTree';

export default function AtcLevelRoute() {
  const { code } = useLocalSearchParams<{ code: string }>();
  const load = useLookup(readAtcLevel, code);

  return <LoadedScreen load={load}>{(level) => <AtcLevelPage level={level} />}</LoadedScreen>;
}
