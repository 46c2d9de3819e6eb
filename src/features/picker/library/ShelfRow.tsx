import { LegendList } from '@legendapp/list/react-native';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { CELL_GAP, GUTTER, type RenderPhotoCell } from '@/features/picker/library/photoCell';
import { useSystems } from '@/hooks/useSystems';
import { useWindowLayout } from '@/hooks/useWindowLayout';

interface ShelfRowProps {
  renderCell: RenderPhotoCell;
  onSeeAll?(): void;
}

/** The photos shared in from other apps. It renders nothing while the shelf is empty. */
export function ShelfRow({ renderCell, onSeeAll }: ShelfRowProps): ReactNode {
  const items = useValue(useSystems().shelf.items$);
  const { width, isShort, isTall } = useWindowLayout();
  const cellSize = isTall ? 68 : 48;
  if (items.length === 0) {
    return null;
  }
  const seeAllButton = onSeeAll && (
    <Button label="See all" variant="link" size="small" className="mr-2" onPress={onSeeAll} />
  );
  return (
    <View className={isShort ? 'mb-1 flex-row items-center' : undefined}>
      <View className="min-h-7 flex-row items-center justify-between pl-4">
        <Text role="heading" variant="caption" isMuted className="font-semibold">
          Shelf · {items.length}
        </Text>
        {!isShort && seeAllButton}
      </View>
      <LegendList
        horizontal
        recycleItems
        data={items}
        extraData={renderCell}
        keyExtractor={(item) => item.id}
        getFixedItemSize={() => cellSize + CELL_GAP}
        estimatedListSize={{ width, height: cellSize }}
        showsHorizontalScrollIndicator={false}
        style={isShort ? { height: cellSize, flex: 1 } : { height: cellSize, flexGrow: 0 }}
        contentContainerStyle={{ paddingLeft: GUTTER, paddingRight: GUTTER - CELL_GAP }}
        renderItem={({ item, index }) => (
          <View style={{ width: cellSize, marginRight: CELL_GAP }}>
            {renderCell({
              assetRef: item.filePath,
              size: cellSize,
              label: `Shelf photo ${index + 1}`,
              testID: `shelf-row-photo-${index}`,
            })}
          </View>
        )}
      />
      {isShort && seeAllButton}
    </View>
  );
}
