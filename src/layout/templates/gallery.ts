import { listSlideBlocks } from '@/layout/blocks/tilingBlocks';
import { arrangeBlocks } from '@/layout/search/arrangeBlocks';
import { listSlideEdges } from '@/layout/search/edges';
import { getStandardSlideCountRange } from '@/layout/slideCountRange';
import type { Template } from '@/layout/Template';

const MAX_STRETCH = 1.15;

/** Prints in white mats, hung as a group in the middle of each slide. */
export const gallery: Template = {
  id: 'gallery',
  label: 'Gallery',
  background: 'stone',
  spacing: 14,
  margin: 30,
  marginScope: 'slide',
  frameStyle: { borderWidth: 10, shadowIntensity: 30 },
  idealPhotosPerSlide: 2,
  getSlideCountRange: getStandardSlideCountRange,
  arrangePhotos: (context) =>
    arrangeBlocks(context, {
      listEdges: listSlideEdges,
      listBlocks: (photos) => listSlideBlocks(context, photos, MAX_STRETCH),
      repeatCost: 1.5,
    }),
};
