import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { derivedId } from '@/services/records/derivedId';
import { edited, tombstoned } from '@/services/records/edits';
import type { Entry } from '@/services/records/entries';
import { newestFirst } from '@/services/records/historyCap';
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
    lostTexts: entry?.local?.lost?.texts ?? [],
  };
}

/** Newest first, including a deleted note that has a lost text to restore. */
export function listNotes(store: RecordStore) {
  const records = store.all().filter(({ type }) => type === 'note');
  return records.sort(newestFirst).flatMap(({ id }) => {
    const note = store.find('note', id);
    const lost = store.entry(id)?.local?.lost;
    const about = note ?? lost;
    return about ? { ...about, text: note?.text ?? '', hasLostText: lost !== undefined } : [];
  });
}

function withLostTexts({ record, local }: Entry, change: (texts: string[]) => string[]): Entry {
  const texts = change(local?.lost?.texts ?? []);
  return {
    record,
    local: {
      ...local,
      lost: local?.lost && texts.length > 0 ? { ...local.lost, texts } : undefined,
    },
  };
}

function changeLostTexts(
  store: RecordStore,
  aic: string,
  change: (texts: string[]) => string[],
): Promise<void> {
  return store.write(() => {
    const entry = store.entry(noteIdOf(aic));
    return entry ? [withLostTexts(entry, change)] : [];
  });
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
    if (text.trim() === '')
      return store.find('note', id) ? [tombstoned(store, { id, type: 'note', editedBy })] : [];

    const entry = edited(store, { id, type: 'note', editedBy, text, ...referenceTo(medicine) });
    return [withLostTexts(entry, (texts) => texts.filter((lost) => lost !== text))];
  });
}

export function discardLostText(store: RecordStore, aic: string, text: string): Promise<void> {
  return changeLostTexts(store, aic, (texts) => texts.filter((lost) => lost !== text));
}

/** Swaps the two texts, so that restoring one never loses the other. */
export async function restoreLostText(
  store: RecordStore,
  medicine: KnownMedicine,
  text: string,
): Promise<void> {
  const current = readNote(store, medicine.aic);
  if (current.text !== '')
    await changeLostTexts(store, medicine.aic, (texts) => [...texts, current.text]);
  await saveNote(store, medicine, { text, editedBy: current.editedBy });
}
