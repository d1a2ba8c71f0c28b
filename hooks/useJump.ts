import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';

export function useJump<Item>() {
  const list = useRef<FlashListRef<Item>>(null);

  // An animated scroll measures the rows that it passes, which moves its target far away.
  const jumpTo = useCallback(
    (target: { index: number; viewPosition?: number; viewOffset?: number }) =>
      list.current?.scrollToIndex({ ...target, animated: false }),
    [],
  );

  return { list, jumpTo };
}
