import { useTranslation } from 'react-i18next';
import { MedicineBadges } from '@/components/medicine/MedicineBadges';
import { AppText } from '@/components/ui/AppText';
import { GradientHeading } from '@/components/ui/GradientHeading';
import { GradientScreen } from '@/components/ui/GradientScreen';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { Section } from '@/components/ui/Section';
import { useScrolledTitle } from '@/hooks/useScrolledTitle';
import type { Medicine } from '@/services/catalogue/medicine';
import { sheetSections } from '@/services/sheetFields';
import { FieldRow } from './FieldRow';
import { PriceCard } from './PriceCard';

interface MedicineSheetProps {
  medicine: Medicine;
}

export function MedicineSheet({ medicine }: MedicineSheetProps) {
  const { t } = useTranslation();
  const { barTitle, onScroll } = useScrolledTitle(medicine.name);
  const sections = sheetSections(medicine, t);

  return (
    <GradientScreen title={barTitle}>
      <ScrollPage onScroll={onScroll}>
        <GradientHeading title={medicine.name}>
          <AppText selectable colour="onHeader">
            {medicine.pack}
          </AppText>
          <MedicineBadges medicine={medicine} />
        </GradientHeading>
        <PriceCard medicine={medicine} />
        {sections.map(({ key, title, fields }) => (
          <Section key={key} title={title}>
            {fields.map((field) => (
              <FieldRow key={field.key} field={field} />
            ))}
          </Section>
        ))}
      </ScrollPage>
    </GradientScreen>
  );
}
