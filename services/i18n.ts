// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { en } from '@/locales/en';
import { it } from '@/locales/it';

const resources = { en: { translation: en }, it: { translation: it } };

/** The first of the phone's languages that we have. Any other gets English words in its own formats. */
export function languageAmong(languageTags: string[]): string {
  return languageTags.find((tag) => tag.split('-')[0] in resources) ?? languageTags[0];
}

export function createI18n(languageTags: string[]): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: languageAmong(languageTags),
    fallbackLng: 'en',
    initAsync: false,
    // React escapes what it shows, and so does the code that writes HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
