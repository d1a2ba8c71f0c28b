import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { Medicine } from '@/services/catalogue/medicine';
import { sheetSections } from '@/services/sheetFields';
import { FieldRow } from './FieldRow';

interface SheetTableProps {
  medicine: Medicine;
}

export function SheetTable({ medicine }: SheetTableProps) {
  const { t } = useTranslation();
  const router = useRouter();

  const noteLinks = medicine.notes.map(({ number }) => (
    <Row
      key={number}
      icon="gavel"
      title={t('regulatorNotes.read', { number })}
      onPress={() => router.push({ pathname: '/regulator-notes/[number]', params: { number } })}
    />
  ));

  return sheetSections(medicine, t).map(({ key, title, fields }) => (
    <Section key={key} title={title}>
      {fields.map((field) => (
        <FieldRow key={field.key} field={field} />
      ))}
      {key === 'dispensing' && noteLinks}
    </Section>
  ));
}
