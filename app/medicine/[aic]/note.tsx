import { RouteMedicine } from '@/components/medicine/RouteMedicine';
import { NoteEditor } from '@/components/notes/NoteEditor';
import { RecordScreen } from '@/components/shell/RecordScreen';
import type { KnownMedicine } from '@/services/userData/savedMedicines';

function renderEditor(medicine: KnownMedicine) {
  return <RecordScreen subject={medicine}>{() => <NoteEditor medicine={medicine} />}</RecordScreen>;
}

export default function NoteRoute() {
  return <RouteMedicine whenOnlySaved={renderEditor}>{renderEditor}</RouteMedicine>;
}
