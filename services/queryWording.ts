import type { TFunction } from 'i18next';
import { countFilters } from './catalogue/filters';
import type { Query } from './catalogue/search';

export function describeModeAndFilters({ mode, filters }: Query, t: TFunction): string {
  const active = countFilters(filters);
  const modeName = t(`search.mode.${mode}`);
  return active === 0 ? modeName : `${modeName} · ${t('filters.titleWithCount', { active })}`;
}
