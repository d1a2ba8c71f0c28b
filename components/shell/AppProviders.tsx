import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CatalogueProvider } from '@/context/CatalogueContext';
import { LanguageProvider } from '@/context/LanguageContext';

export function AppProviders({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <LanguageProvider>
        <CatalogueProvider>{children}</CatalogueProvider>
      </LanguageProvider>
    </GestureHandlerRootView>
  );
}
