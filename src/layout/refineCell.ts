import { EPSILON, type Rect } from '@/document/geometry';
import { shrinkToContainBox } from '@/layout/faceFit';
import { getHeadBounds } from '@/layout/layoutPhoto';
import { getCellBounds, resizeRect } from '@/layout/rects';
import { getCoverCost, getPositionCost } from '@/layout/search/costs';
import { measureCell } from '@/layout/search/measureCell';
import { getOverhangs, SLIVER_WIDTH } from '@/layout/search/slivers';
import type { Cell, LayoutContext } from '@/layout/Template';
import { createRange } from '@/utils/createRange';

const POSITION_STEP_COUNT = 24;
/** The steps at the left, center and right of the area. */
const ALIGNED_STEPS = [0, POSITION_STEP_COUNT / 2, POSITION_STEP_COUNT];
const MISALIGNMENT_COST = 2;
/** The cost of moving a narrowed cell one slide width from the center of its area. */
const OFF_CENTER_WEIGHT = 0.5;

/** Returns the largest centered part of the cell that shows the heads, with no face over a slide wide. */
function fitHeads({ photo, rect }: Cell): Rect {
  const headRect = shrinkToContainBox(rect, photo.frame, getHeadBounds(photo.frame));
  const width = Math.min(headRect.width, ...photo.faceRegions.paddedFaces.map(({ w }) => 1 / w));
  return resizeRect(rect, { width, height: Math.min(rect.height, width / photo.aspect) });
}

/**
 * Narrows a cell that spans slides and is too wide to hold its faces, until it shows their heads,
 * and moves it to the position of least cost within its former area.
 */
function narrowSpanningCell(cell: Cell, { slideHeight }: LayoutContext): Cell {
  const { photo, rect } = cell;
  const faceRect = shrinkToContainBox(rect, photo.frame, photo.faceBounds);
  if (rect.width <= 1 || faceRect.width > rect.width - EPSILON) {
    return cell;
  }
  const headRect = fitHeads(cell);
  const candidates = createRange(POSITION_STEP_COUNT + 1).map((step) => {
    const x = rect.x + ((rect.width - headRect.width) * step) / POSITION_STEP_COUNT;
    const moved = { ...cell, rect: { ...headRect, x } };
    const cost =
      getPositionCost(measureCell(moved), []) +
      getCoverCost(moved, slideHeight) +
      OFF_CENTER_WEIGHT * Math.abs(x - headRect.x) +
      (ALIGNED_STEPS.includes(step) ? 0 : MISALIGNMENT_COST);
    return { moved, cost };
  });
  return candidates.reduce((best, other) => (other.cost < best.cost ? other : best)).moved;
}

function trimSlivers(cell: Cell): Cell {
  const rect = shrinkToContainBox(cell.rect, cell.photo.frame, cell.photo.faceBounds);
  const { left, right } = getOverhangs(getCellBounds({ ...cell, rect }));
  const leftTrim = left < Math.min(SLIVER_WIDTH, rect.width / 2) ? left : 0;
  const rightTrim = right < Math.min(SLIVER_WIDTH, rect.width / 2) ? right : 0;
  const width = rect.width - leftTrim - rightTrim;
  return width < rect.width
    ? { ...cell, rect: { ...cell.rect, x: rect.x + leftTrim, width } }
    : cell;
}

/** Narrows a `cell` that cannot contain its faces, then trims its slivers. */
export function refineCell(cell: Cell, context: LayoutContext): Cell {
  return trimSlivers(narrowSpanningCell(cell, context));
}
