import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useCatalogue } from '@/context/CatalogueContext';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';

export function SampleNotice() {
  const { t } = useTranslation();
  const palette = usePalette();
  const catalogue = useCatalogue().value;

  if (!catalogue?.meta.sample) return null;
  return (
    <AppText
      variant="badge"
      colour="amber"
      style={[styles.strip, { backgroundColor: palette.tints.amber }]}
    >
      {t('common.sampleData')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  strip: { textAlign: 'center', paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.tight },
});
