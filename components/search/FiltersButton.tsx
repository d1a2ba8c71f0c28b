import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { countFilters } from '@/services/catalogue/filters';
import type { Query } from '@/services/catalogue/search';
import { FilterSheet } from './FilterSheet';

interface FiltersButtonProps {
  query: Query;
  onChange: (query: Query) => void;
}

export function FiltersButton({ query, onChange }: FiltersButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const active = countFilters(query.filters);

  return (
    <>
      <Chip
        icon="sliders"
        label={active > 0 ? t('filters.titleWithCount', { active }) : t('filters.title')}
        isSelected={active > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FilterSheet
          filters={query.filters ?? {}}
          onChange={(filters) => onChange({ ...query, filters })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
