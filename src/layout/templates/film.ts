import { clampValue } from '@/document/geometry';
import { INKS } from '@/document/inks';
import { getStandardSlideCountRange } from '@/layout/slideCountRange';
import type { Template } from '@/layout/Template';
import { strip } from '@/layout/templates/strip';
import { createRange } from '@/utils/createRange';

/** In slide widths. */
const ROW_GAP = 0.05;
const MIN_OUTER_GAP = 0.08;
/** A row is this much taller than its uncropped photos, since the perforated edges cover a part. */
const ROW_HEIGHT_FACTOR = 1.25;
/** Below 1, so that fewer and taller rows are preferred. */
const ROW_COUNT_FACTOR = 0.85;
const MAX_ROW_COUNT = 3;

/** Continuous bands of perforated film that run off both ends of the canvas. */
export const film: Template = {
  id: 'film',
  label: 'Film',
  background: 'sand',
  spacing: 0,
  margin: 0,
  marginScope: 'canvas',
  frameStyle: { borderStyle: 'film', borderWidth: 18, borderColor: INKS.black.color },
  idealPhotosPerSlide: 2,
  getSlideCountRange: getStandardSlideCountRange,
  arrangePhotos(context) {
    const { photos, slideCount, slideHeight } = context;
    const freeHeight = slideHeight - 2 * MIN_OUTER_GAP;
    const singleRowHeight = slideCount / photos.reduce((sum, { aspect }) => sum + aspect, 0);
    const idealRowCount = ROW_COUNT_FACTOR * Math.sqrt(freeHeight / singleRowHeight);
    const rowCount = clampValue(
      Math.round(idealRowCount),
      1,
      Math.min(photos.length, MAX_ROW_COUNT)
    );
    const rowHeight = Math.min(
      singleRowHeight * rowCount * ROW_HEIGHT_FACTOR,
      (freeHeight + ROW_GAP) / rowCount - ROW_GAP
    );
    const top = (slideHeight + ROW_GAP - rowCount * (rowHeight + ROW_GAP)) / 2;
    return createRange(rowCount).flatMap((rowIndex) => {
      const rowPhotos = photos.filter(({ index }) => index % rowCount === rowIndex);
      const y = top + rowIndex * (rowHeight + ROW_GAP);
      return strip
        .arrangePhotos({ ...context, photos: rowPhotos, slideHeight: rowHeight })
        .map(({ photo, rect }) => ({ photo, rect: { ...rect, y } }));
    });
  },
};
