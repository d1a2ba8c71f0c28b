import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const HEADING_LINE_HEIGHT = 36;

/** Moves a title up into the header bar once the heading that held it has scrolled away. */
export function useScrolledTitle(title: string) {
  const [isScrolled, setIsScrolled] = useState(false);

  return {
    barTitle: isScrolled ? title : '',
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsScrolled(event.nativeEvent.contentOffset.y > HEADING_LINE_HEIGHT),
  };
}
