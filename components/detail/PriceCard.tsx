import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { Wrap } from '@/components/ui/Wrap';
import { SPACE } from '@/constants/theme';
import type { Medicine } from '@/services/catalogue/medicine';
import { describePriceDate } from '@/services/sheetFields';
import { formatPrice } from '@/utils/format';

interface PriceCardProps {
  medicine: Medicine;
}

export function PriceCard({ medicine }: PriceCardProps) {
  const { t } = useTranslation();
  const priceDate = describePriceDate(medicine, t);

  return (
    <Section>
      <Wrap accessible style={styles.price}>
        <View style={styles.label}>
          <AppText variant="label">{t('sheet.field.price')}</AppText>
          {priceDate !== null && (
            <AppText variant="caption" colour="grey">
              {priceDate}
            </AppText>
          )}
        </View>
        {medicine.priceCents === null ? (
          <AppText colour="grey">{t('common.notKnown')}</AppText>
        ) : (
          <AppText variant="display" colour="blue">
            {formatPrice(t, medicine.priceCents)}
          </AppText>
        )}
      </Wrap>
    </Section>
  );
}

const styles = StyleSheet.create({
  price: { justifyContent: 'space-between', paddingVertical: SPACE.between },
  label: { maxWidth: '100%' },
});
