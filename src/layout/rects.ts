import {
  clampValue,
  convertToGeometry,
  getFrameBounds,
  type Rect,
  type Size,
} from '@/document/geometry';
import { MIN_FRAME_SIZE } from '@/document/limits';
import type { Cell } from '@/layout/Template';

/** The most width that `fitAspect` leaves unused in an area that spans slides. */
const MAX_UNUSED_WIDTH = 0.2;

/** Keeps the center. */
export function resizeRect(rect: Rect, { width, height }: Size): Rect {
  const x = rect.x + (rect.width - width) / 2;
  return { x, y: rect.y + (rect.height - height) / 2, width, height };
}

/** No side becomes shorter than `MIN_FRAME_SIZE`. A negative `inset` enlarges the rectangle. */
export function insetRect(rect: Rect, inset: number): Rect {
  return resizeRect(rect, {
    width: Math.max(rect.width - 2 * inset, MIN_FRAME_SIZE),
    height: Math.max(rect.height - 2 * inset, MIN_FRAME_SIZE),
  });
}

/** Returns the largest centered part of `area` whose aspect is within `maxStretch` of `aspect`. */
export function fitAspect(area: Rect, aspect: number, maxStretch: number): Rect {
  const target = clampValue(area.width / area.height, aspect / maxStretch, aspect * maxStretch);
  const minWidth = area.width > 1 ? area.width - MAX_UNUSED_WIDTH : 0;
  return resizeRect(area, {
    width: clampValue(area.height * target, minWidth, area.width),
    height: Math.min(area.width / target, area.height),
  });
}

export function getCellBounds({ rect, rotation }: Cell): Rect {
  return rotation ? getFrameBounds(convertToGeometry(rect, rotation)) : rect;
}
