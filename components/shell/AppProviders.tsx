import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CabinetsProvider } from '@/context/CabinetsContext';
import { CatalogueProvider } from '@/context/CatalogueContext';
import { EntitlementsProvider } from '@/context/EntitlementsContext';
import { LanguageProvider } from '@/context/LanguageContext';
import { RemindersProvider } from '@/context/RemindersContext';
import { SheetsProvider } from '@/context/SheetsContext';
import { SyncProvider } from '@/context/SyncContext';
import { ToastProvider } from '@/context/ToastContext';
import { UserDataProvider } from '@/context/UserDataContext';
import { ToastHost } from './ToastHost';

export function AppProviders({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <LanguageProvider>
        <ToastProvider>
          <EntitlementsProvider>
            <CatalogueProvider>
              <UserDataProvider>
                <CabinetsProvider>
                  <RemindersProvider>
                    <SyncProvider>
                      <SheetsProvider>{children}</SheetsProvider>
                    </SyncProvider>
                  </RemindersProvider>
                </CabinetsProvider>
              </UserDataProvider>
            </CatalogueProvider>
          </EntitlementsProvider>
          <ToastHost />
        </ToastProvider>
      </LanguageProvider>
    </GestureHandlerRootView>
  );
}
