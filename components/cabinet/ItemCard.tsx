import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PackCard } from '@/components/medicine/PackCard';
import { AppText } from '@/components/ui/AppText';
import { SwipeToRemove } from '@/components/ui/SwipeToRemove';
import type { TouchableProps } from '@/components/ui/Touchable';
import { Wrap } from '@/components/ui/Wrap';
import { useCabinets } from '@/context/CabinetsContext';
import { useDeleteItem } from '@/hooks/useDeleteItem';
import type { DatedItem } from '@/services/cabinets/items';
import { describeExpiry, describeStock, productOf } from '@/services/cabinets/itemWording';
import { ExpiryBadge } from './ExpiryBadge';

interface ItemCardProps {
  dated: DatedItem;
}

export function ItemCard({ dated }: ItemCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { isEditable } = useCabinets();
  const deleteItem = useDeleteItem();
  const { item, status } = dated;

  function renderCard(touchable?: TouchableProps) {
    return (
      <PackCard {...touchable} product={productOf(item, t)}>
        <AppText variant="small" colour="grey">
          {describeStock(item, t)}
        </AppText>
        <Wrap>
          <ExpiryBadge status={status} label={describeExpiry(dated, t)} />
        </Wrap>
      </PackCard>
    );
  }

  if (!isEditable) return renderCard();
  return (
    <SwipeToRemove key={item.id} label={t('common.delete')} onRemove={() => deleteItem(item)}>
      {(accessibility) =>
        renderCard({ ...accessibility, onPress: () => router.push(`/item/${item.id}`) })
      }
    </SwipeToRemove>
  );
}
