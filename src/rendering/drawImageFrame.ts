import { ClipOp, type SkCanvas, Skia } from '@shopify/react-native-skia';
import type { Rect } from '@/document/geometry';
import type { PhotoFrame, StickerFrame } from '@/document/schema';
import { applyPlacement, createRoundedRect, drawBitmaps } from '@/rendering/drawing';
import { getColorMatrix, hasAdjustment } from '@/rendering/filters';
import { drawBorder, drawShadow, getPhotoOpening } from '@/rendering/photoDecorations';
import {
  expandRect,
  getCenteredRect,
  getPhotoRect,
  getPixelPlacement,
  PIXELS_PER_POINT,
} from '@/rendering/pixelGeometry';
import type { Bitmap } from '@/rendering/sceneTypes';

/** Fills a photo that is loading or missing. It is visible on light and dark backgrounds. */
const PLACEHOLDER_COLOR = '#8E8E9359';

function drawPhotoPixels(canvas: SkCanvas, frame: PhotoFrame, bitmaps: readonly Bitmap[]): void {
  'worklet';
  const paint = Skia.Paint();
  if (hasAdjustment(frame)) {
    const colorFilter = Skia.ColorFilter.MakeMatrix(getColorMatrix(frame));
    paint.setColorFilter(colorFilter);
    colorFilter.dispose();
  }
  drawBitmaps(canvas, bitmaps, getPhotoRect(frame), paint);
  paint.dispose();
}

function drawPhoto(
  canvas: SkCanvas,
  frame: PhotoFrame,
  frameRect: Rect,
  bitmaps: readonly Bitmap[] | undefined
): void {
  'worklet';
  const maxRadius = Math.min(frameRect.width, frameRect.height) / 2;
  const radius = Math.min(frame.cornerRadius * PIXELS_PER_POINT, maxRadius);
  const outline = createRoundedRect(frameRect, radius);
  const opening = getPhotoOpening(frame, outline);
  const hasBorder = opening.rect.height < frameRect.height;
  if (frame.shadowIntensity > 0) {
    drawShadow(canvas, frame, outline);
  }
  canvas.save();
  // The photo ends 1 px under the border: no gap opens inside it and no fringe shows outside.
  const clip = hasBorder ? createRoundedRect(expandRect(opening.rect, 1, 1), opening.rx) : outline;
  // A hard edge keeps abutting frames seamless at every zoom.
  canvas.clipRRect(clip, ClipOp.Intersect, radius > 0 || frame.rotation % 90 !== 0);
  if (bitmaps) {
    drawPhotoPixels(canvas, frame, bitmaps);
  } else {
    canvas.drawColor(Skia.Color(PLACEHOLDER_COLOR));
  }
  canvas.restore();
  if (hasBorder) {
    drawBorder(canvas, frame, outline, opening);
  }
}

/** Draws a photo or a sticker in export pixels, on either thread. */
export function drawImageFrame(
  canvas: SkCanvas,
  frame: PhotoFrame | StickerFrame,
  bitmaps: readonly Bitmap[] | undefined
): void {
  'worklet';
  const placement = getPixelPlacement(frame);
  canvas.save();
  applyPlacement(canvas, placement);
  if (frame.kind === 'photo') {
    drawPhoto(canvas, frame, getCenteredRect(placement), bitmaps);
  } else if (bitmaps) {
    const paint = Skia.Paint();
    drawBitmaps(canvas, bitmaps, getCenteredRect(placement), paint);
    paint.dispose();
  }
  canvas.restore();
}
