import { countDividers } from '@/document/faces';
import { EPSILON, type Rect } from '@/document/geometry';

/** A part of a photo on a slide that is narrower than this, in slide widths, is a sliver. */
export const SLIVER_WIDTH = 0.08;
/** The narrowest part that reads as a deliberate preview of the next slide. */
export const MIN_OVERHANG = 0.16;

/** Returns the width of `bounds` on its first and last slide: infinite when it has only one. */
export function getOverhangs({ x, width }: Rect): { left: number; right: number } {
  if (countDividers(x, x + width) === 0) {
    return { left: Number.POSITIVE_INFINITY, right: Number.POSITIVE_INFINITY };
  }
  return { left: Math.ceil(x + EPSILON) - x, right: x + width - Math.floor(x + width - EPSILON) };
}
