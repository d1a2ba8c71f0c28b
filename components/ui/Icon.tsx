import FontAwesome from '@expo/vector-icons/FontAwesome';
import { StyleSheet } from 'react-native';
import type { Colour } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

export type IconName = keyof typeof FontAwesome.glyphMap;

interface IconProps {
  name: IconName;
  colour: Colour;
  size?: number;
}

/** Always decoration: the control or the text beside it carries the meaning. */
export function Icon({ name, colour, size = 16 }: IconProps) {
  const palette = usePalette();
  const style = name === 'toggle-on' && styles.capsule;
  return <FontAwesome aria-hidden name={name} size={size} color={palette[colour]} style={style} />;
}

const styles = StyleSheet.create({
  // FontAwesome has no capsule. Tilted, its switch reads as one and not as a control.
  capsule: { transform: [{ rotate: '-45deg' }] },
});
