import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Section';
import { Wrap } from '@/components/ui/Wrap';
import { SPACE } from '@/constants/theme';
import { substitutionWarning } from '@/services/catalogue/equivalents';
import type { Medicine } from '@/services/catalogue/medicine';
import { describePriceDate } from '@/services/priceWording';
import { priceFields } from '@/services/sheetFields';
import { FieldRow } from './FieldRow';

interface PriceCardProps {
  medicine: Medicine;
}

export function PriceCard({ medicine }: PriceCardProps) {
  const { t } = useTranslation();
  const [price, ...referenceFields] = priceFields(medicine, t);
  const priceDate = describePriceDate(medicine, t);
  const warning = substitutionWarning(medicine);

  return (
    <View style={styles.stack}>
      <Section>
        <Wrap accessible style={styles.price}>
          <View style={styles.label}>
            <AppText variant="label">{price.label}</AppText>
            {priceDate !== null && (
              <AppText variant="caption" colour="grey">
                {priceDate}
              </AppText>
            )}
          </View>
          <AppText
            variant={price.isKnown ? 'display' : 'body'}
            colour={price.isKnown ? 'blue' : 'grey'}
          >
            {price.value}
          </AppText>
        </Wrap>
        {referenceFields.map((field) => (
          <FieldRow key={field.key} field={field} />
        ))}
      </Section>
      {warning !== null && (
        <Banner tone="amber" title={t('equivalents.substitutionWarning')} text={warning} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.between },
  price: { justifyContent: 'space-between', paddingVertical: SPACE.between },
  label: { maxWidth: '100%' },
});
