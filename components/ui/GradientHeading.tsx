import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { SampleNotice } from './SampleNotice';

const LONG_TITLE_LENGTH = 18;

interface GradientHeadingProps {
  title: string;
  children?: ReactNode;
}

/** Scrolls away with the content, so that a long name in large text never fills the screen. */
export function GradientHeading({ title, children }: GradientHeadingProps) {
  const palette = usePalette();

  return (
    <View style={styles.heading}>
      <LinearGradient colors={[palette.headerTop, palette.headerBottom]} style={styles.gradient}>
        <AppText
          selectable
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH ? 'title' : 'display'}
          colour="onHeader"
        >
          {title}
        </AppText>
        {children}
      </LinearGradient>
      <SampleNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    marginHorizontal: -SPACE.gutter,
    marginTop: -SPACE.card,
    borderBottomLeftRadius: RADIUS.chip,
    borderBottomRightRadius: RADIUS.chip,
    overflow: 'hidden',
  },
  gradient: { gap: SPACE.small, padding: SPACE.gutter, paddingTop: SPACE.tight },
});
