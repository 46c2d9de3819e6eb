import { listSlideBlocks } from '@/layout/blocks/tilingBlocks';
import { arrangeBlocks } from '@/layout/search/arrangeBlocks';
import { listSlideEdges } from '@/layout/search/edges';
import { getStandardSlideCountRange } from '@/layout/slideCountRange';
import type { Template } from '@/layout/Template';

/** One uncropped photo a slide, on white. The widest photos take any extra slides. */
export const solo: Template = {
  id: 'solo',
  label: 'Solo',
  background: 'white',
  spacing: 0,
  margin: 20,
  marginScope: 'slide',
  idealPhotosPerSlide: 1,
  getSlideCountRange: (photoCount) => ({
    ...getStandardSlideCountRange(photoCount),
    minimum: photoCount,
  }),
  arrangePhotos: (context) =>
    arrangeBlocks(context, {
      listEdges: listSlideEdges,
      listBlocks: (photos) => listSlideBlocks(context, photos, 1),
    }),
};
