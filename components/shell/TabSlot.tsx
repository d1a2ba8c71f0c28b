import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

// Five labels share the width, so they cannot grow as other text does.
const MAX_TEXT_SCALE = 1.2;

interface TabSlotProps {
  icon: IconName;
  options: BottomTabNavigationOptions;
  isActive: boolean;
  onPress: () => void;
}

export function TabSlot({ icon, options, isActive, onPress }: TabSlotProps) {
  const palette = usePalette();
  const colour = isActive ? 'green' : 'grey';

  return (
    <Touchable
      // VoiceOver has no trait for "tab".
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={options.tabBarAccessibilityLabel ?? options.title}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={options.title}
      onPress={onPress}
      style={styles.slot}
    >
      <View
        collapsable={false}
        style={[
          styles.disc,
          isActive && { backgroundColor: palette.tints.green, borderColor: palette.green },
        ]}
      >
        <Icon name={icon} size={22} colour={colour} />
        {options.tabBarBadge !== undefined && (
          <View style={[styles.count, { backgroundColor: palette.red }]}>
            <AppText variant="badge" colour="onFill" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {options.tabBarBadge}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="tab"
        colour={colour}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {options.title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 2 },
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: {
    position: 'absolute',
    top: -2,
    right: -6,
    minWidth: 20,
    borderRadius: 10,
    paddingVertical: 2,
    paddingHorizontal: SPACE.tight,
    alignItems: 'center',
  },
});
