import { getBorderInsets } from '@/document/border';
import { getDrawnPhotoSize, getVisibleBox } from '@/document/crop';
import { convertBoxesToCanvas, countDividers } from '@/document/faces';
import { SLIDE_WIDTH_PX } from '@/document/formats';
import type { Box, PhotoFrame } from '@/document/schema';

/** One export pixel, since frames are rounded to whole pixels. */
const TOLERANCE = 1 / SLIDE_WIDTH_PX;

/** Returns true when any part of `face` is outside the frame or under its border. */
export function isCutByFrame(frame: PhotoFrame, face: Box): boolean {
  const visible = getVisibleBox(frame);
  const { width, height } = getDrawnPhotoSize(frame);
  const border = getBorderInsets(frame);
  const clearanceX = Math.min(face.x - visible.x, visible.x + visible.w - face.x - face.w) * width;
  const clearanceY = Math.min(face.y - visible.y, visible.y + visible.h - face.y - face.h) * height;
  return Math.min(clearanceX - border.x, clearanceY - border.y) < -TOLERANCE;
}

export function isCutByDivider(frame: PhotoFrame, face: Box): boolean {
  const [{ x, width }] = convertBoxesToCanvas(frame, [face]);
  return countDividers(x + TOLERANCE, x + width - TOLERANCE) > 0;
}
