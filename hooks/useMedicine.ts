import { useCallback } from 'react';
import type { Catalogue } from '@/services/catalogue/catalogue';
import { findMedicine } from '@/services/catalogue/findMedicines';
import { useCatalogueQuery } from './useCatalogueQuery';

export function useMedicine(aic: string) {
  return useCatalogueQuery(
    useCallback((catalogue: Catalogue) => findMedicine(catalogue, aic), [aic]),
  );
}
