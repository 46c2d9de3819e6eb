import { type CropGeometry, getDrawnPhotoSize } from '@/document/crop';
import { EPSILON, type Rect, rotateVector } from '@/document/geometry';
import type { Box, PhotoFrame } from '@/document/schema';

export type PhotoGeometry = CropGeometry & Pick<PhotoFrame, 'x' | 'y' | 'rotation' | 'mirrored'>;

/** Tolerance for the detector's error on each side of a face, as a fraction of its size. */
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

/** Returns the axis-aligned bounds, on the canvas, of each box of the frame's photo. */
export function convertBoxesToCanvas(frame: PhotoGeometry, boxes: Box[]): Rect[] {
  'worklet';
  const photoSize = getDrawnPhotoSize(frame);
  const { x: cosine, y: sine } = rotateVector({ x: 1, y: 0 }, frame.rotation);
  const directionX = frame.mirrored ? -1 : 1;
  return boxes.map(({ x, y, w, h }) => {
    const offsetX = (x + w / 2 - frame.cropX) * photoSize.width * directionX;
    const offsetY = (y + h / 2 - frame.cropY) * photoSize.height;
    const width = Math.abs(w * photoSize.width * cosine) + Math.abs(h * photoSize.height * sine);
    const height = Math.abs(w * photoSize.width * sine) + Math.abs(h * photoSize.height * cosine);
    return {
      x: frame.x + offsetX * cosine - offsetY * sine - width / 2,
      y: frame.y + offsetX * sine + offsetY * cosine - height / 2,
      width,
      height,
    };
  });
}

/** Returns the number of slide edges that lie strictly between `left` and `right`. */
export function countDividers(left: number, right: number): number {
  'worklet';
  return Math.max(Math.ceil(right - EPSILON) - Math.floor(left + EPSILON) - 1, 0);
}

/** Returns the sum, over `rects` moved by `shift`, of the fraction that a divider cuts off. */
export function measureDividerCuts(rects: Rect[], shift: number): number {
  'worklet';
  return rects.reduce((total, { x, width }) => {
    const center = x + shift + width / 2;
    const distance = Math.abs(center - Math.round(center));
    return distance < width / 2 ? total + 0.5 - distance / width : total;
  }, 0);
}
