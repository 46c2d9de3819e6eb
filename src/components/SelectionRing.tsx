import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The 2 pt accent ring, 2 pt outside a parent that has the thumbnail radius. */
export function SelectionRing(): ReactNode {
  return (
    <View className="pointer-events-none absolute -inset-1 rounded-xl border-2 border-accent" />
  );
}
