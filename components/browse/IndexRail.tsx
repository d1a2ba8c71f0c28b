import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

interface IndexRailProps {
  letters: string[];
  onChoose: (letter: string) => void;
}

/** One control that is touched or dragged: a whole alphabet of buttons would not fit. */
export function IndexRail({ letters, onChoose }: IndexRailProps) {
  const { t } = useTranslation();
  const marginBottom = useBottomInset();
  const [height, setHeight] = useState(1);
  const [position, setPosition] = useState(0);

  function choose(wanted: number) {
    const clamped = Math.max(0, Math.min(letters.length - 1, wanted));
    setPosition(clamped);
    onChoose(letters[clamped]);
  }

  function positionOf({ nativeEvent }: GestureResponderEvent) {
    return Math.floor((nativeEvent.locationY / height) * letters.length);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('browse.index')}
      aria-valuetext={letters[position]}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        choose(position + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => choose(positionOf(event))}
      onResponderMove={(event) => positionOf(event) !== position && choose(positionOf(event))}
      style={[styles.rail, { marginBottom }]}
    >
      {letters.map((letter) => (
        <AppText key={letter} variant="badge" colour="blue" allowFontScaling={false}>
          {letter}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    width: TOUCH_TARGET,
    marginLeft: -SPACE.gutter,
    marginTop: SPACE.card,
    alignItems: 'center',
    justifyContent: 'space-around',
    pointerEvents: 'box-only',
  },
});
