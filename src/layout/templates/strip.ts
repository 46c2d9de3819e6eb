import { MAX_SLIDE_COUNT } from '@/document/limits';
import { listTilingBlocks } from '@/layout/blocks/tilingBlocks';
import { arrangeBlocks } from '@/layout/search/arrangeBlocks';
import { listFlowEdges } from '@/layout/search/edges';
import type { Template } from '@/layout/Template';

/** Full-height photos side by side, continuing from each slide into the next. */
export const strip: Template = {
  id: 'strip',
  label: 'Strip',
  background: 'white',
  spacing: 0,
  margin: 0,
  marginScope: 'canvas',
  idealPhotosPerSlide: 0.85,
  getSlideCountRange: (photoCount) => ({
    minimum: Math.ceil(photoCount / 2),
    maximum: MAX_SLIDE_COUNT,
  }),
  arrangePhotos: (context) =>
    arrangeBlocks(context, {
      listEdges: listFlowEdges,
      listBlocks: (photos) =>
        listTilingBlocks(context, photos, { maxPhotoCount: 1, padding: context.spacing / 2 }),
      breakCost: 0.6,
    }),
};
