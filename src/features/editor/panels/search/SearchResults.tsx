import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EdgeFade } from '@/components/EdgeFade';
import { ScrollRow } from '@/components/ScrollRow';
import { SkeletonGrid } from '@/components/SkeletonGrid';
import type { DownloadedImage } from '@/document/searchEdits';
import { usePanelContentWidth } from '@/features/editor/panels/Panel';
import { SectionLabel } from '@/features/editor/panels/SectionLabel';
import { computeGrid } from '@/features/editor/panels/search/computeGrid';
import { ResultTile } from '@/features/editor/panels/search/ResultTile';
import { SearchMessage } from '@/features/editor/panels/search/SearchMessage';
import { CELL_PADDING, TileCell } from '@/features/editor/panels/search/TileCell';
import { useResultDownload } from '@/features/editor/panels/search/useResultDownload';
import { useIsScrolled } from '@/hooks/useIsScrolled';
import type { SearchKind, SearchResult } from '@/services/SearchClient';
import { DEFAULT_QUERY, type SearchState } from '@/systems/searchSession';

/** With the cells' own padding, it equals the panel's 16 pt gutter. */
const LIST_PADDING = 16 - CELL_PADDING;
/** In a low panel, smaller recent tiles leave the first results in view. */
const SHORT_RECENT_SCALE = 0.65;

// Legend List accepts these props only where it renders a native scroll view.
const KEYBOARD_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const,
});

interface SearchResultsProps {
  kind: SearchKind;
  state: SearchState;
  /** True in a low panel. */
  isShort: boolean;
  /** Scrolls with the results. */
  leadingContent: ReactNode;
  onRetry(): void;
  onClear(): void;
  onDownloaded(image: DownloadedImage): void;
}

/** The grid of results, or the state that replaces it. After a failure it offers the recents. */
export function SearchResults({
  kind,
  state,
  isShort,
  leadingContent,
  onRetry,
  onClear,
  onDownloaded,
}: SearchResultsProps): ReactNode {
  const { query, isLoading, failure, results, recents } = state;
  const { pendingId, chooseResult } = useResultDownload(kind, onDownloaded);
  const listRef = useRef<LegendListRef>(null);
  const [isScrolled, handleScroll] = useIsScrolled();
  const width = usePanelContentWidth();
  const { columnCount, cellSize } = computeGrid(kind, width);
  const hasRecents = recents.length > 0;
  const isRecentGrid = hasRecents && failure !== null && results.length === 0;
  const hasRecentRow = hasRecents && query === DEFAULT_QUERY && !isRecentGrid;
  const gridResults = isRecentGrid ? recents : results;
  const hasMessage = failure !== null || (!isLoading && results.length === 0);
  const recentCellSize = isShort ? computeGrid(kind, width, SHORT_RECENT_SCALE).cellSize : cellSize;
  const { bottom } = useSafeAreaInsets();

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

  const messageProps = { kind, state, onRetry, onClear };
  if (gridResults.length === 0 && !isLoading) {
    return <SearchMessage hasIcon={!isShort} {...messageProps} />;
  }

  const header = (
    <View style={{ paddingHorizontal: CELL_PADDING }}>
      {leadingContent}
      {hasMessage && <SearchMessage isRow {...messageProps} />}
      {(isRecentGrid || hasRecentRow) && <SectionLabel label="Recent" />}
      {hasRecentRow && (
        <>
          <ScrollRow contentContainerClassName="px-3">
            {recents.map((result) => (
              <TileCell key={result.id} size={recentCellSize}>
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
    <View testID="search-results" className="flex-1">
      <LegendList
        key={columnCount}
        ref={listRef}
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
        ListEmptyComponent={
          isLoading ? (
            <SkeletonGrid
              columnCount={columnCount}
              cellSize={cellSize}
              cellPadding={CELL_PADDING}
            />
          ) : null
        }
        maintainVisibleContentPosition={false}
        {...KEYBOARD_PROPS}
        showsVerticalScrollIndicator={false}
        onScroll={handleScroll}
        contentContainerStyle={{
          paddingLeft: LIST_PADDING,
          paddingRight: LIST_PADDING,
          paddingBottom: bottom + 16,
        }}
      />
      {isScrolled && <EdgeFade edge="top" />}
    </View>
  );
}
