import type { Rect } from '@/document/geometry';
import { type Block, getContentArea } from '@/layout/blocks/Block';
import type { LayoutPhoto } from '@/layout/layoutPhoto';
import { fitAspect, insetRect } from '@/layout/rects';
import { getStretchCost } from '@/layout/search/costs';
import type { LayoutContext } from '@/layout/Template';

/** A photo's area, as fractions of its block's. */
type Slot = [x: number, y: number, width: number, height: number];

/** A designed composition: one slot for each photo, back to front. */
export type Pattern = Slot[];

interface PatternOptions {
  /** The inset at each side that faces another block. A negative one makes blocks overlap. */
  padding: number;
  /** The factor by which a photo's aspect may change. Beyond it, the photo leaves space. */
  maxStretch: number;
}

function getSlotRect([x, y, width, height]: Slot, area: Rect): Rect {
  return {
    x: area.x + x * area.width,
    y: area.y + y * area.height,
    width: width * area.width,
    height: height * area.height,
  };
}

/** Returns a block that puts the leading `photos` in the slots of `pattern`. */
export function createPatternBlock(
  context: LayoutContext,
  photos: LayoutPhoto[],
  pattern: Pattern,
  { padding, maxStretch }: PatternOptions
): Block {
  const { slideHeight, margin, spacing } = context;
  // For each slot, the width of the area at which the slot has its photo's aspect.
  const areaWidths = pattern.map(
    ([, , width, height], index) =>
      (photos[index].aspect * height * (slideHeight - 2 * margin)) / width
  );
  const meanWidth = areaWidths.reduce((product, width) => product * width) ** (1 / pattern.length);
  return {
    kind: pattern.join(),
    photoCount: pattern.length,
    naturalWidth: meanWidth + 2 * Math.max(padding, 0),
    cost: areaWidths.reduce((cost, width) => cost + getStretchCost(width / meanWidth), 0),
    createCells(left, right) {
      const gaplessArea = insetRect(getContentArea(context, left, right, padding), -spacing / 2);
      return pattern.map((slot, index) => {
        const photo = photos[index];
        const slotRect = insetRect(getSlotRect(slot, gaplessArea), spacing / 2);
        return { photo, rect: fitAspect(slotRect, photo.aspect, maxStretch) };
      });
    },
  };
}

/** Leaves out the patterns that are much denser than the layout as a whole. */
export function listPatternBlocks(
  context: LayoutContext,
  photos: LayoutPhoto[],
  patterns: Pattern[],
  options: PatternOptions
): Block[] {
  const photosPerSlide = Math.ceil(context.photos.length / context.slideCount);
  const maxPhotoCount = Math.min(photos.length, photosPerSlide + 1);
  return patterns
    .filter((pattern) => pattern.length <= maxPhotoCount)
    .map((pattern) => createPatternBlock(context, photos, pattern, options));
}
