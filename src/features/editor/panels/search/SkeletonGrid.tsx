import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Size } from '@/document/geometry';
import { TileCell } from '@/features/editor/panels/search/TileCell';
import { createRange } from '@/utils/createRange';

const ROW_OPACITIES = [1, 0.7, 0.45, 0.2];

interface SkeletonGridProps {
  columnCount: number;
  cellSize: Size;
}

export function SkeletonGrid({ columnCount, cellSize }: SkeletonGridProps): ReactNode {
  return ROW_OPACITIES.map((opacity) => (
    <View key={opacity} className="flex-row" style={{ opacity }}>
      {createRange(columnCount).map((columnIndex) => (
        <TileCell key={columnIndex} size={cellSize}>
          <View className="flex-1 rounded-thumbnail bg-control" />
        </TileCell>
      ))}
    </View>
  ));
}
