import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { describeSaveFailure } from '@/services/refusal';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface NamePromptProps {
  title: string;
  initialName?: string;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Stays open, with the name as typed, when it is refused or cannot be written. */
export function NamePrompt({ title, initialName = '', onSave, onClose }: NamePromptProps) {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  const [name, setName] = useState(initialName.slice(0, MAX_NAME_LENGTH));
  const [error, setError] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  async function save() {
    setIsSaving(true);
    try {
      await onSave(name);
      onClose();
    } catch (failure) {
      setError(describeSaveFailure(failure, t));
      setIsSaving(false);
    }
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      // On Android `autoFocus` comes before the dialog's window exists, and raises no keyboard.
      onShow={() => field.current?.focus()}
      confirm={<Button label={t('common.save')} isBusy={isSaving} onPress={save} />}
    >
      <TextField
        ref={field}
        label={t('common.chooseName')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        maxLength={MAX_NAME_LENGTH}
        error={error}
        selectTextOnFocus
        enterKeyHint="done"
      />
    </Dialog>
  );
}
