import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { TouchableProps } from './Touchable';

interface SwipeToRemoveProps {
  label: string;
  onRemove: () => void;
  /** Gets the props that offer the same action to a screen reader. */
  children: (
    accessibility: Pick<TouchableProps, 'accessibilityActions' | 'onAccessibilityAction'>,
  ) => ReactNode;
}

/** In a list, key it by its item, so that a recycled row never starts half swiped. */
export function SwipeToRemove({ label, onRemove, children }: SwipeToRemoveProps) {
  const palette = usePalette();

  return (
    <Swipeable
      rightThreshold={80}
      onSwipeableOpen={() => onRemove()}
      containerStyle={styles.container}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: palette.red }]}>
          <Icon name="trash" size={20} colour="onFill" />
          <AppText variant="badge" colour="onFill">
            {label}
          </AppText>
        </View>
      )}
    >
      {children({
        accessibilityActions: [{ name: 'remove', label }],
        onAccessibilityAction: () => onRemove(),
      })}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  action: {
    minWidth: 96,
    marginLeft: SPACE.small,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
  },
});
