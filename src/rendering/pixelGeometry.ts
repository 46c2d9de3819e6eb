// Static and live frames share these worklets. Every result is in export pixels.

import { roundToPixel } from '@/document/canvas';
import { type CropGeometry, getDrawnPhotoSize } from '@/document/crop';
import { SLIDE_WIDTH_PT, SLIDE_WIDTH_PX } from '@/document/formats';
import { clampValue, EPSILON, type FrameGeometry, type Rect, type Size } from '@/document/geometry';

export const PIXELS_PER_POINT = SLIDE_WIDTH_PX / SLIDE_WIDTH_PT;

/** A frame's position. Its content is drawn in local coordinates, whose origin is its center. */
export interface Placement extends FrameGeometry {
  mirrored: boolean;
}

/** Rounds the edges to whole pixels: two antialiased edges that meet inside one leave a line. */
export function getPixelPlacement(frame: Placement): Placement {
  'worklet';
  const left = roundToPixel(frame.x - frame.width / 2);
  const top = roundToPixel(frame.y - frame.height / 2);
  const width = Math.max(roundToPixel(frame.x + frame.width / 2) - left, 1);
  const height = Math.max(roundToPixel(frame.y + frame.height / 2) - top, 1);
  const { rotation, mirrored } = frame;
  return { x: left + width / 2, y: top + height / 2, width, height, rotation, mirrored };
}

export function getCenteredRect({ width, height }: Size): Rect {
  'worklet';
  return { x: -width / 2, y: -height / 2, width, height };
}

/** A negative margin shrinks the rectangle. */
export function expandRect(rect: Rect, marginX: number, marginY: number): Rect {
  'worklet';
  return {
    x: rect.x - marginX,
    y: rect.y - marginY,
    width: rect.width + 2 * marginX,
    height: rect.height + 2 * marginY,
  };
}

/** Returns the whole photo's local rectangle, aligned to the pixels of the frame's edges. */
export function getPhotoRect(frame: Placement & CropGeometry): Rect {
  'worklet';
  const frameRect = getCenteredRect(getPixelPlacement(frame));
  const drawnSize = getDrawnPhotoSize(frame);
  const width = Math.ceil((drawnSize.width - EPSILON) * SLIDE_WIDTH_PX);
  const height = Math.ceil((drawnSize.height - EPSILON) * SLIDE_WIDTH_PX);
  const offsetX = Math.round(frame.cropX * width - (frame.width * SLIDE_WIDTH_PX) / 2);
  const offsetY = Math.round(frame.cropY * height - (frame.height * SLIDE_WIDTH_PX) / 2);
  return {
    x: frameRect.x - clampValue(offsetX, 0, width - frameRect.width),
    y: frameRect.y - clampValue(offsetY, 0, height - frameRect.height),
    width,
    height,
  };
}
