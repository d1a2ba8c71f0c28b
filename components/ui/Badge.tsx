import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface BadgeLook {
  icon: IconName;
  /** "black" is for the black triangle, which stays black in the dark scheme too. */
  tone: Tone | 'black';
}

interface BadgeProps extends BadgeLook {
  label: string;
}

export function Badge({ icon, tone, label }: BadgeProps) {
  const palette = usePalette();
  const backgroundColor = tone === 'black' ? palette.paleChip : palette.tints[tone];

  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} size={tone === 'black' ? 16 : 12} colour={tone} />
      <AppText variant="badge" colour={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 6,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.small,
    paddingVertical: SPACE.tight,
  },
  label: { flexShrink: 1 },
});
