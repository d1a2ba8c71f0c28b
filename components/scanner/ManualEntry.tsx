import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { MAX_QUERY_LENGTH } from '@/constants/limits';

interface ManualEntryProps {
  onSubmit: (code: string) => void;
}

export function ManualEntry({ onSubmit }: ManualEntryProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');

  return (
    <TextField
      label={t('scanner.code')}
      placeholder={t('scanner.codePlaceholder')}
      value={code}
      onChangeText={setCode}
      onSubmitEditing={() => onSubmit(code)}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="search"
    >
      <IconButton
        icon="arrow-right"
        label={t('scanner.lookUp')}
        isDisabled={code.trim() === ''}
        onPress={() => onSubmit(code)}
      />
    </TextField>
  );
}
