import { LegendList, type LegendListRenderItemProps } from '@legendapp/list/react-native';
import { useValue } from '@legendapp/state/react';
import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useCallback, useDeferredValue } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/Notice';
import { SkeletonGrid } from '@/components/SkeletonGrid';
import { LibraryPlaceholder } from '@/features/picker/library/LibraryPlaceholder';
import { CELL_GAP, GUTTER, type RenderPhotoCell } from '@/features/picker/library/photoCell';
import { useAccessActions } from '@/features/picker/library/useAccessActions';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { LibraryBrowser } from '@/systems/libraryBrowser';

const MIN_COLUMN_COUNT = 3;
const MIN_COLUMN_WIDTHS = { panel: 70, short: 84, compact: 110, medium: 120, expanded: 150 };
/** Each cell carries half a gap on every side. */
const LIST_PADDING = GUTTER - CELL_GAP / 2;

interface PhotoGridProps {
  browser: LibraryBrowser;
  /** Including the gutters. */
  width: number;
  /** Scrolls with the photos, and also shows while the library has none. */
  header: ReactNode;
  /** The smaller form, for panels. */
  isCompact?: boolean;
  renderCell: RenderPhotoCell;
}

/** The paged grid of library photos, or the state that explains its absence. */
export function PhotoGrid({
  browser,
  width,
  header,
  isCompact = false,
  renderCell,
}: PhotoGridProps): ReactNode {
  // Deferred, so that the screen or panel around the grid draws before its cells mount.
  const { status, assetRefs, isLimited, hasPageError } = useDeferredValue(useValue(browser.state$));
  const { height, widthClass, isShort } = useWindowLayout();
  const accessActions = useAccessActions();
  const rowWidth = width - 2 * LIST_PADDING;
  const windowClass = isShort ? 'short' : widthClass;
  const minColumnWidth = MIN_COLUMN_WIDTHS[isCompact ? 'panel' : windowClass];
  const { bottom } = useSafeAreaInsets();
  const columnCount = Math.max(Math.floor(rowWidth / minColumnWidth), MIN_COLUMN_COUNT);
  const rowHeight = rowWidth / columnCount;

  const renderItem = useCallback(
    ({ item: assetRef, index }: LegendListRenderItemProps<string>) => (
      <View style={{ padding: CELL_GAP / 2 }}>
        {renderCell({
          assetRef,
          size: rowHeight - CELL_GAP,
          label: `Photo ${index + 1}`,
          testID: `library-photo-${index}`,
        })}
      </View>
    ),
    [renderCell, rowHeight]
  );

  if (status !== 'ready') {
    return (
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
        {header}
        {status === 'loading' ? (
          <View style={{ paddingHorizontal: LIST_PADDING }}>
            <SkeletonGrid
              columnCount={columnCount}
              cellSize={{ width: rowHeight, height: rowHeight }}
              cellPadding={CELL_GAP / 2}
            />
          </View>
        ) : (
          <LibraryPlaceholder browser={browser} isCompact={isCompact} />
        )}
      </ScrollView>
    );
  }
  return (
    <LegendList
      recycleItems
      data={assetRefs}
      extraData={renderItem}
      numColumns={columnCount}
      keyExtractor={(assetRef) => assetRef}
      getFixedItemSize={() => rowHeight}
      estimatedListSize={{ width, height: height / 2 }}
      renderItem={renderItem}
      style={{ flex: 1 }}
      contentContainerStyle={{
        paddingLeft: LIST_PADDING,
        paddingRight: LIST_PADDING,
        paddingBottom: LIST_PADDING + (isCompact ? bottom : 0),
      }}
      ListHeaderComponentStyle={{ marginLeft: -LIST_PADDING, marginRight: -LIST_PADDING }}
      ListHeaderComponent={
        <View>
          {header}
          {isLimited && (
            <Notice
              icon={Images}
              message="Frieze sees only these photos."
              action={accessActions.selectMore}
              className="mx-4 mt-1 mb-2"
            />
          )}
        </View>
      }
      ListFooterComponent={
        hasPageError ? (
          <Notice
            icon={TriangleAlert}
            isError
            message="The rest of your photos didn’t load."
            action={{ label: 'Try again', onPress: browser.loadNextPage }}
            className="mx-[3px] mt-2"
          />
        ) : null
      }
      onEndReachedThreshold={2}
      onEndReached={browser.loadNextPage}
    />
  );
}
