import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { toBoxParams, useBoxParams } from '@/hooks/useBoxParams';

interface AddToCabinetRowProps {
  aic: string;
}

export function AddToCabinetRow({ aic }: AddToCabinetRowProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const box = useBoxParams();

  return (
    <Row
      icon="medkit"
      title={t('cabinets.addTo')}
      onPress={() => router.push({ pathname: '/item/new', params: { aic, ...toBoxParams(box) } })}
    />
  );
}
