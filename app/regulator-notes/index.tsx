import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CodeTile } from '@/components/browse/CodeTile';
import { LoadState } from '@/components/ui/LoadState';
import { Row } from '@/components/ui/Row';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useCatalogueQuery } from '@/hooks/useCatalogueQuery';
import { readRegulatorNotes } from '@/services/catalogue/regulatorNotes';
import { formatNumber } from '@/utils/format';

export default function RegulatorNotesRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const notes = useCatalogueQuery(readRegulatorNotes);

  return (
    <Screen title={t('regulatorNotes.title')}>
      {notes.value ? (
        <RowList
          items={notes.value}
          keyOf={({ number }) => number}
          renderItem={({ number, opening, packCount }) => (
            <Row
              leading={<CodeTile code={number} />}
              title={t('sheet.note', { number })}
              value={formatNumber(t, packCount)}
              subtitle={opening}
              subtitleLines={2}
              onPress={() =>
                router.push({ pathname: '/regulator-notes/[number]', params: { number } })
              }
            />
          )}
          empty={<StateView icon="gavel" title={t('browse.nothing')} />}
        />
      ) : (
        <LoadState load={notes} />
      )}
    </Screen>
  );
}
