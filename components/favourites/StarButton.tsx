import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useUserData } from '@/context/UserDataContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useRecords } from '@/hooks/useRecords';
import { starMedicine } from '@/services/userData/favourites';
import type { KnownMedicine } from '@/services/userData/savedMedicines';
import { LabelPicker } from './LabelPicker';

interface StarButtonProps {
  medicine: KnownMedicine;
}

export function StarButton({ medicine }: StarButtonProps) {
  const { t } = useTranslation();
  const { store } = useUserData();
  const { attempt } = useAttempt();
  const isStarred = useRecords('favourite').some(({ medicineKey }) => medicineKey === medicine.aic);
  const [isPicking, setIsPicking] = useState(false);

  async function starThenPickLabels() {
    setIsPicking(isStarred || (await attempt(starMedicine(store, medicine))));
  }

  return (
    <>
      <IconButton
        icon={isStarred ? 'star' : 'star-o'}
        look="onHeader"
        label={t('favourites.star')}
        isSelected={isStarred}
        onPress={starThenPickLabels}
      />
      {isPicking && <LabelPicker medicine={medicine} onClose={() => setIsPicking(false)} />}
    </>
  );
}
