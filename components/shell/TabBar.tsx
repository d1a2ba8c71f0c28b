import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { COLUMN, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { TabSlot } from './TabSlot';

const ICONS: Record<string, IconName> = {
  index: 'search',
  browse: 'sitemap',
  favourites: 'star',
  cabinets: 'medkit',
  more: 'ellipsis-h',
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const palette = usePalette();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const isBlurred = Platform.OS === 'ios';

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { borderColor: palette.decoration, paddingBottom: insets.bottom }]}
    >
      {isBlurred && <BlurView intensity={60} style={StyleSheet.absoluteFill} />}
      <LinearGradient
        colors={[palette.tints.blue, palette.card]}
        style={[StyleSheet.absoluteFill, isBlurred && styles.translucent]}
      />
      <View role="tablist" style={styles.slots}>
        {state.routes.map((route, index) => (
          <TabSlot
            key={route.key}
            icon={ICONS[route.name]}
            options={descriptors[route.key].options}
            isActive={state.index === index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  translucent: { opacity: 0.92 },
  slots: { ...COLUMN, flexDirection: 'row', paddingVertical: SPACE.tight },
});
