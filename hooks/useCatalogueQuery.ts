import { useMemo } from 'react';
import { useCatalogue } from '@/context/CatalogueContext';
import type { Catalogue } from '@/services/catalogue/catalogue';
import { useLoad, type Load } from './useLoad';

/** Runs a memoised query once the catalogue is open. A null query waits. */
export function useCatalogueQuery<Value>(
  query: ((catalogue: Catalogue) => Promise<Value>) | null,
): Load<Value> {
  const opening = useCatalogue();
  const catalogue = opening.value;
  const load = useLoad(
    useMemo(() => (catalogue && query ? () => query(catalogue) : null), [catalogue, query]),
  );
  return opening.status === 'failed' ? opening : load;
}
