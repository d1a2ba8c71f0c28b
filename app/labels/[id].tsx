import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ReportList } from '@/components/interactions/ReportList';
import { RecordScreen } from '@/components/shell/RecordScreen';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';
import { useStarredMedicines } from '@/hooks/useStarredMedicines';

export default function LabelInteractionsRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { load, lists } = useStarredMedicines();

  return (
    <RecordScreen subject={lists.find(({ recordIds }) => recordIds.includes(id))}>
      {({ name, medicines }) => (
        <Screen title={t('check.ofLabel', { name })}>
          {load.status === 'ready' ? (
            <ReportList medicines={medicines} />
          ) : (
            <LoadState load={load} />
          )}
        </Screen>
      )}
    </RecordScreen>
  );
}
