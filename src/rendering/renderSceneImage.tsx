import { drawAsPicture, type SkImage, type SkPicture } from '@shopify/react-native-skia';
import { type ReactNode, useLayoutEffect } from 'react';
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

/**
 * After a render error, `drawAsPicture` logs it and resolves with a blank picture. An error
 * boundary cannot detect that: Skia's React root has no `onCaughtError`, so catching crashes.
 */
function CommitListener({ onCommit }: { onCommit(): void }): ReactNode {
  useLayoutEffect(onCommit);
  return null;
}

/** Renders offscreen. The caller disposes the image. */
export async function renderSceneImage(
  { document, range, widthPx }: SceneView,
  resources: Pick<SceneResources, 'bitmaps' | 'fonts'>
): Promise<SkImage> {
  const viewRect = getSlideRangeRect(document.format, range);
  const heightPx = Math.ceil((viewRect.height * widthPx) / viewRect.width);
  const layerPictures = new Set<SkPicture>();
  let isCommitted = false;
  const scenePicture = await drawAsPicture(
    <PictureCollectorContext value={layerPictures}>
      <Scene document={document} resources={resources} />
      <CommitListener
        onCommit={() => {
          isCommitted = true;
        }}
      />
    </PictureCollectorContext>
  );
  try {
    if (!isCommitted) {
      throw new Error(`the scene failed to render at startIndex ${range.startIndex}`);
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
