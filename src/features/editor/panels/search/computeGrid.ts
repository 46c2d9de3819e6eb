import type { Size } from '@/document/geometry';
import { SEARCH_KINDS } from '@/features/editor/panels/search/searchKinds';
import { CELL_PADDING } from '@/features/editor/panels/search/TileCell';
import type { SearchKind } from '@/services/SearchClient';

export function computeGrid(
  kind: SearchKind,
  width: number,
  scale = 1
): { columnCount: number; cellSize: Size } {
  const { preferredCellWidth, tileAspectRatio } = SEARCH_KINDS[kind];
  const gridWidth = width + 2 * CELL_PADDING;
  const columnCount = Math.max(Math.round(gridWidth / (preferredCellWidth * scale)), 1);
  const cellWidth = gridWidth / columnCount;
  const tileHeight = Math.round((cellWidth - 2 * CELL_PADDING) / tileAspectRatio);
  return { columnCount, cellSize: { width: cellWidth, height: tileHeight + 2 * CELL_PADDING } };
}
