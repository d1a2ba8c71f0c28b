import { useState } from 'react';
import { SEARCH_DEBOUNCE_MS } from '@/constants/limits';
import type { Query } from '@/services/catalogue/search';
import { useDebounced } from './useDebounced';

/** The query as it is being typed, and the one to run once typing pauses, if it has any text. */
export function useTypedQuery() {
  const [query, setQuery] = useState<Query>({ mode: 'name', text: '' });
  const settled = useDebounced(query, SEARCH_DEBOUNCE_MS);

  return { query, setQuery, queryToRun: settled.text.trim() === '' ? null : settled };
}
