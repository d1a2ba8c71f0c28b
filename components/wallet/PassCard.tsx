import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { GradientHeading } from '@/components/ui/GradientHeading';
import { GradientScreen } from '@/components/ui/GradientScreen';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import type { Medicine } from '@/services/catalogue/medicine';
import { passFactsOf } from '@/services/wallet';
import { Barcode } from './Barcode';

interface PassCardProps {
  medicine: Medicine;
}

export function PassCard({ medicine }: PassCardProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  // The heading carries the sample warning here.
  const { name, fields, barcode, printedCode } = passFactsOf(medicine, { sample: false }, t);

  return (
    <GradientScreen title="">
      <ScrollPage>
        <GradientHeading title={name}>
          {fields.map(({ key, label, value }) => (
            <View key={key} accessible>
              <AppText variant="caption" colour="onHeader">
                {label}
              </AppText>
              <AppText variant="subheading" colour="onHeader">
                {value}
              </AppText>
            </View>
          ))}
        </GradientHeading>
        {/* Black on white in the dark scheme too, or a scanner could not read it. */}
        <Card style={[styles.card, { backgroundColor: palette.paper }]}>
          <Barcode code32={barcode} />
          <AppText selectable variant="display" colour="black" style={styles.code}>
            {printedCode}
          </AppText>
        </Card>
        <AppText variant="small" colour="grey" style={styles.hint}>
          {t('wallet.cardHint')}
        </AppText>
      </ScrollPage>
    </GradientScreen>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.tight, paddingVertical: SPACE.section },
  code: { textAlign: 'center' },
  hint: { textAlign: 'center' },
});
