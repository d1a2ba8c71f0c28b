import { DefaultTheme, Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { AppProviders } from '@/components/shell/AppProviders';
import { CrashNotice } from '@/components/shell/CrashNotice';
import { LanguageProvider } from '@/context/LanguageContext';
import { useAppFonts } from '@/hooks/useAppFonts';
import { usePalette } from '@/hooks/usePalette';

void preventAutoHideAsync();

// A screen opened by a link gets the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <LanguageProvider>
      <CrashNotice onRetry={retry} />
    </LanguageProvider>
  );
}

export default function AppLayout() {
  const palette = usePalette();
  const hasFonts = useAppFonts();

  useEffect(() => {
    if (hasFonts) hide();
  }, [hasFonts]);

  if (!hasFonts) return null;
  return (
    <AppProviders>
      <StatusBar style="auto" />
      <ThemeProvider
        value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }}
      >
        <Stack screenOptions={{ headerShown: false }} />
      </ThemeProvider>
    </AppProviders>
  );
}
