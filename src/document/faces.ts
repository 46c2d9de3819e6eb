import { type CropGeometry, getDrawnPhotoSize } from '@/document/crop';
import { EPSILON, getFrameBounds, type Rect, rotateVector } from '@/document/geometry';
import type { Box, PhotoFrame } from '@/document/schema';

export type FaceGeometry = CropGeometry &
  Pick<PhotoFrame, 'x' | 'y' | 'rotation' | 'mirrored' | 'faceBoxes'>;

/** Tolerance for the detector's error on each side of a face, as a share of its size. */
const FACE_TOLERANCE = 0.12;

/** Returns the face enlarged by the detector's tolerance, clipped to the photo. */
export function padFaceBox(face: Box): Box {
  'worklet';
  const x = Math.max(face.x - face.w * FACE_TOLERANCE, 0);
  const y = Math.max(face.y - face.h * FACE_TOLERANCE, 0);
  const right = Math.min(face.x + face.w * (1 + FACE_TOLERANCE), 1);
  const bottom = Math.min(face.y + face.h * (1 + FACE_TOLERANCE), 1);
  return { x, y, w: right - x, h: bottom - y };
}

/** Returns the smallest box that holds every box, or null when `boxes` is empty. */
export function uniteBoxes(boxes: Box[]): Box | null {
  'worklet';
  if (boxes.length === 0) {
    return null;
  }
  return boxes.reduce((union, box) => {
    const x = Math.min(union.x, box.x);
    const y = Math.min(union.y, box.y);
    const right = Math.max(union.x + union.w, box.x + box.w);
    const bottom = Math.max(union.y + union.h, box.y + box.h);
    return { x, y, w: right - x, h: bottom - y };
  });
}

/** Returns the axis-aligned bounds, on the canvas, of a box of the frame's photo. */
export function convertBoxToCanvas(frame: FaceGeometry, box: Box): Rect {
  'worklet';
  const photoSize = getDrawnPhotoSize(frame);
  const offset = rotateVector(
    {
      x: (box.x + box.w / 2 - frame.cropX) * photoSize.width * (frame.mirrored ? -1 : 1),
      y: (box.y + box.h / 2 - frame.cropY) * photoSize.height,
    },
    frame.rotation
  );
  return getFrameBounds({
    x: frame.x + offset.x,
    y: frame.y + offset.y,
    width: box.w * photoSize.width,
    height: box.h * photoSize.height,
    rotation: frame.rotation,
  });
}

/** Returns the number of slide edges that lie strictly between `left` and `right`. */
export function countDividers(left: number, right: number): number {
  'worklet';
  return Math.max(Math.ceil(right - EPSILON) - Math.floor(left + EPSILON) - 1, 0);
}
