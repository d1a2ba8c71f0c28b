import type { i18n as I18n, TFunction } from 'i18next';
import { capitalise } from '@/utils/text';
import { lacksIngredients, type InteractionRule } from './catalogue/interactions';
import {
  isAppliedLocally,
  type Duplicate,
  type InteractingPair,
  type Unchecked,
} from './interactionCheck';
import type { KnownMedicine } from './userData/savedMedicines';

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

export function describePair({ ingredientA, ingredientB }: InteractingPair): string {
  return `${capitalise(ingredientA)} + ${ingredientB}`;
}

export function nameWithForm({ name, form, pack }: KnownMedicine): string {
  return `${name} (${form ?? pack})`;
}

export function describeLocalUse({ medicines }: InteractingPair, t: TFunction): string | null {
  const names = medicines.filter(isAppliedLocally).map(({ name }) => name);
  return names.length > 0 ? t('check.local', { names: names.join(', ') }) : null;
}

export function describeDuplicate({ substance, medicines }: Duplicate): string {
  return `${capitalise(substance)}: ${medicines.map(({ name }) => name).join(', ')}`;
}

export function describeUnchecked(unchecked: Unchecked[], t: TFunction): string {
  const names = unchecked.map(({ medicine, substances }) => {
    const parts = lacksIngredients(medicine)
      ? [...substances, t('sheet.otherIngredients')]
      : substances;
    return parts.length > 0 ? `${medicine.name} (${parts.join(', ')})` : medicine.name;
  });
  return t('check.unchecked', { names: names.join('; ') });
}
