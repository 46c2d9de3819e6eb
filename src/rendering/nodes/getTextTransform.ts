import type { Transforms3d } from '@shopify/react-native-skia';
import { SLIDE_WIDTH_PX } from '@/document/formats';
import { convertToRadians } from '@/document/geometry';
import type { Frame } from '@/document/schema';

/** Text has no edge to align, so its position is not rounded to pixels. */
export function getTextTransform(frame: Frame): Transforms3d {
  'worklet';
  return [
    { translate: [frame.x * SLIDE_WIDTH_PX, frame.y * SLIDE_WIDTH_PX] },
    { rotate: convertToRadians(frame.rotation) },
    { scaleX: frame.mirrored ? -1 : 1 },
  ];
}
