import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { ScanProblem } from '@/services/catalogue/scan';

interface ScanNoticeProps {
  problem: ScanProblem;
}

export function ScanNotice({ problem }: ScanNoticeProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const openStore = () => router.push({ pathname: '/store', params: { first: 'parapharmacy' } });

  return (
    <Banner
      tone="amber"
      title={t(`scanner.${problem}.title`)}
      text={t(`scanner.${problem}.text`)}
      onPress={problem === 'locked' ? openStore : undefined}
    />
  );
}
