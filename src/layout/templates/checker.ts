import { clampValue } from '@/document/geometry';
import { createPatternBlock, type Pattern } from '@/layout/blocks/patternBlocks';
import { arrangeBlocks } from '@/layout/search/arrangeBlocks';
import { listFlowEdges } from '@/layout/search/edges';
import type { LayoutContext, Template } from '@/layout/Template';
import { createRange } from '@/utils/createRange';

const MIN_ROW_COUNT = 2;
const MAX_ROW_COUNT = 4;
const PATTERN_OPTIONS = { padding: 0, maxStretch: Number.POSITIVE_INFINITY };

/** Returns the row count at which uncropped photos cover about half of the canvas. */
function getRowCount({ photos, slideCount, slideHeight }: LayoutContext): number {
  const aspectSum = photos.reduce((sum, { aspect }) => sum + aspect, 0);
  const rowCount = Math.floor(Math.sqrt((2 * aspectSum * slideHeight) / slideCount));
  return clampValue(rowCount, MIN_ROW_COUNT, Math.min(photos.length, MAX_ROW_COUNT));
}

/** Returns the column that starts with the photo at `photoIndex`: the even rows, or the odd. */
function createColumn(photoIndex: number, rowCount: number): Pattern {
  const firstRowIndex = photoIndex % rowCount === 0 ? 0 : 1;
  return createRange(rowCount)
    .filter((rowIndex) => rowIndex % 2 === firstRowIndex)
    .map((rowIndex) => [0, rowIndex / rowCount, 1, 1 / rowCount]);
}

/** Photos that meet at their corners, with blocks of color between them for text. */
export const checker: Template = {
  id: 'checker',
  label: 'Checker',
  background: 'clay',
  spacing: 0,
  margin: 0,
  marginScope: 'canvas',
  idealPhotosPerSlide: 1.5,
  getSlideCountRange: (photoCount) => ({
    minimum: Math.ceil(photoCount / 2),
    maximum: photoCount === 1 ? 0 : photoCount,
  }),
  arrangePhotos(context) {
    const rowCount = getRowCount(context);
    const columnCount = context.photos.filter(({ index }) =>
      [0, Math.ceil(rowCount / 2)].includes(index % rowCount)
    ).length;
    return arrangeBlocks(context, {
      listEdges: listFlowEdges,
      listBlocks(photos) {
        const column = createColumn(photos[0].index, rowCount).slice(0, photos.length);
        const block = createPatternBlock(context, photos, column, PATTERN_OPTIONS);
        return [{ ...block, naturalWidth: context.slideCount / columnCount }];
      },
    });
  },
};
