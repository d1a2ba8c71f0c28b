import { useTranslation } from 'react-i18next';
import { DOCUMENT_KINDS, isParapharmacy } from '@/constants/vocabulary';
import { useNote } from '@/hooks/useNote';
import type { Medicine } from '@/services/catalogue/medicine';
import { documentTitle } from '@/services/documentWording';
import { medicinePrintout } from '@/services/share/medicinePrintout';
import { ShareButton } from './ShareButton';

interface ShareMedicineButtonProps {
  medicine: Medicine;
}

export function ShareMedicineButton({ medicine }: ShareMedicineButtonProps) {
  const { t } = useTranslation();
  const { text } = useNote(medicine.aic);
  const kinds = isParapharmacy(medicine.category) ? (['leaflet'] as const) : DOCUMENT_KINDS;

  const documentParts = kinds.map((key) => ({
    key,
    title: documentTitle(medicine, key, t),
    preview: medicine[`${key}Id`] === null ? t('reader.missing') : undefined,
  }));
  const noteParts =
    text === '' ? [] : [{ key: 'note' as const, title: t('notes.mine'), preview: text }];

  return (
    <ShareButton
      look="onHeader"
      parts={[...noteParts, ...documentParts]}
      compose={(catalogue, included) => {
        const documents = kinds.filter((kind) => included.includes(kind));
        return medicinePrintout(
          catalogue,
          medicine,
          { documents, note: included.includes('note') ? text : '' },
          t,
        );
      }}
    />
  );
}
