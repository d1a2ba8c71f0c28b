import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FONTS, RADIUS, SPACE, TYPE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  maxLength: number;
  ref?: Ref<TextInput>;
  hint?: string;
  error?: string;
  /** A button beside the field. */
  children?: ReactNode;
}

export function TextField({ label, hint, error, children, ...input }: TextFieldProps) {
  const palette = usePalette();
  const colours = {
    color: palette.text,
    backgroundColor: palette.page,
    borderColor: error ? palette.red : palette.outline,
  };

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <View style={styles.line}>
        <TextInput
          {...input}
          aria-label={label}
          placeholderTextColor={palette.grey}
          style={[styles.input, colours]}
        />
        {children}
      </View>
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <AppText variant="caption" colour="grey">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.between,
    fontFamily: FONTS.regular,
    fontSize: TYPE.body.fontSize,
  },
});
