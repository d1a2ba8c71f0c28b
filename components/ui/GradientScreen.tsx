import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { HeaderBar } from './HeaderBar';

interface GradientScreenProps {
  title: string;
  actions?: ReactNode;
  /** Scrolling content that starts with a GradientHeading. */
  children: ReactNode;
}

export function GradientScreen({ title, actions, children }: GradientScreenProps) {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.screen, { backgroundColor: palette.page }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={{ paddingTop: top, backgroundColor: palette.headerTop }}>
        <HeaderBar title={title} actions={actions} isOnGradient />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { ...COLUMN, flex: 1 },
});
