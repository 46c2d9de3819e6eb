import { clampValue, EPSILON, type Point, type Rect } from '@/document/geometry';
import {
  type BoardLayout,
  convertToBoardRect,
  getVisibleRect,
  type Viewport,
} from '@/features/editor/canvas/viewport/coordinates';
import {
  clampViewport,
  getContainScale,
  getContentArea,
  MAX_SCALE,
} from '@/features/editor/canvas/viewport/navigation';

/** The board shows one more whole slide for each of these widths, in points. */
const MIN_SLIDE_WIDTH = 280;
/** The fraction of the next slide that shows inside the margins. */
const NEXT_SLIDE_FRACTION = 0.11;
/** Below this, the view zooms in on edited text. Zoomed in, a wide board surrounds the panel. */
const MIN_TEXT_SCALES = { narrow: 140, wide: 100 };
const LEGIBLE_TEXT_SCALE = 220;
/** The fraction of the content area that a focused frame takes at most. */
const FOCUS_FRACTION = 0.84;
/** Of a wider frame, crop mode shows the part around the visible slide. */
const MAX_CROP_SLIDE_COUNT = 6;

function getSlideScale(layout: BoardLayout): number {
  const { width: slideCount, height } = layout.canvasSize;
  const wholeSlideCount = Math.max(1, Math.floor(getContentArea(layout).width / MIN_SLIDE_WIDTH));
  const width = Math.min(slideCount, wholeSlideCount + NEXT_SLIDE_FRACTION);
  return getContainScale({ width, height }, layout);
}

function getRectCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

function centerRect(rect: Rect, scale: number, layout: BoardLayout): Viewport {
  const areaCenter = getRectCenter(getContentArea(layout));
  const { x, y } = getRectCenter(rect);
  return { x: areaCenter.x - x * scale, y: areaCenter.y - y * scale, scale };
}

/** Returns the default view of a slide: its full height, with its neighbors beside it. */
export function fitSlide(slideIndex: number, layout: BoardLayout): Viewport {
  const slideRect = { x: slideIndex, y: 0, width: 1, height: layout.canvasSize.height };
  return clampViewport(centerRect(slideRect, getSlideScale(layout), layout), layout);
}

export function fitCanvas(layout: BoardLayout): Viewport {
  return clampViewport({ x: 0, y: 0, scale: getContainScale(layout.canvasSize, layout) }, layout);
}

/** Centers a frame with room around it for the rest of its photo. */
export function fitCrop(slideIndex: number, bounds: Rect, layout: BoardLayout): Viewport {
  const width = Math.min(bounds.width, MAX_CROP_SLIDE_COUNT);
  const x = clampValue(slideIndex + 0.5 - width / 2, bounds.x, bounds.x + bounds.width - width);
  const rect = { ...bounds, x, width };
  return centerRect(
    rect,
    Math.min(getContainScale(rect, layout) * FOCUS_FRACTION, MAX_SCALE),
    layout
  );
}

/** Returns the shortest shift that puts a span inside its area, or over it if it is longer. */
function getRevealShift(startGap: number, slack: number): number {
  const endGap = startGap + slack;
  return clampValue(0, Math.min(startGap, endGap), Math.max(startGap, endGap));
}

/** Pans by the least distance that shows as much of `bounds` as fits. */
export function revealRect(viewport: Viewport, bounds: Rect, layout: BoardLayout): Viewport {
  const area = getContentArea(layout);
  const rect = convertToBoardRect(viewport, bounds);
  const x = viewport.x + getRevealShift(area.x - rect.x, area.width - rect.width);
  const y = viewport.y + getRevealShift(area.y - rect.y, area.height - rect.height);
  return clampViewport({ x, y, scale: viewport.scale }, layout);
}

/** Shows the whole slide if its text stays legible, and otherwise centers the text. */
export function fitText(slideIndex: number, bounds: Rect, layout: BoardLayout): Viewport {
  const slideViewport = fitSlide(slideIndex, layout);
  const scale = Math.min(getContainScale(bounds, layout) * FOCUS_FRACTION, LEGIBLE_TEXT_SCALE);
  const minScale = MIN_TEXT_SCALES[layout.freeSize.width < 2 * MIN_SLIDE_WIDTH ? 'narrow' : 'wide'];
  return slideViewport.scale < Math.min(scale, minScale)
    ? clampViewport(centerRect(bounds, scale, layout), layout)
    : revealRect(slideViewport, bounds, layout);
}

/** Returns `preferredIndex` if that slide's full width shows, and otherwise the middle slide. */
export function getVisibleSlideIndex(
  viewport: Viewport,
  layout: BoardLayout,
  preferredIndex: number
): number {
  const { x, width } = getVisibleRect(viewport, layout.freeSize);
  const isWhole = preferredIndex >= x - EPSILON && preferredIndex + 1 <= x + width + EPSILON;
  const slideIndex = isWhole ? preferredIndex : Math.floor(x + width / 2);
  return clampValue(slideIndex, 0, layout.canvasSize.width - 1);
}
