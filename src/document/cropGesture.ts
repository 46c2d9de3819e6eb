import { clampCrop, getDrawnPhotoSize } from '@/document/crop';
import { clampValue, type Point } from '@/document/geometry';
import { convertFromLocalPoint, convertToLocalPoint } from '@/document/hitTest';
import { MAX_CROP_SCALE } from '@/document/limits';
import type { PhotoFrame } from '@/document/schema';
import { type Drag, getCentroid, getDragScale } from '@/document/vectors';

/** Returns the offset of a canvas point from the focal point, in photo units (0..1). */
function getFocalOffset(frame: PhotoFrame, point: Point): Point {
  'worklet';
  const { x, y } = convertToLocalPoint(frame, point);
  const photoSize = getDrawnPhotoSize(frame);
  return { x: (frame.mirrored ? -x : x) / photoSize.width, y: y / photoSize.height };
}

/** Returns an unstyled frame that shows the whole photo where `frame` draws its part of it. */
export function getUncroppedFrame(frame: PhotoFrame): PhotoFrame {
  'worklet';
  const photoSize = getDrawnPhotoSize(frame);
  const center = convertFromLocalPoint(frame, {
    x: (0.5 - frame.cropX) * photoSize.width * (frame.mirrored ? -1 : 1),
    y: (0.5 - frame.cropY) * photoSize.height,
  });
  const crop = { cropX: 0.5, cropY: 0.5, cropScale: 1 };
  const style = { borderWidth: 0, cornerRadius: 0, shadowIntensity: 0 };
  return { ...frame, ...center, ...photoSize, ...crop, ...style };
}

/** Zooms about the frame's center. */
export function setCropScale(frame: PhotoFrame, scale: number): PhotoFrame {
  'worklet';
  return clampCrop({
    ...frame,
    cropScale: clampValue(scale, 1, MAX_CROP_SCALE),
    isCropManual: true,
  });
}

/** Pans and zooms the photo with the pointers, as far as it still covers its frame. */
export function dragCrop(frame: PhotoFrame, drag: Drag): PhotoFrame {
  'worklet';
  const zoomed = setCropScale(frame, frame.cropScale * getDragScale(drag));
  const startOffset = getFocalOffset(frame, getCentroid(drag.from));
  const endOffset = getFocalOffset(zoomed, getCentroid(drag.to));
  return clampCrop({
    ...zoomed,
    cropX: frame.cropX + startOffset.x - endOffset.x,
    cropY: frame.cropY + startOffset.y - endOffset.y,
  });
}
