import { drawAsPicture, type SkImage, type SkPicture } from '@shopify/react-native-skia';
import { ErrorBoundary } from 'react-error-boundary';
import { rasterizeImage } from '@/rendering/drawing';
import { PictureCollectorContext } from '@/rendering/nodes/StaticPicture';
import { Scene } from '@/rendering/Scene';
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
export async function renderSceneImage(
  { document, range, widthPx }: SceneView,
  resources: Pick<SceneResources, 'bitmaps' | 'fonts'>
): Promise<SkImage> {
  const viewRect = getSlideRangeRect(document.format, range);
  const heightPx = Math.ceil((viewRect.height * widthPx) / viewRect.width);
  const layerPictures = new Set<SkPicture>();
  const renderErrors: unknown[] = [];
  // drawAsPicture only logs a render error, and resolves with a blank picture.
  const scenePicture = await drawAsPicture(
    <ErrorBoundary fallback={null} onError={(error) => renderErrors.push(error)}>
      <PictureCollectorContext value={layerPictures}>
        <Scene document={document} resources={resources} />
      </PictureCollectorContext>
    </ErrorBoundary>
  );
  try {
    if (renderErrors.length > 0) {
      throw renderErrors[0];
    }
    return rasterizeImage({ width: widthPx, height: heightPx }, (canvas) => {
      canvas.scale(widthPx / viewRect.width, heightPx / viewRect.height);
      canvas.translate(-viewRect.x, 0);
      canvas.drawPicture(scenePicture);
    });
  } finally {
    for (const picture of [scenePicture, ...layerPictures]) {
      picture.dispose();
    }
  }
}
