import {
  CATEGORIES,
  FORM_FAMILIES,
  PRESCRIPTION_FORMS,
  PRESCRIPTION_TYPES,
} from '@/constants/vocabulary';
import { isOneOf, where, type Condition } from './database';

/** Each multi-select, by its column. */
export const CHOICES = {
  category: CATEGORIES,
  formFamily: FORM_FAMILIES,
  prescriptionType: PRESCRIPTION_TYPES,
  prescriptionForm: PRESCRIPTION_FORMS,
};
export type ChoiceName = keyof typeof CHOICES;
export const CHOICE_NAMES = Object.keys(CHOICES) as ChoiceName[];

const FLAGS = {
  glutenFree: 'm.glutenFree',
  lactoseFree: 'm.lactoseFree',
  narcotic: 'm.narcotic',
  doping: 'm.doping',
  veterinary: "(m.category = 'veterinary')",
};
export type FlagName = keyof typeof FLAGS;
export const FLAG_NAMES = Object.keys(FLAGS) as FlagName[];

/** A filter that is absent lets everything through. */
export type Filters = Partial<Record<ChoiceName, string[]> & Record<FlagName, boolean>>;

/** In SQL an unknown value makes a condition NULL, so it matches neither yes nor no. */
export function filterConditions(filters: Filters = {}): Condition[] {
  const choices = CHOICE_NAMES.flatMap((name) => {
    const chosen = filters[name] ?? [];
    return chosen.length > 0 ? isOneOf(`m.${name}`, chosen) : [];
  });
  const flags = FLAG_NAMES.flatMap((name) =>
    filters[name] === undefined ? [] : where(`${FLAGS[name]} = ?`, Number(filters[name])),
  );
  return [...choices, ...flags];
}

export function countFilters(filters?: Filters): number {
  return filterConditions(filters).length;
}
