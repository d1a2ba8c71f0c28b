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
  const isSaved = draft === undefined || draft === savedDraft;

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
    text: (draft ?? stored).text,
    lostTexts: stored.lostTexts,
    isSaved,
    hasFailed,
    flush,
    setText: (text: string) => setDraft({ text, editedBy: (draft ?? stored).editedBy }),
    followStoredNote: () => setDraft(undefined),
  };
}
