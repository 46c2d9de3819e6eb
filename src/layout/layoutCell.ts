import { roundToPixel } from '@/document/canvas';
import { getSlideHeight, SLIDE_WIDTH_PT, SLIDE_WIDTH_PX } from '@/document/formats';
import { clampValue, convertToGeometry, EPSILON, type Rect } from '@/document/geometry';
import type { LayoutCell, PhotoFrame, Project } from '@/document/schema';
import { shrinkToContainBox } from '@/layout/faceFit';
import { refitLayoutCrop } from '@/layout/layoutCrop';
import { getFaceBounds } from '@/layout/layoutPhoto';
import { insetRect } from '@/layout/rects';
import type { Cell, Template } from '@/layout/Template';

// A frame stores its cell with the spacing and margin removed, so that either can change with no
// new search. The margin compresses only the first and last slide of the cell's range: every edge
// stays on its side of each divider.

type CellSettings = Pick<Project, 'format' | 'slideCount' | 'spacing' | 'margin'>;
type SlideIndexRange = Pick<LayoutCell, 'firstSlideIndex' | 'lastSlideIndex'>;

/** Returns how far each cell, and the area that the cells tile, is inset, in slide widths. */
function getInsets(settings: CellSettings, isFullBleed: boolean): { cell: number; area: number } {
  const cell = settings.spacing / 2 / SLIDE_WIDTH_PT;
  return isFullBleed
    ? { cell: 0, area: 0 }
    : { cell, area: settings.margin / SLIDE_WIDTH_PT - cell };
}

/** Returns the slide that holds `x`, and the part of its width that `inset` leaves. */
function getSlideSpan(
  x: number,
  { firstSlideIndex, lastSlideIndex }: SlideIndexRange,
  inset: number
): { slideIndex: number; start: number; width: number } {
  const slideIndex = clampValue(Math.floor(x), firstSlideIndex, lastSlideIndex);
  const start = slideIndex + (slideIndex === firstSlideIndex ? inset : 0);
  const end = slideIndex + 1 - (slideIndex === lastSlideIndex ? inset : 0);
  return { slideIndex, start, width: end - start };
}

/** The inverse of `getCellRect`. */
export function createLayoutCell(
  { rect, isFullBleed = false }: Cell,
  settings: CellSettings,
  marginScope: Template['marginScope']
): LayoutCell {
  const scope = marginScope === 'slide' ? rect : { x: 0, width: settings.slideCount };
  const range = {
    firstSlideIndex: Math.floor(scope.x + EPSILON),
    lastSlideIndex: Math.floor(scope.x + scope.width - EPSILON),
  };
  const insets = getInsets(settings, isFullBleed);
  const areaHeight = getSlideHeight(settings.format) - 2 * insets.area;
  const convertX = (x: number): number => {
    const { slideIndex, start, width } = getSlideSpan(x, range, insets.area);
    return slideIndex + (x - start) / width;
  };
  const { x, y, width, height } = insetRect(rect, -insets.cell);
  return {
    left: convertX(x),
    right: convertX(x + width),
    top: (y - insets.area) / areaHeight,
    bottom: (y + height - insets.area) / areaHeight,
    ...range,
    isFullBleed,
  };
}

function getCellRect(cell: LayoutCell, settings: CellSettings): Rect {
  const insets = getInsets(settings, cell.isFullBleed);
  const areaHeight = getSlideHeight(settings.format) - 2 * insets.area;
  const convertX = (x: number): number => {
    const { slideIndex, start, width } = getSlideSpan(x, cell, insets.area);
    return start + (x - slideIndex) * width;
  };
  const gaplessRect = {
    x: convertX(cell.left),
    y: insets.area + cell.top * areaHeight,
    width: convertX(cell.right) - convertX(cell.left),
    height: (cell.bottom - cell.top) * areaHeight,
  };
  return insetRect(gaplessRect, insets.cell);
}

/** Two antialiased edges that meet inside a pixel leave a line, so edges go on whole pixels. */
function snapToPixels({ x, y, width, height }: Rect): Rect {
  return {
    x: roundToPixel(x) / SLIDE_WIDTH_PX,
    y: roundToPixel(y) / SLIDE_WIDTH_PX,
    width: (roundToPixel(x + width) - roundToPixel(x)) / SLIDE_WIDTH_PX,
    height: (roundToPixel(y + height) - roundToPixel(y)) / SLIDE_WIDTH_PX,
  };
}

/** Puts a frame in its stored cell, reshaped where no covering crop would hold its faces. */
export function positionInCell(frame: PhotoFrame, settings: CellSettings): PhotoFrame {
  if (!frame.layoutCell) {
    return frame;
  }
  const cellRect = snapToPixels(getCellRect(frame.layoutCell, settings));
  const rect = shrinkToContainBox(
    cellRect,
    frame,
    frame.isCropManual ? null : getFaceBounds(frame)
  );
  return refitLayoutCrop({ ...frame, ...convertToGeometry(rect, frame.rotation) });
}
