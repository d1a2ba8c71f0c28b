import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useUserData } from '@/context/UserDataContext';

export function CorruptRecordsNotice() {
  const { t } = useTranslation();
  const count = useUserData().store.corruptCount;

  if (count === 0) return null;
  return (
    <Banner
      tone="amber"
      title={t('errors.corruptTitle', { count })}
      text={t('errors.corruptHint')}
    />
  );
}
