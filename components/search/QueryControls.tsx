import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SearchField } from '@/components/ui/SearchField';
import { SEARCH_MODES, type Query } from '@/services/catalogue/search';

interface QueryControlsProps {
  query: Query;
  onChange: (query: Query) => void;
  onSubmit?: () => void;
  /** Buttons inside the field. */
  children?: ReactNode;
}

export function QueryControls({ query, onChange, onSubmit, children }: QueryControlsProps) {
  const { t } = useTranslation();

  return (
    <>
      <SearchField
        label={t('search.field')}
        placeholder={t(`search.placeholder.${query.mode}`)}
        value={query.text}
        onChange={(text) => onChange({ ...query, text })}
        onSubmit={onSubmit}
      >
        {children}
      </SearchField>
      <ChipRow>
        {SEARCH_MODES.map((mode) => (
          <Chip
            key={mode}
            role="radio"
            label={t(`search.mode.${mode}`)}
            isSelected={mode === query.mode}
            onPress={() => onChange({ ...query, mode })}
          />
        ))}
      </ChipRow>
    </>
  );
}
