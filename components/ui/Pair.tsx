import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '@/constants/theme';

const LARGE_TEXT_SCALE = 1.3;

/** Lays its children out two by two, or one under the other when the text is large. */
export function Pair({ children }: PropsWithChildren) {
  const flexBasis = useWindowDimensions().fontScale > LARGE_TEXT_SCALE ? '100%' : '40%';

  return (
    <View style={styles.grid}>
      {Children.map(Children.toArray(children), (child) => (
        <View style={[styles.cell, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.between },
  cell: { flexGrow: 1 },
});
