import type { i18n as I18n } from 'i18next';
import type { InteractionRule } from './catalogue/interactions';

const NAMED_LANGUAGES = ['it', 'en', 'fr', 'de', 'es'] as const;

/** A text in another language is marked as such, and never machine-translated. */
export function describeRuleOrigin(
  { language, source }: InteractionRule,
  { t, resolvedLanguage }: I18n,
): string {
  const credit = t('common.source', { source: source ?? t('common.notKnown') });
  if (language === resolvedLanguage) return credit;
  const named = NAMED_LANGUAGES.find((candidate) => candidate === language);
  const languageName = named ? t(`vocabulary.language.${named}`) : language.toUpperCase();
  return `${t('interactions.inLanguage', { language: languageName })} · ${credit}`;
}
