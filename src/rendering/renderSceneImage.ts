import type { SkImage } from '@shopify/react-native-skia';
import { drawBackground } from '@/rendering/drawBackground';
import { drawFrame } from '@/rendering/drawFrame';
import { rasterizeImage } from '@/rendering/drawing';
import { BACKGROUND_LAYER_ID } from '@/rendering/imageLayers';
import type { SceneDocument, SceneResources, SlideRange } from '@/rendering/sceneTypes';
import { cullDocument, getSlideRangeRect } from '@/rendering/slideRange';

/** Consecutive slides as one image. */
export interface SceneView {
  document: SceneDocument;
  range: SlideRange;
  widthPx: number;
}

/** Two views are deeply equal exactly when they show the same content. */
export function createSceneView(
  document: SceneDocument,
  range: SlideRange,
  widthPx: number
): SceneView {
  return { document: cullDocument(document, range), range, widthPx };
}

/** Renders offscreen. The caller disposes the image. */
export function renderSceneImage(
  { document, range, widthPx }: SceneView,
  { bitmaps, fonts }: Pick<SceneResources, 'bitmaps' | 'fonts'>
): SkImage {
  const viewRect = getSlideRangeRect(document.format, range);
  const heightPx = Math.ceil((viewRect.height * widthPx) / viewRect.width);
  return rasterizeImage({ width: widthPx, height: heightPx }, (canvas) => {
    canvas.scale(widthPx / viewRect.width, heightPx / viewRect.height);
    canvas.translate(-viewRect.x, 0);
    drawBackground(canvas, document, bitmaps.get(BACKGROUND_LAYER_ID));
    for (const frame of document.frames) {
      drawFrame(canvas, frame, bitmaps.get(frame.id), fonts);
    }
  });
}
