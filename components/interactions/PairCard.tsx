import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import type { InteractingPair } from '@/services/interactionCheck';
import { describeLocalUse, describePair, nameWithForm } from '@/services/interactionWording';
import { InteractionCard } from './InteractionCard';

interface PairCardProps {
  pair: InteractingPair;
}

export function PairCard({ pair }: PairCardProps) {
  const { t } = useTranslation();
  const localUse = describeLocalUse(pair, t);

  return (
    <InteractionCard title={describePair(pair)} verdict={pair}>
      {pair.medicines.map((medicine) => (
        <AppText key={medicine.aic} variant="label">
          {nameWithForm(medicine)}
        </AppText>
      ))}
      {localUse !== null && <Banner tone="grey" text={localUse} />}
    </InteractionCard>
  );
}
