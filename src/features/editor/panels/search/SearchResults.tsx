import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ScrollRow } from '@/components/ScrollRow';
import type { Size } from '@/document/geometry';
import type { DownloadedImage } from '@/document/searchEdits';
import { usePanelContentWidth } from '@/features/editor/panels/Panel';
import { ResultTile } from '@/features/editor/panels/search/ResultTile';
import { SearchFailureMessage } from '@/features/editor/panels/search/SearchFailureMessage';
import { SectionLabel } from '@/features/editor/panels/search/SectionLabel';
import { SkeletonGrid } from '@/features/editor/panels/search/SkeletonGrid';
import { SEARCH_KINDS } from '@/features/editor/panels/search/searchKinds';
import { CELL_PADDING, TileCell } from '@/features/editor/panels/search/TileCell';
import { useResultDownload } from '@/features/editor/panels/search/useResultDownload';
import type { SearchKind, SearchResult } from '@/services/SearchClient';
import { DEFAULT_QUERY, type SearchState } from '@/systems/searchSession';

/** With the cells' own padding, it equals the panel's 16 pt gutter. */
const LIST_PADDING = 16 - CELL_PADDING;

interface SearchResultsProps {
  kind: SearchKind;
  state: SearchState;
  onRetry(): void;
  onClear(): void;
  onDownloaded(image: DownloadedImage): void;
}

function computeGrid(kind: SearchKind, width: number): { columnCount: number; cellSize: Size } {
  const { minCellWidth, tileAspectRatio } = SEARCH_KINDS[kind];
  const gridWidth = width + 2 * CELL_PADDING;
  const columnCount = Math.max(Math.floor(gridWidth / minCellWidth), 1);
  const cellWidth = gridWidth / columnCount;
  const tileHeight = Math.round((cellWidth - 2 * CELL_PADDING) / tileAspectRatio);
  return { columnCount, cellSize: { width: cellWidth, height: tileHeight + 2 * CELL_PADDING } };
}

/** The grid of results, or the state that replaces it. After a failure it offers the recents. */
export function SearchResults({
  kind,
  state: { query, isLoading, failure, results, recents },
  onRetry,
  onClear,
  onDownloaded,
}: SearchResultsProps): ReactNode {
  const { pendingId, chooseResult } = useResultDownload(kind, onDownloaded);
  const listRef = useRef<LegendListRef>(null);
  const width = usePanelContentWidth();
  const { columnCount, cellSize } = computeGrid(kind, width);
  const hasRecents = recents.length > 0;
  const isRecentGrid = hasRecents && failure !== null && results.length === 0;
  const hasRecentRow = hasRecents && query === DEFAULT_QUERY && !isRecentGrid;
  const gridResults = isRecentGrid ? recents : results;

  // biome-ignore lint/correctness/useExhaustiveDependencies: new content starts at the top.
  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, failure]);

  function renderTile(result: SearchResult, isRecent: boolean): ReactElement {
    return (
      <ResultTile
        kind={kind}
        result={result}
        isRecent={isRecent}
        isPending={result.id === pendingId}
        onChoose={chooseResult}
      />
    );
  }

  if (gridResults.length === 0 && !isLoading && failure !== 'timeout') {
    return failure ? (
      <SearchFailureMessage kind={kind} failure={failure} isRow={false} onRetry={onRetry} />
    ) : (
      <EmptyState
        isCompact
        icon={SearchX}
        title={SEARCH_KINDS[kind].emptyTitle}
        message={`Nothing matches “${query}”. Try another word.`}
        action={{ label: 'Show featured', onPress: onClear }}
      />
    );
  }

  const header = (
    <View style={{ paddingHorizontal: CELL_PADDING }}>
      {failure && (
        <View className="py-1">
          <SearchFailureMessage isRow kind={kind} failure={failure} onRetry={onRetry} />
        </View>
      )}
      {(isRecentGrid || hasRecentRow) && <SectionLabel label="Recent" />}
      {hasRecentRow && (
        <>
          <ScrollRow contentContainerClassName="px-3">
            {recents.map((result) => (
              <TileCell key={result.id} size={cellSize}>
                {renderTile(result, true)}
              </TileCell>
            ))}
          </ScrollRow>
          <SectionLabel label="Featured" />
        </>
      )}
    </View>
  );

  return (
    <LegendList
      key={columnCount}
      ref={listRef}
      testID="search-results"
      recycleItems
      data={gridResults}
      extraData={`${pendingId} ${width}`}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      estimatedItemSize={cellSize.height}
      getFixedItemSize={() => cellSize.height}
      renderItem={({ item }) => (
        <TileCell size={cellSize}>{renderTile(item, isRecentGrid)}</TileCell>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<SkeletonGrid columnCount={columnCount} cellSize={cellSize} />}
      maintainVisibleContentPosition={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingLeft: LIST_PADDING, paddingRight: LIST_PADDING }}
    />
  );
}
