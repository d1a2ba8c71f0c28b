import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useLookup } from '@/hooks/useLookup';
import { countLeftOut, type Query } from '@/services/catalogue/search';

interface LeftOutNoticeProps {
  query: Query;
}

export function LeftOutNotice({ query }: LeftOutNoticeProps) {
  const { t } = useTranslation();
  const leftOut = useLookup(countLeftOut, query);

  if (leftOut.status !== 'ready' || leftOut.value === 0) return null;
  return <Banner tone="grey" text={t('filters.leftOut', { count: leftOut.value })} />;
}
