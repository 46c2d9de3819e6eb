import { BlurStyle, ClipOp, type SkCanvas, Skia, type SkRRect } from '@shopify/react-native-skia';
import { getBorderInsets } from '@/document/border';
import { SLIDE_WIDTH_PX } from '@/document/formats';
import { rotateVector } from '@/document/geometry';
import type { PhotoFrame } from '@/document/schema';
import { createPaint, createRoundedRect } from '@/rendering/drawing';
import { expandRect } from '@/rendering/pixelGeometry';

/** At full intensity, in export pixels. */
const SHADOW = { sigma: 26, offsetY: 16, opacity: 0.55 };
export const SHADOW_OVERFLOW_PX = 3 * SHADOW.sigma + SHADOW.offsetY;

/** As fractions of the top border's height. */
const SPROCKET_HOLE = { width: 0.32, height: 0.44, radius: 0.08, pitch: 0.72 };
const SPROCKET_HOLE_COLORS = { onDark: '#F2EEE6', onLight: '#1A1A1A' };
/** The most of the frame's short side that one border covers. */
const MAX_BORDER_FRACTION = 0.4;

export function drawShadow(canvas: SkCanvas, frame: PhotoFrame, outline: SkRRect): void {
  'worklet';
  const strength = Math.sqrt(frame.shadowIntensity / 100);
  // The shadow falls down the slide, whatever the frame's rotation.
  const offset = rotateVector({ x: 0, y: SHADOW.offsetY * strength }, -frame.rotation);
  // A mask filter has no dispose method on iOS and Android.
  const blurFilter = Skia.MaskFilter.MakeBlur(BlurStyle.Normal, SHADOW.sigma * strength, true);
  const paint = createPaint('black');
  paint.setAlphaf(SHADOW.opacity * strength);
  paint.setMaskFilter(blurFilter);
  canvas.save();
  // The clip keeps the shadow from showing through a translucent photo.
  const interior = createRoundedRect(expandRect(outline.rect, -1, -1), outline.rx);
  canvas.clipRRect(interior, ClipOp.Difference, false);
  canvas.translate(frame.mirrored ? -offset.x : offset.x, offset.y);
  canvas.drawRRect(outline, paint);
  canvas.restore();
  paint.dispose();
}

/** Returns the part of `outline` that the border leaves to the photo. */
export function getPhotoOpening(frame: PhotoFrame, outline: SkRRect): SkRRect {
  'worklet';
  const { rect } = outline;
  const maxInset = Math.min(rect.width, rect.height) * MAX_BORDER_FRACTION;
  const insets = getBorderInsets(frame);
  const insetX = Math.round(Math.min(insets.x * SLIDE_WIDTH_PX, maxInset));
  const insetY = Math.round(Math.min(insets.y * SLIDE_WIDTH_PX, maxInset));
  return createRoundedRect(expandRect(rect, -insetX, -insetY), Math.max(outline.rx - insetY, 0));
}

function drawSprocketHoles(
  canvas: SkCanvas,
  { rect, rx }: SkRRect,
  bandHeight: number,
  color: string
): void {
  'worklet';
  const [red, green, blue] = Skia.Color(color);
  const isLight = 0.299 * red + 0.587 * green + 0.114 * blue > 0.6;
  const paint = createPaint(isLight ? SPROCKET_HOLE_COLORS.onLight : SPROCKET_HOLE_COLORS.onDark);
  // A whole number of pitches keeps the spacing even across abutting frames.
  const holeCount = Math.round(rect.width / (bandHeight * SPROCKET_HOLE.pitch));
  const width = bandHeight * SPROCKET_HOLE.width;
  const height = bandHeight * SPROCKET_HOLE.height;
  const radius = bandHeight * SPROCKET_HOLE.radius;
  for (const bandTop of [rect.y, rect.y + rect.height - bandHeight]) {
    const y = bandTop + (bandHeight - height) / 2;
    for (let index = 0; index < holeCount; index += 1) {
      const x = rect.x + ((index + 0.5) * rect.width) / holeCount - width / 2;
      const isInCorner = Math.min(x - rect.x, rect.x + rect.width - x - width) < rx;
      if (!isInCorner) {
        canvas.drawRRect(createRoundedRect({ x, y, width, height }, radius), paint);
      }
    }
  }
  paint.dispose();
}

export function drawBorder(
  canvas: SkCanvas,
  frame: PhotoFrame,
  outline: SkRRect,
  opening: SkRRect
): void {
  'worklet';
  const paint = createPaint(frame.borderColor);
  canvas.drawDRRect(outline, opening, paint);
  paint.dispose();
  if (frame.borderStyle === 'film') {
    drawSprocketHoles(canvas, outline, opening.rect.y - outline.rect.y, frame.borderColor);
  }
}
