import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useProvided } from '@/hooks/useProvided';

const SheetsContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Sheets are drawn here, so every other provider must stand outside this one. */
export function SheetsProvider({ children }: PropsWithChildren) {
  const [openSheets, setOpenSheets] = useState(0);

  return (
    <SheetsContext value={setOpenSheets}>
      <BottomSheetModalProvider>
        <View aria-hidden={openSheets > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetsContext>
  );
}

/** Keeps a screen reader out of the screens for as long as the calling sheet is mounted. */
export function useCoverScreens(): void {
  const setOpenSheets = useProvided(SheetsContext, 'SheetsProvider');

  useEffect(() => {
    setOpenSheets((count) => count + 1);
    return () => setOpenSheets((count) => count - 1);
  }, [setOpenSheets]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
