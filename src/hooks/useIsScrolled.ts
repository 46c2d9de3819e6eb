import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Returns whether a vertical list has left its start, and the list's `onScroll` handler. */
export function useIsScrolled(): [
  boolean,
  (event: NativeSyntheticEvent<NativeScrollEvent>) => void,
] {
  const [isScrolled, setIsScrolled] = useState(false);
  return [isScrolled, ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 4)];
}
