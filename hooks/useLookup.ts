import { useMemo } from 'react';
import type { Catalogue } from '@/services/catalogue/catalogue';
import { useCatalogueQuery } from './useCatalogueQuery';
import type { Load } from './useLoad';

/** Calls one of the catalogue's functions, again whenever its argument changes. Null waits. */
export function useLookup<Argument, Value>(
  lookUp: (catalogue: Catalogue, argument: Argument) => Promise<Value>,
  argument: Argument | null,
): Load<Value> {
  const query = useMemo(
    () => (argument === null ? null : (catalogue: Catalogue) => lookUp(catalogue, argument)),
    [lookUp, argument],
  );
  return useCatalogueQuery(query);
}
