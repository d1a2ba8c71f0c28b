import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { ScanProblem } from '@/services/catalogue/scan';

interface ScanNoticeProps {
  problem: ScanProblem;
}

export function ScanNotice({ problem }: ScanNoticeProps) {
  const { t } = useTranslation();

  return (
    <Banner
      tone="amber"
      title={t(`scanner.${problem}.title`)}
      text={t(`scanner.${problem}.text`)}
    />
  );
}
