import { clampValue, type Size } from '@/document/geometry';
import type { Box, PhotoFrame } from '@/document/schema';

export type CropGeometry = Pick<
  PhotoFrame,
  'width' | 'height' | 'sourceWidth' | 'sourceHeight' | 'cropX' | 'cropY' | 'cropScale'
>;

/** Returns the size at which the whole photo is drawn, in slide widths. */
export function getDrawnPhotoSize(frame: CropGeometry): Size {
  'worklet';
  const coverScale = Math.max(frame.width / frame.sourceWidth, frame.height / frame.sourceHeight);
  const scale = coverScale * frame.cropScale;
  return { width: frame.sourceWidth * scale, height: frame.sourceHeight * scale };
}

/** Returns the part of the photo that the frame shows, normalized to 0..1. */
export function getVisibleBox(frame: CropGeometry): Box {
  'worklet';
  const photoSize = getDrawnPhotoSize(frame);
  const w = Math.min(1, frame.width / photoSize.width);
  const h = Math.min(1, frame.height / photoSize.height);
  return { x: frame.cropX - w / 2, y: frame.cropY - h / 2, w, h };
}

/** Moves the focal point by the least distance that makes the photo cover the frame. */
export function clampCrop<T extends CropGeometry>(frame: T): T {
  'worklet';
  const { w, h } = getVisibleBox(frame);
  return {
    ...frame,
    cropX: clampValue(frame.cropX, w / 2, 1 - w / 2),
    cropY: clampValue(frame.cropY, h / 2, 1 - h / 2),
  };
}
