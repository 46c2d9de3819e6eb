import { clampValue, type Point, type Size } from '@/document/geometry';

const COLUMN_GAP = 8;
const ROW_GAP = 8;
const MIN_CELL_WIDTH = 44;
/** Thumbnails shrink until the rows fit this height, so that a drag rarely needs a scroll. */
const PREFERRED_GRID_HEIGHT = 230;

export interface SlideGridGeometry {
  slideCount: number;
  columnCount: number;
  cell: Size;
  height: number;
}

export function computeSlideGrid(
  width: number,
  slideCount: number,
  slideHeight: number,
  columnCount = 4
): SlideGridGeometry {
  const getCellWidth = (count: number): number =>
    Math.floor((width + COLUMN_GAP) / count) - COLUMN_GAP;
  const cellWidth = getCellWidth(columnCount);
  const cell = { width: cellWidth, height: Math.round(cellWidth * slideHeight) + ROW_GAP };
  const height = Math.ceil(slideCount / columnCount) * cell.height;
  return height > PREFERRED_GRID_HEIGHT && getCellWidth(columnCount + 1) >= MIN_CELL_WIDTH
    ? computeSlideGrid(width, slideCount, slideHeight, columnCount + 1)
    : { slideCount, columnCount, cell, height };
}

export function getCellPosition({ cell, columnCount }: SlideGridGeometry, index: number): Point {
  'worklet';
  return {
    x: (index % columnCount) * (cell.width + COLUMN_GAP),
    y: Math.floor(index / columnCount) * cell.height,
  };
}

/** Returns the index of the cell whose position is nearest to `position`. */
export function getNearestCellIndex(grid: SlideGridGeometry, position: Point): number {
  'worklet';
  const { cell, columnCount, slideCount } = grid;
  const column = clampValue(Math.round(position.x / (cell.width + COLUMN_GAP)), 0, columnCount - 1);
  const lastRow = Math.ceil(slideCount / columnCount) - 1;
  const row = clampValue(Math.round(position.y / cell.height), 0, lastRow);
  return Math.min(row * columnCount + column, slideCount - 1);
}
