import FontAwesome from '@expo/vector-icons/FontAwesome';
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
  return <FontAwesome aria-hidden name={name} size={size} color={palette[colour]} />;
}
