import {
  processTransform3d,
  type SkCanvas,
  type Transforms3d,
  toMatrix3,
} from '@shopify/react-native-skia';
import { SLIDE_WIDTH_PX } from '@/document/formats';
import { convertToRadians } from '@/document/geometry';
import type { Frame } from '@/document/schema';
import { drawImageFrame } from '@/rendering/drawImageFrame';
import type { Bitmap } from '@/rendering/sceneTypes';
import { recordTextPicture } from '@/rendering/text/recordTextPicture';
import type { SceneFonts } from '@/rendering/text/SceneFonts';

/** Text has no edge to align, so its position is not rounded to pixels. */
export function getTextTransform(frame: Frame): Transforms3d {
  'worklet';
  return [
    { translate: [frame.x * SLIDE_WIDTH_PX, frame.y * SLIDE_WIDTH_PX] },
    { rotate: convertToRadians(frame.rotation) },
    { scaleX: frame.mirrored ? -1 : 1 },
  ];
}

/** Draws a frame of any kind in export pixels. Text is skipped while `fonts` is null. */
export function drawFrame(
  canvas: SkCanvas,
  frame: Frame,
  bitmaps: readonly Bitmap[] | undefined,
  fonts: SceneFonts | null
): void {
  if (frame.kind !== 'text') {
    drawImageFrame(canvas, frame, bitmaps);
  } else if (fonts) {
    const picture = recordTextPicture(frame, fonts);
    canvas.save();
    canvas.concat(toMatrix3(processTransform3d(getTextTransform(frame))));
    canvas.drawPicture(picture);
    canvas.restore();
    picture.dispose();
  }
}
