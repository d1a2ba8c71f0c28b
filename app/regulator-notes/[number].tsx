import { useLocalSearchParams } from 'expo-router';
import { RegulatorNotePage } from '@/components/browse/RegulatorNotePage';
import { LoadedScreen } from '@/components/shell/LoadedScreen';
import { useLookup } from '@/hooks/useLookup';
import { findRegulatorNote } from '@/services/catalogue/regulatorNotes';

export default function RegulatorNoteRoute() {
  const { number } = useLocalSearchParams<{ number: string }>();
  const load = useLookup(findRegulatorNote, number);

  return <LoadedScreen load={load}>{(note) => <RegulatorNotePage note={note} />}</LoadedScreen>;
}
