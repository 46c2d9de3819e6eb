import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Separates a rounded thumbnail from a surface of the same color. */
export function ThumbnailOutline(): ReactNode {
  return (
    <View className="pointer-events-none absolute inset-0 rounded-thumbnail border border-separator" />
  );
}
