import type Sqlite from 'better-sqlite3';
import type { Dataset } from '@/scripts/builder/dataset';
import { combinationKey, substancesOf } from '@/scripts/builder/substances/resolveSubstance';
import { alphabetically, groupBy, unique } from '@/utils/collections';
import type { NumberedPack } from './displayOrder';
import { inserter } from './inserter';

export function writeNotes(sqlite: Sqlite.Database, dataset: Dataset, packs: NumberedPack[]) {
  const insertNote = inserter(sqlite, 'notes');
  const insertLink = inserter(sqlite, 'medicineNotes');
  // A note is a condition of reimbursement, so it cannot concern any other pack.
  const reimbursedByCombination = groupBy(
    packs.filter((pack) => pack.ssnReimbursed && pack.noteNumbers === null),
    (pack) => combinationKey(substancesOf(pack.ingredients)),
  );

  for (const note of dataset.notes.toSorted((a, b) => alphabetically(a.number, b.number))) {
    const noteId = insertNote({ ...note });
    for (const pack of packs.filter(({ noteNumbers }) => noteNumbers?.includes(note.number))) {
      insertLink({ medicineId: pack.id, noteId, isByIngredient: false });
    }

    const combinations = unique(
      note.ingredients.map((names) => combinationKey(substancesOf(names.split('+')))),
    );
    for (const pack of combinations.flatMap((key) => reimbursedByCombination.get(key) ?? [])) {
      insertLink({ medicineId: pack.id, noteId, isByIngredient: true });
    }
  }
}
