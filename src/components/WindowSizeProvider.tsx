import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { WindowSizeContext } from '@/hooks/useWindowLayout';

/** Measures the root view, because the window dimensions can be stale after a fold. */
export function WindowSizeProvider({ children }: { children: ReactNode }): ReactNode {
  const initialSize = useWindowDimensions();
  const [measuredSize, handleLayout] = useMeasuredSize();
  return (
    <View testID="window" className="flex-1 overflow-hidden" onLayout={handleLayout}>
      <WindowSizeContext value={measuredSize ?? initialSize}>{children}</WindowSizeContext>
    </View>
  );
}
