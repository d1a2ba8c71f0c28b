import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { List } from '@/components/ui/List';
import { LoadState } from '@/components/ui/LoadState';
import { useLookup } from '@/hooks/useLookup';
import { checkInteractions } from '@/services/interactionCheck';
import { describePair } from '@/services/interactionWording';
import type { KnownMedicine } from '@/services/userData/savedMedicines';
import { PairCard } from './PairCard';
import { ReportSummary } from './ReportSummary';

interface ReportListProps {
  medicines: KnownMedicine[];
  header?: ReactNode;
}

export function ReportList({ medicines, header }: ReportListProps) {
  const { t } = useTranslation();
  const load = useLookup(checkInteractions, medicines);
  const report = load.status === 'ready' ? load.value : undefined;
  const summary = report ? <ReportSummary report={report} /> : <LoadState load={load} />;
  const isCheckable = medicines.length > 1;

  return (
    <List
      items={report?.pairs ?? []}
      keyOf={describePair}
      renderItem={(pair) => <PairCard pair={pair} />}
      header={
        <>
          {header}
          {isCheckable && summary}
        </>
      }
      footer={
        <AppText variant="small" colour="grey">
          {t(isCheckable ? 'interactions.caveat' : 'check.needsTwo')}
        </AppText>
      }
    />
  );
}
