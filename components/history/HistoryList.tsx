import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserDataGate } from '@/components/shell/UserDataGate';
import { Row } from '@/components/ui/Row';
import { RowList } from '@/components/ui/RowList';
import { StateView } from '@/components/ui/StateView';
import { useRecords } from '@/hooks/useRecords';
import type { Query } from '@/services/catalogue/search';
import { describeModeAndFilters } from '@/services/queryWording';
import { newestFirst } from '@/services/records/historyCap';

interface HistoryListProps {
  header?: ReactNode;
  onRepeat: (entry: { id: string; query: Query }) => void;
}

export function HistoryList({ header, onRepeat }: HistoryListProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const entries = [...useRecords('history')].sort(newestFirst);

  return (
    <UserDataGate>
      <RowList
        items={entries}
        keyOf={({ id }) => id}
        renderItem={(entry) =>
          entry.kind === 'query' ? (
            <Row
              icon="search"
              tone="grey"
              title={entry.query.text}
              subtitle={describeModeAndFilters(entry.query, t)}
              onPress={() => onRepeat(entry)}
            />
          ) : (
            <Row
              icon="file-text-o"
              title={entry.medicine.name}
              subtitle={entry.medicine.pack}
              onPress={() => router.push(`/medicine/${entry.medicineKey}`)}
            />
          )
        }
        header={entries.length > 0 && header}
        empty={
          <StateView
            icon="history"
            title={t('search.noHistory')}
            hint={t('search.noHistoryHint')}
          />
        }
      />
    </UserDataGate>
  );
}
