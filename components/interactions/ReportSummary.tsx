import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { InteractionReport } from '@/services/interactionCheck';
import { describeDuplicate, describeUnchecked } from '@/services/interactionWording';

interface ReportSummaryProps {
  report: InteractionReport;
  onOpenPairs?: () => void;
}

export function ReportSummary({ report, onOpenPairs }: ReportSummaryProps) {
  const { t } = useTranslation();
  const { pairs, duplicates, unchecked } = report;
  const neutralLines = [
    ...(pairs.length === 0 ? [t('check.noPairs')] : []),
    ...(unchecked.length > 0 ? [describeUnchecked(unchecked, t)] : []),
  ];

  return (
    <>
      {pairs.length > 0 && (
        <Banner
          tone="amber"
          title={t('check.pairs', { count: pairs.length })}
          text={t('check.worst', { severity: t(`vocabulary.severity.${pairs[0].severity}`) })}
          onPress={onOpenPairs}
        />
      )}
      {duplicates.length > 0 && (
        <Banner
          tone="amber"
          title={t('check.duplicates')}
          text={duplicates.map(describeDuplicate).join('\n')}
        />
      )}
      {neutralLines.length > 0 && <Banner tone="grey" text={neutralLines.join('\n')} />}
    </>
  );
}
