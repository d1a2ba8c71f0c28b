import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

const BRACKET = 4;
const CORNERS = [
  { top: 0, left: 0, borderTopWidth: BRACKET, borderLeftWidth: BRACKET },
  { top: 0, right: 0, borderTopWidth: BRACKET, borderRightWidth: BRACKET },
  { bottom: 0, left: 0, borderBottomWidth: BRACKET, borderLeftWidth: BRACKET },
  { bottom: 0, right: 0, borderBottomWidth: BRACKET, borderRightWidth: BRACKET },
];

export function Viewfinder() {
  const { t } = useTranslation();
  const palette = usePalette();
  const surround = [styles.surround, { backgroundColor: palette.scrim }];

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={surround} />
      <View style={styles.middle}>
        <View style={surround} />
        <View style={styles.frame}>
          {CORNERS.map((corner, index) => (
            <View
              key={index}
              style={[styles.corner, corner, { borderColor: palette.decoration }]}
            />
          ))}
        </View>
        <View style={surround} />
      </View>
      <View style={surround}>
        <View style={[styles.hint, { backgroundColor: palette.scrim }]}>
          <AppText variant="value" colour="onHeader" style={styles.hintText}>
            {t('scanner.hint')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none', overflow: 'hidden' },
  surround: { flex: 1, alignItems: 'center' },
  middle: { flexDirection: 'row', height: '34%' },
  frame: { width: '80%', maxWidth: 440 },
  corner: { position: 'absolute', width: 32, height: 32 },
  hint: {
    margin: SPACE.gutter,
    borderRadius: RADIUS.chip,
    paddingHorizontal: SPACE.card,
    paddingVertical: SPACE.small,
  },
  hintText: { textAlign: 'center' },
});
