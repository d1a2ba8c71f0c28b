import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLUMN, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface HeaderBarProps {
  title: string;
  /** Stands in place of the back button. A tab with nothing there passes null. */
  leading?: ReactNode;
  actions?: ReactNode;
  isOnGradient?: boolean;
}

export function HeaderBar({ title, leading, actions, isOnGradient = false }: HeaderBarProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <View style={styles.bar}>
      {leading === undefined ? (
        <IconButton
          icon="arrow-left"
          look={isOnGradient ? 'onHeader' : 'tinted'}
          label={t('common.back')}
          onPress={goBack}
        />
      ) : (
        leading
      )}
      <AppText
        role="heading"
        aria-hidden={title === ''}
        variant="title"
        colour={isOnGradient ? 'onHeader' : 'text'}
        // The bar does not scroll, so it must leave room for the screen under it.
        numberOfLines={isOnGradient ? 1 : 2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.between,
    minHeight: TOUCH_TARGET + 2 * SPACE.small,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.small,
  },
  title: { flex: 1 },
});
