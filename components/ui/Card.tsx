import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOW, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends TouchableProps {
  children: ReactNode;
}

export function Card({ style, children, ...touchable }: CardProps) {
  const palette = usePalette();
  const look = [styles.card, { backgroundColor: palette.card }, style];

  if (!touchable.onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable {...touchable} style={look}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACE.card, gap: SPACE.small, boxShadow: SHADOW },
});
