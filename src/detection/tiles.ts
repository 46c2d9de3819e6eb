import { INPUT_SIZE } from '@/detection/faceModel';
import type { Rect, Size } from '@/document/geometry';
import { createRange } from '@/utils/createRange';

/** In pixels. The model misses a face that touches the edge of its input. */
const PADDING = 12;
/** In pixels. A wider face can be cut in every tile, but the pass at half scale finds it. */
const MIN_OVERLAP = 32;

const LONG_SIDE = 320;
/** A panorama keeps this short side, up to `MAX_LONG_SIDE`, and takes more tiles. */
const MIN_SHORT_SIDE = 160;
const MAX_LONG_SIDE = 1280;

/** Returns the size at which to decode a photo for detection. It never exceeds `sourceSize`. */
export function getDetectionSize({ width, height }: Size, magnification: number): Size {
  const longSide = Math.max(width, height);
  const preferredScale = Math.max(LONG_SIDE / longSide, MIN_SHORT_SIDE / Math.min(width, height));
  const scale = Math.min(Math.min(preferredScale, MAX_LONG_SIDE / longSide) * magnification, 1);
  return {
    width: Math.max(Math.round(width * scale), 1),
    height: Math.max(Math.round(height * scale), 1),
  };
}

function getTileOffsets(length: number): number[] {
  const offsetRange = length + 2 * PADDING - INPUT_SIZE;
  if (offsetRange <= 0) {
    return [Math.round((length - INPUT_SIZE) / 2)];
  }
  const stepCount = Math.ceil(offsetRange / (INPUT_SIZE - MIN_OVERLAP));
  return createRange(stepCount + 1).map(
    (index) => Math.round((index * offsetRange) / stepCount) - PADDING
  );
}

/** Returns the fewest overlapping model-sized squares that cover the padded image. */
export function getTiles({ width, height }: Size): Rect[] {
  return getTileOffsets(height).flatMap((y) =>
    getTileOffsets(width).map((x) => ({ x, y, width: INPUT_SIZE, height: INPUT_SIZE }))
  );
}
