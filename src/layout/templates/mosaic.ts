import { listTilingBlocks } from '@/layout/blocks/tilingBlocks';
import { arrangeBlocks } from '@/layout/search/arrangeBlocks';
import { listFlowEdges } from '@/layout/search/edges';
import { getStandardSlideCountRange } from '@/layout/slideCountRange';
import type { Template } from '@/layout/Template';

/** Large and small tiles that fill the canvas and flow across the dividers. */
export const mosaic: Template = {
  id: 'mosaic',
  label: 'Mosaic',
  background: 'black',
  spacing: 3,
  margin: 0,
  marginScope: 'canvas',
  idealPhotosPerSlide: 2,
  getSlideCountRange: (photoCount) => ({
    ...getStandardSlideCountRange(photoCount),
    maximum: photoCount - 1,
  }),
  arrangePhotos: (context) =>
    arrangeBlocks(context, {
      listEdges: listFlowEdges,
      listBlocks: (photos) =>
        listTilingBlocks(context, photos, { maxPhotoCount: 4, padding: context.spacing / 2 }),
      repeatCost: 1.5,
      breakCost: 3,
    }),
};
