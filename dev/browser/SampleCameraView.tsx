import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Wrap } from '@/components/ui/Wrap';
import { PALETTES, SPACE } from '@/constants/theme';
import type { CameraViewProps } from '@/services/camera';
import { toCode32 } from '@/utils/code32';
import { SEPARATOR } from '@/utils/gs1';

const SAMPLE_PACKS = {
  'Code 32': toCode32('099014019'),
  'GS1 box': `01020000000000151728030010L17A${SEPARATOR}716099015012`,
  'Expired box': `01020000000000151725011510L02B${SEPARATOR}716099001012`,
  'Shared EAN': '2000000010007',
  Supplement: toCode32('999105012'),
  Unknown: toCode32('012345676'),
  'Not a pack': 'HELLO',
};

/** A browser has no pack to aim at, so this offers some to "scan". */
export function SampleCameraView({ onScan }: CameraViewProps) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.view]}>
      <Wrap style={styles.packs}>
        {Object.entries(SAMPLE_PACKS).map(([label, payload]) => (
          <Chip key={label} label={label} onPress={() => onScan(payload)} />
        ))}
      </Wrap>
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    justifyContent: 'center',
    padding: 2 * SPACE.gutter,
    backgroundColor: PALETTES.light.outline,
  },
  packs: { justifyContent: 'center' },
});
