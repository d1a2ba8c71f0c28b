import { StyleSheet, Switch, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'subtitleLines' | 'icon' | 'tone' | 'disabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, so the switch in it is only a picture. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps) {
  const palette = usePalette();

  return (
    <Row
      {...row}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.picture}>
          <Switch
            value={isOn}
            trackColor={{ true: palette.blue, false: palette.outline }}
            thumbColor={palette.paper}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});
