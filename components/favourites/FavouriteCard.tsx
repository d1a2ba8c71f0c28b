import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MedicineCard } from '@/components/medicine/MedicineCard';
import { PackCard } from '@/components/medicine/PackCard';
import { Badge } from '@/components/ui/Badge';
import { SwipeToRemove } from '@/components/ui/SwipeToRemove';
import { Wrap } from '@/components/ui/Wrap';
import { useUnstar } from '@/hooks/useUnstar';
import type { Label } from '@/services/userData/labels';
import type { ResolvedMedicine } from '@/services/userData/savedMedicines';

interface FavouriteCardProps {
  medicine: ResolvedMedicine;
  labels: Label[];
}

export function FavouriteCard({ medicine, labels }: FavouriteCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const unstar = useUnstar();
  const { aic, current } = medicine;

  const tags = (
    <Wrap>
      {!current && <Badge icon="ban" tone="grey" label={t('favourites.gone')} />}
      {labels
        .filter(({ medicineKeys }) => medicineKeys.has(aic))
        .map(({ id, name }) => (
          <Badge key={id} icon="tag" tone="blue" label={name} />
        ))}
    </Wrap>
  );

  return (
    <SwipeToRemove key={aic} label={t('common.remove')} onRemove={() => unstar(medicine)}>
      {(accessibility) =>
        current ? (
          <MedicineCard medicine={current} {...accessibility}>
            {tags}
          </MedicineCard>
        ) : (
          <PackCard
            product={medicine}
            onPress={() => router.push(`/medicine/${aic}`)}
            {...accessibility}
          >
            {tags}
          </PackCard>
        )
      }
    </SwipeToRemove>
  );
}
