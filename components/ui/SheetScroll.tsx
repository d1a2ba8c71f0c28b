import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export function SheetScroll({ children }: PropsWithChildren) {
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.card, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
});
