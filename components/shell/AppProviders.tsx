import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CatalogueProvider } from '@/context/CatalogueContext';
import { LanguageProvider } from '@/context/LanguageContext';
import { ToastProvider } from '@/context/ToastContext';
import { UserDataProvider } from '@/context/UserDataContext';
import { ToastHost } from './ToastHost';

export function AppProviders({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <LanguageProvider>
        <ToastProvider>
          <CatalogueProvider>
            <UserDataProvider>
              {/* Sheets are drawn here, so every other provider must stand outside it. */}
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            </UserDataProvider>
          </CatalogueProvider>
          <ToastHost />
        </ToastProvider>
      </LanguageProvider>
    </GestureHandlerRootView>
  );
}
