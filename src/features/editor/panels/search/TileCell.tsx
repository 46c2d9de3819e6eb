import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Size } from '@/document/geometry';

/** Half of the gap between two tiles, in points. */
export const CELL_PADDING = 4;

export function TileCell({ size, children }: { size: Size; children: ReactNode }): ReactNode {
  return <View style={{ ...size, padding: CELL_PADDING }}>{children}</View>;
}
