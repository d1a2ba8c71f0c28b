import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Screen } from '@/components/ui/Screen';
import { Wrap } from '@/components/ui/Wrap';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { RADIUS, SPACE, TYPE } from '@/constants/theme';
import { useAutosavedNote } from '@/hooks/useAutosavedNote';
import { useBottomInset } from '@/hooks/useBottomInset';
import { usePalette } from '@/hooks/usePalette';
import type { KnownMedicine } from '@/services/userData/savedMedicines';
import { LostText } from './LostText';

interface NoteEditorProps {
  medicine: KnownMedicine;
}

export function NoteEditor({ medicine }: NoteEditorProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const paddingBottom = useBottomInset();
  const note = useAutosavedNote(medicine);
  const [isDeleting, setIsDeleting] = useState(false);
  const { text } = note;
  const isFull = text.length >= MAX_NOTE_LENGTH;
  const lostText = note.lostTexts.at(-1);

  return (
    <Screen
      title={medicine.name}
      actions={
        text !== '' && (
          <IconButton icon="trash" label={t('notes.delete')} onPress={() => setIsDeleting(true)} />
        )
      }
    >
      <View style={[styles.page, { paddingBottom }]}>
        {note.hasFailed && (
          <Banner
            tone="red"
            title={t('notes.notSaved')}
            text={t('notes.notSavedHint')}
            onPress={note.flush}
          />
        )}
        {lostText !== undefined && (
          <LostText
            medicine={medicine}
            text={lostText}
            saveCurrent={note.flush}
            onRestored={note.followStoredNote}
          />
        )}
        <TextInput
          multiline
          autoFocus={text === ''}
          aria-label={t('notes.mine')}
          placeholder={t('notes.placeholder')}
          placeholderTextColor={palette.grey}
          value={text}
          onChangeText={note.setText}
          maxLength={MAX_NOTE_LENGTH}
          style={[
            styles.input,
            { color: palette.text, backgroundColor: palette.card, borderColor: palette.outline },
          ]}
        />
        <Wrap style={styles.status}>
          <AppText variant="caption" colour="grey">
            {t(note.isSaved && text !== '' ? 'notes.saved' : 'notes.autosaves')}
          </AppText>
          <AppText variant="caption" colour={isFull ? 'red' : 'grey'}>
            {t(isFull ? 'notes.full' : 'notes.length', {
              length: text.length,
              max: MAX_NOTE_LENGTH,
            })}
          </AppText>
        </Wrap>
      </View>
      {isDeleting && (
        <ConfirmDialog
          title={t('notes.delete')}
          text={t('notes.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={() => note.setText('')}
          onClose={() => setIsDeleting(false)}
        />
      )}
      <LeaveGuard hasUnsavedInput={!note.isSaved} mayLeave={note.flush} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: SPACE.small, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.card },
  input: {
    ...TYPE.body,
    flex: 1,
    padding: SPACE.card,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    textAlignVertical: 'top',
  },
  status: { justifyContent: 'space-between' },
});
