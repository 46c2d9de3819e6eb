import { listSlideBlocks } from '@/layout/blocks/tilingBlocks';
import { arrangeBlocks } from '@/layout/search/arrangeBlocks';
import { listSlideEdges } from '@/layout/search/edges';
import type { Template } from '@/layout/Template';

/** A different grid on each slide, with thin white gaps. No photo crosses a divider. */
export const wall: Template = {
  id: 'wall',
  label: 'Wall',
  background: 'white',
  spacing: 4,
  margin: 4,
  marginScope: 'slide',
  idealPhotosPerSlide: 3,
  getSlideCountRange: (photoCount) => ({ minimum: 1, maximum: photoCount - 1 }),
  arrangePhotos: (context) =>
    arrangeBlocks(context, {
      listEdges: listSlideEdges,
      listBlocks: (photos) => listSlideBlocks(context, photos),
      repeatCost: 1.5,
    }),
};
