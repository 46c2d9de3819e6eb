import { clampValue, type Rect, type Size } from '@/document/geometry';
import {
  type Drag,
  getCentroid,
  getDragScale,
  scaleVector,
  subtractVectors,
} from '@/document/vectors';
import {
  type BoardLayout,
  convertToCanvasPoint,
  type Viewport,
} from '@/features/editor/canvas/viewport/coordinates';

/** Space around the canvas, in points. The top holds the slide numbers. */
export const BOARD_MARGINS = { top: 30, side: 16, bottom: 14 };
/** Two points for each export pixel. */
export const MAX_SCALE = 2160;
/** The fraction of a drag beyond either end of the canvas that the view follows. */
const OVERSCROLL_FACTOR = 0.3;

/** Returns the free area without its margins. */
export function getContentArea({ freeSize }: BoardLayout): Rect {
  'worklet';
  const { top, side, bottom } = BOARD_MARGINS;
  return {
    x: side,
    y: top,
    width: freeSize.width - 2 * side,
    height: freeSize.height - top - bottom,
  };
}

/** Returns the largest scale at which all of `size`, in slide widths, is visible. */
export function getContainScale(size: Size, layout: BoardLayout): number {
  'worklet';
  const area = getContentArea(layout);
  return Math.min(area.width / size.width, area.height / size.height);
}

/** Centers a span that fits its area, and keeps a longer one covering it. */
function clampOffset(
  offset: number,
  length: number,
  areaStart: number,
  areaLength: number
): number {
  'worklet';
  const slack = areaLength - length;
  return slack >= 0 ? areaStart + slack / 2 : clampValue(offset, areaStart + slack, areaStart);
}

export function clampViewport({ x, y, scale }: Viewport, layout: BoardLayout): Viewport {
  'worklet';
  const area = getContentArea(layout);
  return {
    x: clampOffset(x, layout.canvasSize.width * scale, area.x, area.width),
    y: clampOffset(y, layout.canvasSize.height * scale, area.y, area.height),
    scale,
  };
}

/** Pans with the pointers and zooms about them, out to the whole strip. `drag` is in points. */
export function dragViewport(start: Viewport, drag: Drag, layout: BoardLayout): Viewport {
  'worklet';
  const minScale = Math.min(start.scale, getContainScale(layout.canvasSize, layout));
  const scale = clampValue(start.scale * getDragScale(drag), minScale, MAX_SCALE);
  const pivot = convertToCanvasPoint(start, getCentroid(drag.from));
  const origin = subtractVectors(getCentroid(drag.to), scaleVector(pivot, scale));
  const clamped = clampViewport({ ...origin, scale }, layout);
  return { ...clamped, x: clamped.x + (origin.x - clamped.x) * OVERSCROLL_FACTOR };
}
