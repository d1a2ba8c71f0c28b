import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';

export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { openUrl } = useServices();
  const showToast = useShowToast();

  return (url) => void openUrl(url).catch(() => showToast({ message: t('errors.link') }));
}
