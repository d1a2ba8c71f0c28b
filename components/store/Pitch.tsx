import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SPACE } from '@/constants/theme';
import { useCatalogue } from '@/context/CatalogueContext';
import type { ProductId } from '@/services/billing';
import { countParapharmacy } from '@/services/catalogue/parapharmacy';

interface PitchProps {
  productId: ProductId;
  /** The button under the features. */
  children: ReactNode;
}

export function Pitch({ productId, children }: PitchProps) {
  const { t } = useTranslation();
  const catalogue = useCatalogue().value;
  const count = catalogue ? countParapharmacy(catalogue) : 0;
  const isCabinets = productId === 'cabinets';

  return (
    <View style={styles.pitch}>
      <View style={styles.title}>
        <IconDisc
          icon={isCabinets ? 'medkit' : 'leaf'}
          tone={isCabinets ? 'blue' : 'green'}
          size={80}
        />
        <AppText role="heading" variant="display">
          {t(`store.${productId}.name`)}
        </AppText>
        <AppText colour="grey" style={styles.tagline}>
          {t(`store.${productId}.tagline`)}
        </AppText>
      </View>
      {isCabinets ? (
        <Section>
          <Row
            icon="bell"
            tone="amber"
            title={t('store.cabinets.reminders')}
            subtitle={t('store.cabinets.remindersText')}
          />
          <Row
            icon="barcode"
            tone="purple"
            title={t('store.cabinets.scan')}
            subtitle={t('store.cabinets.scanText')}
          />
          <Row
            icon="home"
            tone="green"
            title={t('store.cabinets.anything')}
            subtitle={t('store.cabinets.anythingText')}
          />
        </Section>
      ) : (
        <Section>
          {count > 0 && (
            <Row
              icon="search"
              title={t('browse.products', { count })}
              subtitle={t('store.parapharmacy.productsText')}
            />
          )}
          <Row
            icon="file-text-o"
            tone="purple"
            title={t('store.parapharmacy.sheets')}
            subtitle={t('store.parapharmacy.sheetsText')}
          />
        </Section>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: SPACE.between },
  title: { alignItems: 'center', gap: SPACE.tight },
  tagline: { textAlign: 'center' },
});
