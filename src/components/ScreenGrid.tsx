import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowLayout } from '@/hooks/useWindowLayout';

const GUTTER = 16;
const MIN_COLUMN_COUNT = 2;

interface ScreenGridProps<T> {
  items: T[];
  header: ReactElement;
  /** Cells get the width nearest to this that fills a row. */
  preferredCellWidth: number;
  /** Cell height over width. An estimate that is too low mounts more cells than are visible. */
  estimatedHeightRatio: number;
  gap: number;
  /** Cells are recycled, so they hold no state of their own. */
  renderCell(item: T, index: number, cellWidth: number): ReactNode;
}

/** A recycled grid as wide as the screen, below a header that scrolls with it. */
export function ScreenGrid<T extends { id: string }>({
  items,
  header,
  preferredCellWidth,
  estimatedHeightRatio,
  gap,
  renderCell,
}: ScreenGridProps<T>): ReactNode {
  const { width, height } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const listWidth = width - insets.left - insets.right;
  const rowWidth = listWidth - 2 * GUTTER + gap;
  const columnCount = Math.max(Math.round(rowWidth / (preferredCellWidth + gap)), MIN_COLUMN_COUNT);
  const columnWidth = rowWidth / columnCount;
  return (
    <View testID="screen-grid" className="flex-1">
      <LegendList
        key={columnCount}
        data={items}
        extraData={renderCell}
        keyExtractor={(item) => item.id}
        numColumns={columnCount}
        recycleItems
        estimatedItemSize={columnWidth * estimatedHeightRatio}
        estimatedListSize={{ width: listWidth, height }}
        maintainVisibleContentPosition={false}
        style={{ flex: 1 }}
        contentContainerStyle={{
          paddingLeft: GUTTER - gap / 2,
          paddingRight: GUTTER - gap / 2,
          paddingBottom: insets.bottom + GUTTER,
        }}
        ListHeaderComponent={<View style={{ paddingHorizontal: gap / 2 }}>{header}</View>}
        renderItem={({ item, index }) => (
          <View style={{ paddingHorizontal: gap / 2, paddingBottom: gap }}>
            {renderCell(item, index, columnWidth - gap)}
          </View>
        )}
      />
    </View>
  );
}
