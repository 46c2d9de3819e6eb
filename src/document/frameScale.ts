import { clampValue } from '@/document/geometry';
import { MAX_TEXT_SIZE_PT, MIN_TEXT_SIZE_PT } from '@/document/limits';
import type { Frame } from '@/document/schema';

/** Scales a frame about its center. Text scales in whole points, within the size limits. */
export function scaleFrame<T extends Frame>(frame: T, scale: number): T {
  'worklet';
  if (frame.kind !== 'text') {
    return { ...frame, width: frame.width * scale, height: frame.height * scale };
  }
  const sizePt = clampValue(Math.round(frame.sizePt * scale), MIN_TEXT_SIZE_PT, MAX_TEXT_SIZE_PT);
  const textScale = sizePt / frame.sizePt;
  return { ...frame, sizePt, width: frame.width * textScale, height: frame.height * textScale };
}
