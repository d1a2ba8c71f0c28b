import { StyleSheet, View } from 'react-native';
import { RADIUS, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isSquare?: boolean;
}

export function IconDisc({ icon, tone = 'blue', size = 36, isSquare = false }: IconDiscProps) {
  const palette = usePalette();
  const shape = { width: size, height: size, borderRadius: isSquare ? RADIUS.control : size / 2 };

  return (
    <View style={[styles.disc, shape, { backgroundColor: palette.tints[tone] }]}>
      <Icon name={icon} colour={tone} size={Math.round(size * 0.45)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
