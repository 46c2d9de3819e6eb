import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/document/geometry';

/** Returns a view's size, null before its first layout, and the view's `onLayout` handler. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent): void => {
    const { width, height } = event.nativeEvent.layout;
    // A screen that another screen covers can report an empty layout.
    if (width > 0) {
      setSize((previous) =>
        previous?.width === width && previous.height === height ? previous : { width, height }
      );
    }
  }, []);
  return [size, handleLayout];
}
