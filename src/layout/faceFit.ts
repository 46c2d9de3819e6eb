import { getDrawnPhotoSize, getVisibleBox } from '@/document/crop';
import { uniteBoxes } from '@/document/faces';
import { SLIDE_WIDTH_PT, SLIDE_WIDTH_PX } from '@/document/formats';
import { clampValue, EPSILON, type Rect } from '@/document/geometry';
import type { Box, PhotoFrame } from '@/document/schema';
import { getEdgeClearance } from '@/document/subjectCrop';
import { resizeRect } from '@/layout/rects';

/** Removes the same whole number of export pixels from both ends, and leaves at least one. */
function shortenByPixels(length: number, maxLength: number): number {
  if (length <= maxLength + EPSILON) {
    return length;
  }
  const pixelPair = 2 / SLIDE_WIDTH_PX;
  const excess = length - Math.max(maxLength, 1.5 * pixelPair);
  return length - Math.ceil(excess / pixelPair) * pixelPair;
}

/** Shortens one side of `rect`, as little as possible, until a covering crop holds `box`. */
export function shrinkToContainBox(rect: Rect, frame: PhotoFrame, box: Box | null): Rect {
  if (!box) {
    return rect;
  }
  const aspect = frame.sourceWidth / frame.sourceHeight;
  const clearance = getEdgeClearance(frame);
  const maxWidth = Math.max(rect.height, (rect.height - 2 * clearance.y) / box.h) * aspect;
  const maxHeight = Math.max(rect.width, (rect.width - 2 * clearance.x) / box.w) / aspect;
  return resizeRect(rect, {
    width: shortenByPixels(rect.width, maxWidth),
    height: shortenByPixels(rect.height, maxHeight),
  });
}

/** No crop moves a face away from the photo's own edge, so a solid border is reduced to clear it. */
export function reduceBorderToClearFaces(frame: PhotoFrame): PhotoFrame {
  const faces = uniteBoxes(frame.faceBoxes);
  if (!faces || frame.isCropManual || frame.borderStyle !== 'solid') {
    return frame;
  }
  const visible = getVisibleBox(frame);
  const { width, height } = getDrawnPhotoSize(frame);
  const distance = Math.min(
    (faces.x - visible.x) * width,
    (visible.x + visible.w - faces.x - faces.w) * width,
    (faces.y - visible.y) * height,
    (visible.y + visible.h - faces.y - faces.h) * height
  );
  const borderWidth = clampValue(Math.floor(distance * SLIDE_WIDTH_PT), 0, frame.borderWidth);
  return { ...frame, borderWidth };
}
