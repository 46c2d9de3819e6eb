import { clampValue } from '@/document/geometry';
import { MAX_PHOTO_COUNT } from '@/document/limits';
import { createFullBleedCell } from '@/layout/blocks/fullBleedCell';
import { listSlideBlocks } from '@/layout/blocks/tilingBlocks';
import { createLayoutPhoto, type LayoutPhoto } from '@/layout/layoutPhoto';
import { repeatFrame } from '@/layout/repeatedFrame';
import { arrangeBlocks } from '@/layout/search/arrangeBlocks';
import { listSlideEdges } from '@/layout/search/edges';
import { getStandardSlideCountRange } from '@/layout/slideCountRange';
import type { Cell, LayoutContext, Template } from '@/layout/Template';

const MIN_PANORAMA_SLIDE_COUNT = 2;
const MAX_PANORAMA_SLIDE_COUNT = 7;
/** An earlier photo is preferred while its score is at least this fraction of the best. */
const SIMILAR_SCORE_FRACTION = 0.8;

/** A wide photo suits the panorama, and one with faces suits it half as well. */
function getPanoramaScore({ aspect, faceBounds }: LayoutPhoto): number {
  return faceBounds ? aspect / 2 : aspect;
}

/** The full view is one more photo frame, which the photo limit may not allow. */
function countFullViews(photoCount: number): number {
  return photoCount < MAX_PHOTO_COUNT ? 1 : 0;
}

function getMinOtherSlideCount(photoCount: number): number {
  return getStandardSlideCountRange(photoCount - 1).minimum + countFullViews(photoCount);
}

/** Arranges `photos`, uncropped, on the slides between `left` and `right`. */
function arrangeUncropped(
  context: LayoutContext,
  photos: LayoutPhoto[],
  left: number,
  right: number
): Cell[] {
  if (photos.length === 0) {
    return [];
  }
  const partContext = { ...context, photos, slideCount: right - left };
  return arrangeBlocks(partContext, {
    listEdges: listSlideEdges,
    listBlocks: (remainingPhotos) => listSlideBlocks(partContext, remainingPhotos, 1),
  }).map(({ photo, rect }) => ({ photo, rect: { ...rect, x: rect.x + left } }));
}

/** The widest photo spans the first slides. The others follow, and its full view is last. */
export const panorama: Template = {
  id: 'panorama',
  label: 'Panorama',
  background: 'black',
  spacing: 8,
  margin: 16,
  marginScope: 'slide',
  idealPhotosPerSlide: 1.4,
  getSlideCountRange: (photoCount) => ({
    minimum: MIN_PANORAMA_SLIDE_COUNT + getMinOtherSlideCount(photoCount),
    maximum: MAX_PANORAMA_SLIDE_COUNT + photoCount,
  }),
  arrangePhotos(context) {
    const { photos, slideCount, slideHeight } = context;
    const widest = photos.reduce((best, other) =>
      getPanoramaScore(best) >= getPanoramaScore(other) * SIMILAR_SCORE_FRACTION ? best : other
    );
    const others = photos.filter((photo) => photo !== widest);
    const repeatedFrame = repeatFrame(
      widest.frame,
      photos.map(({ frame }) => frame)
    );
    const fullViews =
      countFullViews(photos.length) > 0 ? [createLayoutPhoto(repeatedFrame, photos.length)] : [];
    const fullViewLeft = slideCount - fullViews.length;
    const panoramaRight = clampValue(
      Math.max(Math.round(widest.aspect * slideHeight), MIN_PANORAMA_SLIDE_COUNT),
      fullViewLeft - others.length,
      slideCount - getMinOtherSlideCount(photos.length)
    );
    return [
      createFullBleedCell(context, widest, 0, panoramaRight),
      ...arrangeUncropped(context, others, panoramaRight, fullViewLeft),
      ...arrangeUncropped(context, fullViews, fullViewLeft, slideCount),
    ];
  },
};
