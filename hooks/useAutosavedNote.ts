import { useEffect, useEffectEvent, useState } from 'react';
import { useUserData } from '@/context/UserDataContext';
import { saveNote, type NoteDraft } from '@/services/userData/notes';
import type { KnownMedicine } from '@/services/userData/savedMedicines';
import { useAppState } from './useAppState';
import { useNote } from './useNote';

const AUTOSAVE_MS = 800;

/** Follows the stored note until the user types. From then on, nothing replaces their text. */
export function useAutosavedNote(medicine: KnownMedicine) {
  const { store } = useUserData();
  const stored = useNote(medicine.aic);
  const [draft, setDraft] = useState<NoteDraft>();
  const [savedDraft, setSavedDraft] = useState<NoteDraft>();
  const [hasFailed, setHasFailed] = useState(false);
  const { text } = draft ?? stored;
  // A note that arrived from another device may have replaced a draft that was already saved.
  const isSaved =
    draft === undefined || (draft === savedDraft && text.trim() === stored.text.trim());

  async function flush(): Promise<boolean> {
    if (isSaved) return true;
    const succeeded = await saveNote(store, medicine, draft).then(
      () => true,
      () => false,
    );
    if (succeeded) setSavedDraft(draft);
    setHasFailed(!succeeded);
    return succeeded;
  }

  const autosave = useEffectEvent(flush);
  useEffect(() => {
    const timer = setTimeout(() => autosave(), AUTOSAVE_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useAppState('away', flush);

  return {
    text,
    lostTexts: stored.lostTexts.filter((lost) => lost !== text),
    isSaved,
    hasFailed,
    flush,
    setText: (typed: string) => setDraft({ text: typed, editedBy: (draft ?? stored).editedBy }),
    followStoredNote: () => setDraft(undefined),
  };
}
