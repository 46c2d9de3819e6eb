import { SLIDE_WIDTH_PT } from '@/document/formats';
import type { Point } from '@/document/geometry';
import type { PhotoFrame } from '@/document/schema';

/** Width of a film border's left and right sides, as a fraction of `borderWidth`. */
const FILM_SIDE_FRACTION = 0.25;

/** Returns the thickness of the vertical (`x`) and horizontal (`y`) sides, in slide widths. */
export function getBorderInsets(frame: Pick<PhotoFrame, 'borderWidth' | 'borderStyle'>): Point {
  'worklet';
  const thickness = frame.borderWidth / SLIDE_WIDTH_PT;
  return { x: thickness * (frame.borderStyle === 'film' ? FILM_SIDE_FRACTION : 1), y: thickness };
}
