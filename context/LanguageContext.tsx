import { useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useAppState } from '@/hooks/useAppState';
import { createI18n, languageAmong } from '@/services/i18n';
import { useServices } from './ServicesContext';

/** Its hook is react-i18next's `useTranslation`. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const { readLanguageTags } = useServices();
  const [i18n] = useState(() => createI18n(readLanguageTags()));

  // Android keeps the app running through a change of language.
  useAppState('active', () => {
    const language = languageAmong(readLanguageTags());
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
