import { createContext, useCallback, useMemo, type PropsWithChildren } from 'react';
import { useLoad, type Load } from '@/hooks/useLoad';
import { useProvided } from '@/hooks/useProvided';
import { openCatalogue, withParapharmacy, type Catalogue } from '@/services/catalogue/catalogue';
import { useIsUnlocked } from './EntitlementsContext';
import { useServices } from './ServicesContext';

const CatalogueContext = createContext<Load<Catalogue> | null>(null);

export function CatalogueProvider({ children }: PropsWithChildren) {
  const { openDatabase } = useServices();
  const hasParapharmacy = useIsUnlocked('parapharmacy');
  const opening = useLoad(useCallback(() => openDatabase().then(openCatalogue), [openDatabase]));

  // A new catalogue object makes every query on screen run again.
  const catalogue = useMemo(
    () =>
      opening.status === 'ready' && hasParapharmacy
        ? { ...opening, value: withParapharmacy(opening.value) }
        : opening,
    [opening, hasParapharmacy],
  );

  return <CatalogueContext value={catalogue}>{children}</CatalogueContext>;
}

export function useCatalogue(): Load<Catalogue> {
  return useProvided(CatalogueContext, 'CatalogueProvider');
}
