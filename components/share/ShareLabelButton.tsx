import { useTranslation } from 'react-i18next';
import { useRecords } from '@/hooks/useRecords';
import type { LabelledList } from '@/hooks/useStarredMedicines';
import { useToday } from '@/hooks/useToday';
import { labelPrintout } from '@/services/share/labelPrintout';
import { ShareButton } from './ShareButton';

interface ShareLabelButtonProps {
  list: LabelledList;
}

export function ShareLabelButton({ list }: ShareLabelButtonProps) {
  const { t } = useTranslation();
  const today = useToday();
  const ownNotes = useRecords('note').filter(({ medicineKey }) =>
    list.medicineKeys.has(medicineKey),
  );
  const preview = ownNotes.map(({ medicine }) => medicine.name).join(', ');

  return (
    <ShareButton
      look="tinted"
      parts={ownNotes.length > 0 ? [{ key: 'notes', title: t('notes.title'), preview }] : []}
      compose={(catalogue, included) => {
        const shared = included.includes('notes') ? ownNotes : [];
        const notes = new Map(shared.map(({ medicineKey, text }) => [medicineKey, text]));
        return labelPrintout(catalogue, { ...list, notes, today }, t);
      }}
    />
  );
}
