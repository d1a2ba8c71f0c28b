import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MedicineCard } from '@/components/medicine/MedicineCard';
import { PackCard } from '@/components/medicine/PackCard';
import { Badge } from '@/components/ui/Badge';
import { SwipeToRemove } from '@/components/ui/SwipeToRemove';
import { Wrap } from '@/components/ui/Wrap';
import { useUserData } from '@/context/UserDataContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useUnstar } from '@/hooks/useUnstar';
import { detachLabel, type Label } from '@/services/userData/labels';
import type { ResolvedMedicine } from '@/services/userData/savedMedicines';

interface FavouriteCardProps {
  medicine: ResolvedMedicine;
  labels: Label[];
  /** The label whose list the card is in. */
  shownUnder: Label | undefined;
}

export function FavouriteCard({ medicine, labels, shownUnder }: FavouriteCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const unstar = useUnstar();
  const { store } = useUserData();
  const { attemptWithUndo } = useAttempt();
  const { aic, current } = medicine;
  const ownLabels = labels.filter(({ medicineKeys }) => medicineKeys.has(aic));

  /** Taking it off one person's list must not take it, and its warnings, off another's. */
  function remove() {
    if (!shownUnder || ownLabels.length === 1) return unstar(medicine);
    return attemptWithUndo(
      detachLabel(store, aic, shownUnder),
      t('favourites.unlabelled', { name: medicine.name, label: shownUnder.name }),
    );
  }

  const tags = (
    <Wrap>
      {!current && <Badge icon="ban" tone="grey" label={t('favourites.gone')} />}
      {ownLabels.map(({ id, name }) => (
        <Badge key={id} icon="tag" tone="blue" label={name} />
      ))}
    </Wrap>
  );

  return (
    <SwipeToRemove key={aic} label={t('common.remove')} onRemove={remove}>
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
