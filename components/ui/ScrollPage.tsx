import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

export function ScrollPage(props: Pick<ScrollViewProps, 'children' | 'onScroll'>) {
  const paddingBottom = useBottomInset();

  return (
    <ScrollView
      {...props}
      scrollEventThrottle={32}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.section, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.card },
});
