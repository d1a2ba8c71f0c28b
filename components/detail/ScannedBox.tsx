import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useBoxParams } from '@/hooks/useBoxParams';
import { useToday } from '@/hooks/useToday';
import { expiryStatusOn, lastDayOf } from '@/utils/expiry';
import { formatDate } from '@/utils/format';

export function ScannedBox() {
  const { t } = useTranslation();
  const today = useToday();
  const { expiry, lot } = useBoxParams();

  if (expiry === null && lot === null) return null;

  const lotText = lot === null ? undefined : t('scanner.lot', { lot });
  if (expiry === null) return <Banner tone="grey" title={t('scanner.noExpiry')} text={lotText} />;

  const isExpired = expiryStatusOn(today)(lastDayOf(expiry)) === 'expired';
  const date = formatDate(t, lastDayOf(expiry));
  return (
    <Banner
      tone={isExpired ? 'red' : 'blue'}
      title={t(isExpired ? 'scanner.boxExpired' : 'scanner.boxExpires', { date })}
      text={lotText}
    />
  );
}
