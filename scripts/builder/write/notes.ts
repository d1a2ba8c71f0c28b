import type Sqlite from 'better-sqlite3';
import type { Dataset } from '@/scripts/builder/dataset';
import { combinationKey, substancesOf } from '@/scripts/builder/substances/resolveSubstance';
import type { Substance } from '@/services/catalogue/medicine';
import { alphabetically, groupBy, unique } from '@/utils/collections';
import type { NumberedPack } from './displayOrder';
import { inserter } from './inserter';

/** Lidocaine is added to an injection to ease it, and a note names the medicine without it. */
function withoutAnaesthetic(substances: Substance[]): Substance[] {
  return substances.length > 1 ? substances.filter(({ name }) => name !== 'lidocaina') : substances;
}

export function writeNotes(sqlite: Sqlite.Database, dataset: Dataset, packs: NumberedPack[]) {
  const insertNote = inserter(sqlite, 'notes');
  const insertLink = inserter(sqlite, 'medicineNotes');
  // A note is a condition of reimbursement, so it cannot concern any other pack.
  const reimbursedByCombination = groupBy(
    packs.filter((pack) => pack.ssnReimbursed && pack.noteNumbers === null),
    (pack) => combinationKey(withoutAnaesthetic(substancesOf(pack.ingredients))),
  );

  for (const note of dataset.notes.toSorted((a, b) => alphabetically(a.number, b.number))) {
    const noteId = insertNote({ ...note });
    for (const pack of packs.filter(({ noteNumbers }) => noteNumbers?.includes(note.number))) {
      insertLink({ medicineId: pack.id, noteId, isByIngredient: false });
    }

    const combinations = unique(
      note.ingredients.map((names) =>
        combinationKey(withoutAnaesthetic(substancesOf(names.split('+')))),
      ),
    );
    for (const pack of combinations.flatMap((key) => reimbursedByCombination.get(key) ?? [])) {
      insertLink({ medicineId: pack.id, noteId, isByIngredient: true });
    }
  }
}
