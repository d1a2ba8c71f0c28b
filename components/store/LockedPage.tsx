import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { LoadState } from '@/components/ui/LoadState';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useEntitlements } from '@/context/EntitlementsContext';
import type { ProductId } from '@/services/billing';
import { Pitch } from './Pitch';

interface LockedPageProps {
  productId: ProductId;
}

export function LockedPage({ productId }: LockedPageProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { loading } = useEntitlements();

  // Until the cache has been read, the user may well own it.
  if (loading.status !== 'ready') return <LoadState load={loading} subject="userData" />;
  return (
    <ScrollPage>
      <Pitch productId={productId}>
        <Button
          icon="unlock-alt"
          label={t('store.open')}
          onPress={() => router.push({ pathname: '/store', params: { first: productId } })}
        />
      </Pitch>
    </ScrollPage>
  );
}
