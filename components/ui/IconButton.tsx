import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  look?: 'tinted' | 'bare' | 'onHeader';
  isSelected?: boolean;
  isDisabled?: boolean;
}

const ICON_COLOURS = { tinted: 'blue', bare: 'grey', onHeader: 'onHeader' } as const;

export function IconButton({
  icon,
  label,
  onPress,
  look = 'tinted',
  isSelected,
  isDisabled,
}: IconButtonProps) {
  const palette = usePalette();
  const backgrounds = {
    tinted: palette.tints.blue,
    bare: undefined,
    onHeader: palette.headerButton,
  };

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.disc, { backgroundColor: backgrounds[look] }]}
    >
      <Icon name={icon} size={18} colour={ICON_COLOURS[look]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: TOUCH_TARGET / 2, alignItems: 'center', justifyContent: 'center' },
});
