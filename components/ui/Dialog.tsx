import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { Button } from './Button';
import { Pair } from './Pair';

interface DialogProps {
  title: string;
  onClose: () => void;
  onShow?: () => void;
  /** The button beside Cancel. */
  confirm: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, onClose, onShow, confirm, children }: DialogProps) {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onShow={onShow}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: palette.scrim }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <View style={[styles.dialog, { backgroundColor: palette.card }]}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
            <Pair>
              <Button look="tinted" label={t('common.cancel')} onPress={onClose} />
              {confirm}
            </Pair>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 48 },
  dialog: {
    width: '90%',
    maxWidth: 420,
    gap: SPACE.card,
    padding: SPACE.gutter,
    borderRadius: RADIUS.chip,
  },
});
