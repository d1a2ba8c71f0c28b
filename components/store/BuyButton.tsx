import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useCatalogue } from '@/context/CatalogueContext';
import { useEntitlements, useIsUnlocked } from '@/context/EntitlementsContext';
import type { Load } from '@/hooks/useLoad';
import type { ProductId, StoreProduct } from '@/services/billing';
import { countParapharmacy } from '@/services/catalogue/parapharmacy';

interface BuyButtonProps {
  productId: ProductId;
  products: Load<StoreProduct[]>;
}

export function BuyButton({ productId, products }: BuyButtonProps) {
  const { t } = useTranslation();
  const { entitlements } = useEntitlements();
  const isOwned = useIsUnlocked(productId);
  const catalogue = useCatalogue().value;
  const [attempt, setAttempt] = useState<
    'buying' | 'failed' | 'purchased' | 'cancelled' | 'pending'
  >();
  const name = t(`store.${productId}.name`);
  const price = products.value?.find((product) => product.productId === productId)?.price;
  const hasNothingToUnlock =
    productId === 'parapharmacy' && catalogue !== undefined && countParapharmacy(catalogue) === 0;

  async function buy() {
    setAttempt('buying');
    setAttempt(await entitlements.buy(productId).catch(() => 'failed' as const));
  }

  if (isOwned) return <Banner tone="blue" title={t('store.owned', { name })} />;
  if (hasNothingToUnlock || (products.status === 'ready' && price === undefined)) {
    return <Banner tone="grey" text={t('store.notOnSale')} />;
  }
  if (products.status === 'failed') return null;
  return (
    <>
      {attempt === 'pending' && (
        <Banner tone="amber" title={t('store.pending')} text={t('store.pendingHint')} />
      )}
      {attempt === 'failed' && <Banner tone="red" title={t('store.failed')} />}
      <Button
        label={
          attempt === 'failed' ? t('common.retry') : t('store.buy', { name, price: price ?? '…' })
        }
        isBusy={attempt === 'buying' || price === undefined}
        onPress={buy}
      />
    </>
  );
}
