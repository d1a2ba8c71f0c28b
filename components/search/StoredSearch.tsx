import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { useOpenResult } from '@/hooks/useOpenResult';
import type { Query } from '@/services/catalogue/search';
import { describeModeAndFilters } from '@/services/queryWording';
import { SearchResults } from './SearchResults';

interface StoredSearchProps {
  title: string;
  storedQuery: Query;
}

/** Runs a stored query on today's catalogue. Following a suggestion leaves what is stored alone. */
export function StoredSearch({ title, storedQuery }: StoredSearchProps) {
  const { t } = useTranslation();
  const openResult = useOpenResult();
  const [query, setQuery] = useState(storedQuery);

  return (
    <Screen
      title={title}
      pinned={
        <AppText variant="small" colour="grey">
          {query.text} · {describeModeAndFilters(query, t)}
        </AppText>
      }
    >
      <SearchResults
        query={query}
        onChange={setQuery}
        onOpen={(medicine) => openResult(medicine, query)}
      />
    </Screen>
  );
}
