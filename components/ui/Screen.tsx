import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { SampleNotice } from './SampleNotice';

interface ScreenProps extends Omit<HeaderBarProps, 'isOnGradient'> {
  /** Controls that stay under the title while the content scrolls. */
  pinned?: ReactNode;
  children: ReactNode;
}

export function Screen({ pinned, children, ...header }: ScreenProps) {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();

  return (
    // Edge-to-edge Android does not resize for the keyboard, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: palette.page }]}
    >
      <View
        style={[
          styles.header,
          { paddingTop: top, backgroundColor: palette.card, borderColor: palette.chip },
        ]}
      >
        <HeaderBar {...header} />
        {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
      </View>
      <SampleNotice />
      <View style={styles.content}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { borderBottomWidth: 1 },
  pinned: {
    ...COLUMN,
    gap: SPACE.tight,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.small,
  },
  content: { ...COLUMN, flex: 1 },
});
