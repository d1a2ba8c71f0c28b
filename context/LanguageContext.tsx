import { useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '@/services/i18n';
import { useServices } from './ServicesContext';

/** Its hook is react-i18next's `useTranslation`. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const { languageTags } = useServices();
  const i18n = useMemo(() => createI18n(languageTags), [languageTags]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
