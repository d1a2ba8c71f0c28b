import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Wrap } from '@/components/ui/Wrap';
import type { MedicineSummary } from '@/services/catalogue/medicine';
import { formatPrice } from '@/utils/format';
import { MedicineBadges } from './MedicineBadges';
import { PackCard, type PackCardProps } from './PackCard';

interface MedicineCardProps extends Omit<PackCardProps, 'product'> {
  medicine: MedicineSummary;
}

/** Opens the medicine's sheet, unless it is given something else to do. */
export function MedicineCard({ medicine, children, ...touchable }: MedicineCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { aic, form, manufacturer, priceCents } = medicine;

  return (
    <PackCard product={medicine} onPress={() => router.push(`/medicine/${aic}`)} {...touchable}>
      <Wrap style={styles.facts}>
        <View style={styles.origin}>
          {form !== null && (
            <AppText variant="small" colour="grey">
              {form}
            </AppText>
          )}
          {manufacturer !== null && (
            <AppText variant="caption" colour="grey">
              {manufacturer}
            </AppText>
          )}
        </View>
        {priceCents === null ? (
          <AppText variant="caption" colour="grey">
            {t('sheet.noPrice')}
          </AppText>
        ) : (
          <AppText variant="strong" colour="blue">
            {formatPrice(t, priceCents)}
          </AppText>
        )}
      </Wrap>
      <MedicineBadges medicine={medicine} />
      {children}
    </PackCard>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-end', justifyContent: 'flex-end' },
  origin: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 2 },
});
