import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  look?: 'filled' | 'tinted' | 'text';
  tone?: Tone;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  look = 'filled',
  tone = 'blue',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const palette = usePalette();
  const colour = look === 'filled' ? 'onFill' : tone;
  const backgroundColor = { filled: palette[tone], tinted: palette.tints[tone], text: undefined }[
    look
  ];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, look !== 'text' && styles.boxed, { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator color={palette[colour]} />}
      {icon && !isBusy && <Icon name={icon} colour={colour} />}
      <AppText variant={look === 'text' ? 'label' : 'strong'} colour={colour} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
  },
  boxed: {
    minHeight: 52,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.card,
    paddingVertical: SPACE.small,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
