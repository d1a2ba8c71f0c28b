import { createContext, useCallback, type PropsWithChildren } from 'react';
import { useLoad, type Load } from '@/hooks/useLoad';
import { useProvided } from '@/hooks/useProvided';
import { openCatalogue, type Catalogue } from '@/services/catalogue/catalogue';
import { useServices } from './ServicesContext';

const CatalogueContext = createContext<Load<Catalogue> | null>(null);

export function CatalogueProvider({ children }: PropsWithChildren) {
  const { openDatabase } = useServices();
  const opening = useLoad(useCallback(() => openDatabase().then(openCatalogue), [openDatabase]));

  return <CatalogueContext value={opening}>{children}</CatalogueContext>;
}

export function useCatalogue(): Load<Catalogue> {
  return useProvided(CatalogueContext, 'CatalogueProvider');
}
