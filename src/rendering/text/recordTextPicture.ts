// Gestures call these functions on the UI thread. Worklets are not hoisted: declare before use.

import {
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkParagraph,
  type SkPicture,
  type SkRect,
  StrokeJoin,
} from '@shopify/react-native-skia';
import { SLIDE_WIDTH_PX } from '@/document/formats';
import type { TextFace, TextFrame } from '@/document/schema';
import { createPaint, recordPicture } from '@/rendering/drawing';
import type { SceneFonts } from '@/rendering/text/SceneFonts';
import { getBackingPolygons } from '@/rendering/text/textBacking';
import {
  buildParagraph,
  getLayoutScale,
  getTextOverflow,
  LAYOUT_FONT_SIZE,
} from '@/rendering/text/textLayout';

// Lengths are in layout units, so they scale with the text.
const BACKING_RADIUS = 52;
const SHADOW = { offsetY: 6, sigma: 14 };
/** Thin letters need a darker shadow than a solid backing does. */
const SHADOW_OPACITIES = { letters: 0.85, backing: 0.4 };
/** Centers the letters of faces whose metrics place them low or high in the line. */
const BASELINE_SHIFTS: Partial<Record<TextFace, number>> = { bundledSerif: -16, bundledScript: 10 };

function drawBacking(canvas: SkCanvas, paragraph: SkParagraph, color: string): void {
  'worklet';
  const paint = createPaint(color);
  paint.setPathEffect(Skia.PathEffect.MakeCorner(BACKING_RADIUS));
  for (const polygon of getBackingPolygons(paragraph.getLineMetrics())) {
    const path = Skia.Path.Polygon(polygon, true);
    canvas.drawPath(path, paint);
    path.dispose();
  }
  paint.dispose();
}

function drawOutline(canvas: SkCanvas, frame: TextFrame, fonts: SceneFonts): void {
  'worklet';
  const paint = createPaint(frame.outlineColor);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeJoin(StrokeJoin.Round);
  // The fill covers the inner half of the stroke.
  paint.setStrokeWidth((2 * frame.outlineWidth * LAYOUT_FONT_SIZE) / frame.sizePt);
  const paragraph = buildParagraph(frame, fonts, paint);
  paragraph.paint(canvas, 0, 0);
  paragraph.dispose();
  paint.dispose();
}

/** Unlike a paragraph shadow, a layer's shadow follows the outline, the backing and emoji. */
function beginShadowLayer(canvas: SkCanvas, bounds: SkRect, scale: number, opacity: number): void {
  'worklet';
  const sigma = SHADOW.sigma * scale;
  const color = Skia.Color(`rgba(0, 0, 0, ${opacity})`);
  const paint = Skia.Paint();
  paint.setImageFilter(
    Skia.ImageFilter.MakeDropShadow(0, SHADOW.offsetY * scale, sigma, sigma, color, null)
  );
  canvas.saveLayer(paint, bounds);
  paint.dispose();
}

/** Records the text centered on the origin, in export pixels. */
export function recordTextPicture(frame: TextFrame, fonts: SceneFonts): SkPicture {
  'worklet';
  const paragraph = buildParagraph(frame, fonts);
  const scale = getLayoutScale(frame) * SLIDE_WIDTH_PX;
  const overflow = getTextOverflow(frame) * SLIDE_WIDTH_PX;
  const left = (-paragraph.getMaxWidth() * scale) / 2;
  const top = (-paragraph.getHeight() * scale) / 2;
  const extent = { x: overflow - left, y: overflow - top };
  const bounds = Skia.XYWHRect(-extent.x, -extent.y, 2 * extent.x, 2 * extent.y);

  const picture = recordPicture((canvas) => {
    if (frame.hasShadow) {
      const opacity = SHADOW_OPACITIES[frame.backingColor === null ? 'letters' : 'backing'];
      beginShadowLayer(canvas, bounds, scale, opacity);
    } else {
      canvas.save();
    }
    canvas.translate(left, top);
    canvas.scale(scale, scale);
    if (frame.backingColor !== null) {
      drawBacking(canvas, paragraph, frame.backingColor);
    }
    canvas.translate(0, BASELINE_SHIFTS[frame.face] ?? 0);
    if (frame.outlineWidth > 0) {
      drawOutline(canvas, frame, fonts);
    }
    paragraph.paint(canvas, 0, 0);
    canvas.restore();
  }, bounds);
  paragraph.dispose();
  return picture;
}
