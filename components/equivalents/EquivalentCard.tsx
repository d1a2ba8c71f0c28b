import { useTranslation } from 'react-i18next';
import { MedicineCard } from '@/components/medicine/MedicineCard';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Wrap } from '@/components/ui/Wrap';
import { substitutionWarning } from '@/services/catalogue/equivalents';
import type { MedicineSummary } from '@/services/catalogue/medicine';
import { describeSurcharge } from '@/services/priceWording';

const EXCIPIENTS = [
  {
    flag: 'glutenFree',
    free: 'sheet.glutenFree',
    present: 'sheet.hasGluten',
    unknown: 'equivalents.glutenUnknown',
  },
  {
    flag: 'lactoseFree',
    free: 'sheet.lactoseFree',
    present: 'sheet.hasLactose',
    unknown: 'equivalents.lactoseUnknown',
  },
] as const;

interface EquivalentCardProps {
  medicine: MedicineSummary;
}

export function EquivalentCard({ medicine }: EquivalentCardProps) {
  const { t } = useTranslation();
  const surcharge = describeSurcharge(medicine, t);
  const warning = substitutionWarning(medicine);

  return (
    <MedicineCard medicine={medicine}>
      {surcharge !== null && <AppText variant="value">{surcharge}</AppText>}
      <Wrap>
        {warning !== null && <Badge icon="exclamation-triangle" tone="red" label={warning} />}
        {EXCIPIENTS.map(({ flag, free, present, unknown }) => {
          if (medicine[flag] === null)
            return <Badge key={flag} icon="question" tone="grey" label={t(unknown)} />;
          if (medicine[flag]) return <Badge key={flag} icon="check" tone="blue" label={t(free)} />;
          return <Badge key={flag} icon="exclamation" tone="amber" label={t(present)} />;
        })}
      </Wrap>
    </MedicineCard>
  );
}
