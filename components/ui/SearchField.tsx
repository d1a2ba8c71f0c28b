import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_QUERY_LENGTH } from '@/constants/limits';
import { FONTS, RADIUS, SPACE, TYPE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  placeholder?: string;
  isPill?: boolean;
  autoFocus?: boolean;
  /** Buttons after the clear button. */
  children?: ReactNode;
}

export function SearchField({
  label,
  value,
  onChange,
  onSubmit,
  placeholder = label,
  isPill = false,
  autoFocus,
  children,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <View
      style={[
        styles.field,
        isPill && styles.pill,
        { backgroundColor: palette.page, borderColor: palette.outline },
      ]}
    >
      <Icon name="search" colour="grey" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoFocus={autoFocus}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit?.()}
        placeholder={placeholder}
        placeholderTextColor={palette.grey}
        maxLength={MAX_QUERY_LENGTH}
        // The keyboard must never swap one drug name for another.
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.input, { color: palette.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="times-circle"
          look="bare"
          label={t('common.clearText')}
          onPress={() => onChange('')}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.control,
    paddingLeft: SPACE.card,
    paddingRight: 2,
  },
  pill: { borderRadius: RADIUS.sheet },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: SPACE.between,
    fontFamily: FONTS.regular,
    fontSize: TYPE.body.fontSize,
  },
});
