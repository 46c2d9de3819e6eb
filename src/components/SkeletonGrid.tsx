import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Size } from '@/document/geometry';
import { createRange } from '@/utils/createRange';

const ROW_OPACITIES = [1, 0.7, 0.45, 0.2];

interface SkeletonGridProps {
  columnCount: number;
  cellSize: Size;
  cellPadding: number;
}

export function SkeletonGrid({ columnCount, cellSize, cellPadding }: SkeletonGridProps): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading images">
      {ROW_OPACITIES.map((opacity) => (
        <View key={opacity} className="flex-row" style={{ opacity }}>
          {createRange(columnCount).map((columnIndex) => (
            <View key={columnIndex} style={{ ...cellSize, padding: cellPadding }}>
              <View className="flex-1 rounded-thumbnail bg-control" />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
