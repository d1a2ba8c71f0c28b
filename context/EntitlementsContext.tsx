import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import { useAppState } from '@/hooks/useAppState';
import { useLoad, type Load } from '@/hooks/useLoad';
import { useProvided } from '@/hooks/useProvided';
import type { ProductId } from '@/services/billing';
import { Entitlements } from '@/services/entitlements';
import { useServices } from './ServicesContext';

const EntitlementsContext = createContext<{
  entitlements: Entitlements;
  loading: Load<void>;
} | null>(null);

export function EntitlementsProvider({ children }: PropsWithChildren) {
  const { storage, billing } = useServices();
  const [entitlements] = useState(() => new Entitlements(storage, billing));
  const loading = useLoad(useCallback(() => entitlements.load(), [entitlements]));
  const value = useMemo(() => ({ entitlements, loading }), [entitlements, loading]);

  // A refund raises no event, so the store is asked at each start and each return.
  useAppState('active', () => entitlements.refresh());
  useEffect(() => {
    void entitlements.refresh();
    return billing.subscribe(() => entitlements.refresh());
  }, [billing, entitlements]);

  return <EntitlementsContext value={value}>{children}</EntitlementsContext>;
}

export function useEntitlements() {
  return useProvided(EntitlementsContext, 'EntitlementsProvider');
}

export function useIsUnlocked(productId: ProductId): boolean {
  const { entitlements } = useEntitlements();
  return useSyncExternalStore(entitlements.subscribe, () => entitlements.isActive(productId));
}
