import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicineList } from '@/components/medicine/MedicineList';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { StateView } from '@/components/ui/StateView';
import { SPACE } from '@/constants/theme';
import type { RegulatorNote } from '@/services/catalogue/regulatorNotes';

interface RegulatorNotePageProps {
  note: RegulatorNote;
}

export function RegulatorNotePage({ note }: RegulatorNotePageProps) {
  const { t } = useTranslation();
  const [showsText, setShowsText] = useState(true);
  const views = [
    { label: t('regulatorNotes.text'), value: true },
    { label: t('regulatorNotes.medicines'), value: false },
  ];
  const hasGaps = note.paragraphs.some((paragraph) => paragraph.includes('[…]'));
  const linkNotice = note.isLinkedByIngredient && (
    <Banner tone="grey" text={t('regulatorNotes.byIngredient')} />
  );

  return (
    <Screen
      title={t('sheet.note', { number: note.number })}
      pinned={<Segments options={views} value={showsText} onChange={setShowsText} />}
    >
      {showsText ? (
        <List
          items={note.paragraphs}
          keyOf={(_, index) => String(index)}
          renderItem={(paragraph) => <AppText selectable>{paragraph}</AppText>}
          gap={SPACE.small}
          header={
            <>
              {linkNotice}
              <AppText variant="caption" colour="grey">
                {t('common.source', { source: note.source ?? t('common.notKnown') })}
                {hasGaps && ` · ${t('regulatorNotes.gaps')}`}
              </AppText>
            </>
          }
        />
      ) : (
        <MedicineList
          listing={note.medicines}
          header={linkNotice}
          empty={
            <StateView
              icon="gavel"
              title={t('regulatorNotes.noMedicines')}
              hint={t('regulatorNotes.noMedicinesHint')}
            />
          }
        />
      )}
    </Screen>
  );
}
