import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { derivedId } from '@/services/records/derivedId';
import { edited, tombstoned } from '@/services/records/edits';
import type { RecordStore } from '@/services/records/recordStore';
import type { AnyRecord } from '@/services/records/schemas';
import { Refusal } from '@/services/refusal';
import { referenceTo, type KnownMedicine } from './savedMedicines';

export interface NoteDraft {
  text: string;
  /** Of the version that the user started from, which may no longer be the stored one. */
  editedBy: AnyRecord['editedBy'];
}

export function noteIdOf(aic: string): string {
  return derivedId('note', aic);
}

export function readNote(store: RecordStore, aic: string) {
  const id = noteIdOf(aic);
  const entry = store.entry(id);
  return {
    text: store.find('note', id)?.text ?? '',
    editedBy: entry?.record.editedBy,
    lostTexts: entry?.local?.lostTexts ?? [],
  };
}

/** An empty text deletes the note. */
export async function saveNote(
  store: RecordStore,
  medicine: KnownMedicine,
  draft: NoteDraft,
): Promise<void> {
  const { text } = draft;
  if (text.length > MAX_NOTE_LENGTH) throw new Refusal('noteTooLong');
  const id = noteIdOf(medicine.aic);
  const installId = await store.environment.readInstallId();

  await store.write(() => {
    const lastEdit = store.entry(id)?.record.editedBy?.[installId] ?? 0;
    const editedBy = {
      ...draft.editedBy,
      [installId]: Math.max(store.environment.now(), lastEdit + 1),
    };
    if (text.trim() !== '')
      return [edited(store, { id, type: 'note', editedBy, text, ...referenceTo(medicine) })];
    return store.find('note', id) ? [tombstoned(store, { id, type: 'note', editedBy })] : [];
  });
}

function setLostTexts(store: RecordStore, aic: string, lostTexts: string[]): Promise<void> {
  return store.writeLocal(new Map([[noteIdOf(aic), { lostTexts }]]));
}

export function discardLostText(store: RecordStore, aic: string, text: string): Promise<void> {
  return setLostTexts(
    store,
    aic,
    readNote(store, aic).lostTexts.filter((lost) => lost !== text),
  );
}

/** Swaps the two texts, so that restoring one never loses the other. */
export async function restoreLostText(
  store: RecordStore,
  medicine: KnownMedicine,
  text: string,
): Promise<void> {
  const note = readNote(store, medicine.aic);
  if (note.text !== '') await setLostTexts(store, medicine.aic, [...note.lostTexts, note.text]);
  await saveNote(store, medicine, { text, editedBy: note.editedBy });
  await discardLostText(store, medicine.aic, text);
}
