import { clampValue } from '@/document/geometry';
import type { Box } from '@/document/schema';

/** Padding for hair, ears and neck around a brow-to-chin box, as fractions of its size. */
const HEAD_MARGINS = { top: 0.6, side: 0.25, bottom: 0.2 };

/** Returns the part of `box` that lies inside the photo. */
export function clipBox(box: Box): Box {
  const x = clampValue(box.x, 0, 1);
  const y = clampValue(box.y, 0, 1);
  return {
    x,
    y,
    w: clampValue(box.w - (x - box.x), 0, 1 - x),
    h: clampValue(box.h - (y - box.y), 0, 1 - y),
  };
}

/** Returns the union of the faces with padding for hair, or null when there is no face. */
export function computeHeadBounds(faceBoxes: Box[]): Box | null {
  if (faceBoxes.length === 0) {
    return null;
  }
  const left = Math.min(...faceBoxes.map(({ x, w }) => x - w * HEAD_MARGINS.side));
  const top = Math.min(...faceBoxes.map(({ y, h }) => y - h * HEAD_MARGINS.top));
  const right = Math.max(...faceBoxes.map(({ x, w }) => x + w * (1 + HEAD_MARGINS.side)));
  const bottom = Math.max(...faceBoxes.map(({ y, h }) => y + h * (1 + HEAD_MARGINS.bottom)));
  return clipBox({ x: left, y: top, w: right - left, h: bottom - top });
}
