import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicineCard } from '@/components/medicine/MedicineCard';
import { MedicineList } from '@/components/medicine/MedicineList';
import { MarkedText } from '@/components/ui/MarkedText';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { StateView } from '@/components/ui/StateView';
import { MIN_QUERY_LENGTH } from '@/constants/limits';
import { useSnippets } from '@/hooks/useSnippets';
import type { MedicineSummary } from '@/services/catalogue/medicine';
import { isTooShort, searchListing, type Query } from '@/services/catalogue/search';
import { LeftOutNotice } from './LeftOutNotice';
import { NoResults } from './NoResults';

interface SearchResultsProps {
  query: Query;
  onChange: (query: Query) => void;
  onOpen: (medicine: MedicineSummary) => void;
  besideTotal?: ReactNode;
}

export function SearchResults({ query, onChange, onOpen, besideTotal }: SearchResultsProps) {
  const { t } = useTranslation();
  const listing = useMemo(() => searchListing(query), [query]);
  const isInLeaflets = query.mode === 'leaflet' && !isTooShort(query);
  const [inView, setInView] = useState<MedicineSummary[]>([]);
  const snippets = useSnippets(isInLeaflets ? query.text : null, inView);

  function renderCard(medicine: MedicineSummary) {
    const snippet = medicine.leafletId === null ? null : snippets.get(medicine.leafletId);
    return (
      <MedicineCard medicine={medicine} onPress={() => onOpen(medicine)}>
        {snippet && (
          <MarkedText variant="small" colour="grey" text={snippet.text} hits={[snippet.hit]} />
        )}
      </MedicineCard>
    );
  }

  if (isTooShort(query)) {
    return (
      <ScrollPage>
        <StateView icon="keyboard-o" title={t('search.tooShort', { min: MIN_QUERY_LENGTH })} />
      </ScrollPage>
    );
  }
  return (
    <MedicineList
      // A new list reports its rows in view afresh, even when they are the last mode's.
      key={query.mode}
      listing={listing}
      header={<LeftOutNotice query={query} />}
      besideTotal={besideTotal}
      empty={<NoResults query={query} onChange={onChange} />}
      renderCard={renderCard}
      onInView={isInLeaflets ? setInView : undefined}
    />
  );
}
