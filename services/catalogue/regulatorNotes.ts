import { collapseSpaces } from '@/utils/text';
import { isVisible, type Catalogue } from './catalogue';
import { where } from './database';
import type { Listing } from './listing';

const OPENING_LENGTH = 160;

export interface RegulatorNoteSummary {
  number: string;
  /** A note has no title, but its first words name its medicines. */
  opening: string;
  packCount: number;
}

export interface RegulatorNote {
  number: string;
  source: string | null;
  paragraphs: string[];
  isLinkedByIngredient: boolean;
  medicines: Listing;
}

export async function readRegulatorNotes(catalogue: Catalogue): Promise<RegulatorNoteSummary[]> {
  const { sql, params } = isVisible(catalogue, 'medicineId');
  const notes = await catalogue.database.all<RegulatorNoteSummary>(
    `SELECT number, substr(text, 1, ?) AS opening,
       (SELECT count(*) FROM medicineNotes WHERE noteId = n.id AND ${sql}) AS packCount
     FROM notes n ORDER BY id`,
    [OPENING_LENGTH, ...params],
  );
  return notes.map((note) => ({ ...note, opening: collapseSpaces(note.opening) }));
}

export async function findRegulatorNote(
  { database }: Catalogue,
  number: string,
): Promise<RegulatorNote | null> {
  const rows = await database.all<{
    id: number;
    source: string | null;
    text: string;
    byIngredient: number | null;
  }>(
    `SELECT id, source, text, (SELECT max(isByIngredient) FROM medicineNotes WHERE noteId = n.id) AS byIngredient
     FROM notes n WHERE number = ?`,
    [number],
  );
  const row = rows.at(0);
  if (!row) return null;
  return {
    number,
    source: row.source,
    paragraphs: row.text.split(/\s*\n\s*/),
    isLinkedByIngredient: row.byIngredient === 1,
    medicines: {
      conditions: [
        where('m.id IN (SELECT medicineId FROM medicineNotes WHERE noteId = ?)', row.id),
      ],
    },
  };
}
