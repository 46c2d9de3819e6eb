import { getPhotoFrames } from '@/document/photoFrame';
import { getBackgroundLayer, getFrameLayer } from '@/rendering/imageLayers';
import type { SceneDocument } from '@/rendering/sceneTypes';
import { cullDocument, getSingleSlideRange } from '@/rendering/slideRange';

/** In export pixels for each source pixel. */
const MAX_SHARP_ENLARGEMENT = 2;

/** A background photo is content; a color or a searched background is not. */
export function isSlideEmpty(document: SceneDocument, slideIndex: number): boolean {
  const { background, frames } = cullDocument(document, getSingleSlideRange(slideIndex));
  return frames.length === 0 && background.type !== 'photo';
}

export function hasEnlargedPhoto(document: SceneDocument, slideIndex: number): boolean {
  const photoFrames = getPhotoFrames(cullDocument(document, getSingleSlideRange(slideIndex)));
  const backgroundLayer = document.background.type === 'photo' && getBackgroundLayer(document);
  return [backgroundLayer, ...photoFrames.map(getFrameLayer)].some(
    (layer) =>
      layer &&
      layer.blurSigma === 0 &&
      layer.imageRect.width > layer.sourceSize.width * MAX_SHARP_ENLARGEMENT
  );
}
