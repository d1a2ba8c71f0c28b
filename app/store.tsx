import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BuyButton } from '@/components/store/BuyButton';
import { Pitch } from '@/components/store/Pitch';
import { RestoreButton } from '@/components/store/RestoreButton';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useServices } from '@/context/ServicesContext';
import { useLoad } from '@/hooks/useLoad';
import { PRODUCT_IDS } from '@/services/billing';

export default function StoreRoute() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { first } = useLocalSearchParams<{ first?: string }>();
  const products = useLoad(useCallback(() => billing.products(), [billing]));
  const productIds = [...PRODUCT_IDS].sort((a, b) => Number(b === first) - Number(a === first));

  return (
    <Screen title={t('store.title')}>
      <ScrollPage>
        {products.status === 'failed' && (
          <Banner
            tone="amber"
            title={t('store.unreachable')}
            text={t('common.retry')}
            onPress={products.retry}
          />
        )}
        {productIds.map((productId) => (
          <Pitch key={productId} productId={productId}>
            <BuyButton productId={productId} products={products} />
          </Pitch>
        ))}
        <AppText variant="small" colour="grey">
          {t('store.terms')}
        </AppText>
        <RestoreButton />
      </ScrollPage>
    </Screen>
  );
}
