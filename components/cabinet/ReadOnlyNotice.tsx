import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useCabinets } from '@/context/CabinetsContext';

export function ReadOnlyNotice() {
  const { t } = useTranslation();
  const router = useRouter();
  const { isEditable } = useCabinets();

  if (isEditable) return null;
  return (
    <Banner
      tone="grey"
      title={t('cabinets.readOnly')}
      text={t('refusals.cabinetsLocked')}
      onPress={() => router.push('/store')}
    />
  );
}
