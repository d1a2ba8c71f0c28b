import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  /** Spoken before each option, where "Yes" alone would say nothing. */
  subject?: string;
  options: { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({ subject, options, value, onChange }: SegmentsProps<Value>) {
  const palette = usePalette();

  return (
    <View role="radiogroup" style={[styles.group, { backgroundColor: palette.chip }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={subject ? `${subject}: ${option.label}` : option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: palette.blue }]}
          >
            <AppText
              variant={isSelected ? 'label' : 'value'}
              colour={isSelected ? 'onFill' : 'text'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: RADIUS.control },
  segment: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    padding: SPACE.tight,
  },
  label: { textAlign: 'center' },
});
