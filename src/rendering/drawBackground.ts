import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkPaint,
  TileMode,
} from '@shopify/react-native-skia';
import { getPlainColor } from '@/document/background';
import { INKS } from '@/document/inks';
import { applyPlacement, drawBitmaps, rasterizeImage } from '@/rendering/drawing';
import { getBackgroundLayer, type ImageLayer } from '@/rendering/imageLayers';
import type { Bitmap, SceneDocument } from '@/rendering/sceneTypes';

function drawTiles(canvas: SkCanvas, layer: ImageLayer, bitmap: Bitmap, paint: SkPaint): void {
  const { imageRect } = layer;
  const { scaledSize } = bitmap.region;
  const shader = bitmap.image.makeShaderOptions(
    TileMode.Repeat,
    TileMode.Repeat,
    FilterMode.Linear,
    MipmapMode.Nearest
  );
  paint.setShader(shader);
  canvas.translate(imageRect.x, imageRect.y);
  canvas.scale(imageRect.width / scaledSize.width, imageRect.height / scaledSize.height);
  canvas.drawPaint(paint);
  shader.dispose();
}

/** Blurs the small bitmap once and enlarges it; a blur filter would run again on every redraw. */
function drawBlurredImage(
  canvas: SkCanvas,
  layer: ImageLayer,
  bitmap: Bitmap,
  paint: SkPaint
): void {
  const sigma = (layer.blurSigma * bitmap.region.scaledSize.width) / layer.imageRect.width;
  const blurFilter = Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp);
  const blurPaint = Skia.Paint();
  blurPaint.setImageFilter(blurFilter);
  const image = rasterizeImage(bitmap.region.clipRect, (blurCanvas) =>
    blurCanvas.drawImage(bitmap.image, 0, 0, blurPaint)
  );
  drawBitmaps(canvas, [{ ...bitmap, image, sampling: 'linear' }], layer.imageRect, paint);
  image.dispose();
  blurPaint.dispose();
  blurFilter.dispose();
}

/** Fills the current clip. */
export function drawBackground(
  canvas: SkCanvas,
  document: Omit<SceneDocument, 'frames'>,
  bitmaps: readonly Bitmap[] | undefined
): void {
  // An image lies on white, so that a slide is opaque.
  canvas.drawColor(Skia.Color(getPlainColor(document.background) ?? INKS.white.color));
  const layer = getBackgroundLayer(document);
  if (!layer || !bitmaps) {
    return;
  }
  canvas.save();
  applyPlacement(canvas, layer.placement);
  const paint = Skia.Paint();
  if (layer.isTile) {
    drawTiles(canvas, layer, bitmaps[0], paint);
  } else if (layer.blurSigma > 0) {
    drawBlurredImage(canvas, layer, bitmaps[0], paint);
  } else {
    drawBitmaps(canvas, bitmaps, layer.imageRect, paint);
  }
  paint.dispose();
  canvas.restore();
}
