import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicineList } from '@/components/medicine/MedicineList';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { StateView } from '@/components/ui/StateView';
import { MIN_QUERY_LENGTH } from '@/constants/limits';
import { isTooShort, searchListing, type Query } from '@/services/catalogue/search';
import { NoResults } from './NoResults';

interface SearchResultsProps {
  query: Query;
  onChange: (query: Query) => void;
}

export function SearchResults({ query, onChange }: SearchResultsProps) {
  const { t } = useTranslation();
  const listing = useMemo(() => searchListing(query), [query]);

  if (isTooShort(query)) {
    return (
      <ScrollPage>
        <StateView icon="keyboard-o" title={t('search.tooShort', { min: MIN_QUERY_LENGTH })} />
      </ScrollPage>
    );
  }
  return <MedicineList listing={listing} empty={<NoResults query={query} onChange={onChange} />} />;
}
