import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, RADIUS, SPACE } from '@/constants/theme';
import { useCoverScreens } from '@/context/SheetsContext';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetBackdrop } from './SheetBackdrop';

interface SheetProps {
  title: string;
  onClose: () => void;
  height?: `${number}%`;
  /** Buttons pinned under the content. */
  footer?: ReactNode;
  /** A SheetScroll, or one of the library's own lists. */
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Sheet({ title, onClose, height = '90%', footer, children }: SheetProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const isFocused = useIsFocused();
  const close = useEffectEvent(onClose);

  useCoverScreens();
  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
  }, []);

  useEffect(() => {
    // A reminder or a link can open another screen, which the sheet would still cover.
    if (!isFocused) close();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [isFocused]);

  return (
    <BottomSheetModal
      ref={modal}
      snapPoints={[height]}
      enableDynamicSizing={false}
      topInset={top}
      // The library's own handle and background speak English, and would hide the content from a screen reader.
      accessible={false}
      handleComponent={null}
      backgroundComponent={null}
      backdropComponent={SheetBackdrop}
      // It also fires after the slide that follows unmounting, when another sheet may be open.
      onDismiss={() => modal.current && onClose()}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { backgroundColor: palette.card, paddingBottom: bottom }]}
      >
        <View style={[styles.handle, { backgroundColor: palette.outline }]} />
        <View style={styles.header}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {children}
        {footer ? (
          <View style={[styles.footer, { borderColor: palette.chip }]}>{footer}</View>
        ) : null}
      </View>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...COLUMN,
    flex: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, marginTop: SPACE.small },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.between,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.small,
  },
  title: { flex: 1 },
  footer: { borderTopWidth: 1, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.between },
});
