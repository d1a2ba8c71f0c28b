import type Sqlite from 'better-sqlite3';
import type { Dataset } from '@/scripts/builder/dataset';
import { alphabetically, type NumberedPack } from './displayOrder';
import { inserter } from './inserter';

export function writeNotes(sqlite: Sqlite.Database, dataset: Dataset, packs: NumberedPack[]) {
  const insertNote = inserter(sqlite, 'notes');
  const insertLink = inserter(sqlite, 'medicineNotes');

  for (const note of dataset.notes.toSorted((a, b) => alphabetically(a.number, b.number))) {
    const noteId = insertNote({ ...note });
    for (const pack of packs.filter(({ noteNumbers }) => noteNumbers?.includes(note.number))) {
      insertLink({ medicineId: pack.id, noteId, isByIngredient: false });
    }
  }
}
