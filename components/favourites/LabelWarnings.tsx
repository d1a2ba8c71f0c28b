import { useRouter } from 'expo-router';
import { ReportSummary } from '@/components/interactions/ReportSummary';
import { LoadState } from '@/components/ui/LoadState';
import { useLookup } from '@/hooks/useLookup';
import type { LabelledList } from '@/hooks/useStarredMedicines';
import { checkInteractions } from '@/services/interactionCheck';

interface LabelWarningsProps {
  list: LabelledList;
}

export function LabelWarnings({ list }: LabelWarningsProps) {
  const router = useRouter();
  const report = useLookup(checkInteractions, list.medicines);

  if (report.status === 'failed') return <LoadState load={report} />;
  if (report.status === 'loading' || list.medicines.length < 2) return null;
  return (
    <ReportSummary report={report.value} onOpenPairs={() => router.push(`/labels/${list.id}`)} />
  );
}
