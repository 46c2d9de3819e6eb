import { clampCrop } from '@/document/crop';
import type { PhotoFrame } from '@/document/schema';

/** Replaces the crop with the automatic one: on the subject, or centered without one. */
export function cropToSubject(frame: PhotoFrame): PhotoFrame {
  'worklet';
  const box = frame.subjectBox ?? { x: 0, y: 0, w: 1, h: 1 };
  return clampCrop({
    ...frame,
    cropX: box.x + box.w / 2,
    cropY: box.y + box.h / 2,
    cropScale: 1,
    isCropManual: false,
  });
}

/** Updates the crop after a change of shape: a manual crop keeps its focal point. */
export function refitCrop(frame: PhotoFrame): PhotoFrame {
  'worklet';
  return frame.isCropManual ? clampCrop(frame) : cropToSubject(frame);
}
