import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { SEARCH_MODES, type Query } from '@/services/catalogue/search';

interface QueryControlsProps {
  query: Query;
  onChange: (query: Query) => void;
  onScan: () => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function QueryControls({ query, onChange, onScan, ...field }: QueryControlsProps) {
  const { t } = useTranslation();

  return (
    <>
      <SearchField
        {...field}
        label={t('search.field')}
        placeholder={t(`search.placeholder.${query.mode}`)}
        value={query.text}
        onChange={(text) => onChange({ ...query, text })}
      >
        <IconButton icon="camera" label={t('scanner.title')} onPress={onScan} />
      </SearchField>
      <ChipRow
        items={SEARCH_MODES}
        keyOf={(mode) => mode}
        renderChip={(mode) => (
          <Chip
            role="radio"
            label={t(`search.mode.${mode}`)}
            isSelected={mode === query.mode}
            onPress={() => onChange({ ...query, mode })}
          />
        )}
      />
    </>
  );
}
