import { useTranslation } from 'react-i18next';
import { StarButton } from '@/components/favourites/StarButton';
import { NoteRow } from '@/components/notes/NoteRow';
import { ScanNotice } from '@/components/scanner/ScanNotice';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { GradientHeading } from '@/components/ui/GradientHeading';
import { GradientScreen } from '@/components/ui/GradientScreen';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { Section } from '@/components/ui/Section';
import { savedFields } from '@/services/sheetFields';
import type { KnownMedicine } from '@/services/userData/savedMedicines';
import { FieldRow } from './FieldRow';

interface SavedMedicinePageProps {
  medicine: KnownMedicine;
  isLocked: boolean;
}

/** Detail for a pack that the catalogue has dropped, or that a refund has locked. */
export function SavedMedicinePage({ medicine, isLocked }: SavedMedicinePageProps) {
  const { t } = useTranslation();

  return (
    <GradientScreen title="" actions={<StarButton medicine={medicine} />}>
      <ScrollPage>
        <GradientHeading title={medicine.name}>
          <AppText selectable colour="onHeader">
            {medicine.pack}
          </AppText>
        </GradientHeading>
        {isLocked ? (
          <ScanNotice problem="locked" />
        ) : (
          <Banner tone="amber" title={t('favourites.gone')} text={t('favourites.goneHint')} />
        )}
        <Section>
          {savedFields(medicine, t).map((field) => (
            <FieldRow key={field.key} field={field} />
          ))}
          <NoteRow aic={medicine.aic} />
        </Section>
      </ScrollPage>
    </GradientScreen>
  );
}
