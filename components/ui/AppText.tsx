import { Text, type TextProps } from 'react-native';
import { TYPE, type Colour } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  colour?: Colour;
}

export function AppText({ variant = 'body', colour = 'text', style, ...props }: AppTextProps) {
  const palette = usePalette();
  return <Text {...props} style={[TYPE[variant], { color: palette[colour] }, style]} />;
}
