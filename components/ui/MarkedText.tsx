import { Fragment } from 'react';
import { StyleSheet, Text } from 'react-native';
import { FONTS } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import type { Span } from '@/utils/findInText';
import { AppText, type AppTextProps } from './AppText';

interface MarkedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  hits: Span[];
  currentStart?: number;
}

export function MarkedText({ text, hits, currentStart, ...props }: MarkedTextProps) {
  const palette = usePalette();
  const hitLook = { backgroundColor: palette.hit, color: palette.text };
  const currentLook = [
    styles.current,
    { backgroundColor: palette.currentHit, color: palette.black },
  ];

  return (
    <AppText {...props}>
      {hits.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(hits[index - 1]?.end ?? 0, start)}
          <Text style={[styles.hit, start === currentStart ? currentLook : hitLook]}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(hits.at(-1)?.end ?? 0)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hit: { fontFamily: FONTS.semibold },
  current: { textDecorationLine: 'underline' },
});
