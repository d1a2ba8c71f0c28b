import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Wrap } from '@/components/ui/Wrap';
import { useCabinets } from '@/context/CabinetsContext';
import type { Cabinet } from '@/services/cabinets/items';

interface CabinetChoiceProps {
  chosen: Cabinet | undefined;
  onChoose: (id: string) => void;
}

export function CabinetChoice({ chosen, onChoose }: CabinetChoiceProps) {
  const { t } = useTranslation();
  const { cabinets } = useCabinets();

  if (cabinets.length < 2) return null;
  return (
    <Card>
      <AppText variant="label">{t('cabinets.cabinet')}</AppText>
      <Wrap role="radiogroup">
        {cabinets.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={id === chosen?.id}
            onPress={() => onChoose(id)}
          />
        ))}
      </Wrap>
    </Card>
  );
}
