import { clampValue } from '@/document/geometry';
import { MAX_PHOTO_COUNT } from '@/document/limits';
import { createFullBleedCell } from '@/layout/blocks/fullBleedCell';
import { listSlideBlocks } from '@/layout/blocks/tilingBlocks';
import { createLayoutPhoto, type LayoutPhoto } from '@/layout/layoutPhoto';
import { repeatFrame } from '@/layout/repeatedFrame';
import { arrangeBlocks } from '@/layout/search/arrangeBlocks';
import { listSlideEdges } from '@/layout/search/edges';
import { getStandardSlideRange } from '@/layout/slideRange';
import type { Template } from '@/layout/Template';

const MIN_PANORAMA_SLIDE_COUNT = 2;
const MAX_PANORAMA_SLIDE_COUNT = 8;

/** Returns the other photos, then the panorama again if the photo limit allows it. */
function listClosingPhotos(photos: LayoutPhoto[], widest: LayoutPhoto): LayoutPhoto[] {
  const others = photos.filter((photo) => photo !== widest);
  const frames = photos.map(({ frame }) => frame);
  const fullView = createLayoutPhoto(repeatFrame(widest.frame, frames), photos.length);
  return photos.length < MAX_PHOTO_COUNT ? [...others, fullView] : others;
}

/** The widest photo spans the first slides. The others follow, and its full view closes. */
export const panorama: Template = {
  id: 'panorama',
  label: 'Panorama',
  background: 'black',
  spacing: 8,
  margin: 16,
  marginScope: 'slide',
  getSlideRange: (photoCount) => ({
    minimum: MIN_PANORAMA_SLIDE_COUNT + getStandardSlideRange(photoCount).minimum,
    maximum: MAX_PANORAMA_SLIDE_COUNT + photoCount,
  }),
  arrangePhotos(context) {
    const widest = context.photos.reduce((best, other) =>
      other.aspect > best.aspect ? other : best
    );
    const photos = listClosingPhotos(context.photos, widest);
    const width = clampValue(
      Math.max(Math.round(widest.aspect * context.slideHeight), MIN_PANORAMA_SLIDE_COUNT),
      context.slideCount - photos.length,
      context.slideCount - getStandardSlideRange(photos.length).minimum
    );
    const closingContext = { ...context, photos, slideCount: context.slideCount - width };
    const closingCells = arrangeBlocks(closingContext, {
      listEdges: listSlideEdges,
      listBlocks: (remainingPhotos) => listSlideBlocks(closingContext, remainingPhotos, 1),
    });
    return [
      createFullBleedCell(context, widest, 0, width),
      ...closingCells.map(({ photo, rect }) => ({ photo, rect: { ...rect, x: rect.x + width } })),
    ];
  },
};
