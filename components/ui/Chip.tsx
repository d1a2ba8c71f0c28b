import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  iconTone?: Tone;
  /** For a chip whose icon says something that its label does not. */
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  iconTone = 'grey',
  spokenLabel,
}: ChipProps) {
  const palette = usePalette();

  return (
    <Touchable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: isSelected ? palette.blue : palette.chip }]}>
        {icon && <Icon name={icon} size={14} colour={isSelected ? 'onFill' : iconTone} />}
        <AppText variant="value" colour={isSelected ? 'onFill' : 'text'} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACE.tight },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.chip,
    paddingHorizontal: SPACE.between,
    paddingVertical: SPACE.small,
  },
  label: { flexShrink: 1 },
});
