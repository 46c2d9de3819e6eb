import type { Block } from '@/layout/blocks/Block';
import { createFullBleedCell } from '@/layout/blocks/fullBleedCell';
import { listPatternBlocks, type Pattern } from '@/layout/blocks/patternBlocks';
import type { LayoutPhoto } from '@/layout/layoutPhoto';
import { arrangeBlocks } from '@/layout/search/arrangeBlocks';
import { listFlowEdges } from '@/layout/search/edges';
import { getStandardSlideCountRange } from '@/layout/slideCountRange';
import type { LayoutContext, Template } from '@/layout/Template';

// biome-ignore format: one pattern a line
const PATTERNS: Pattern[] = [
  [[0, 0, 1, 0.68]],
  [[0, 0.32, 1, 0.68]],
  [[0, 0, 1, 0.58], [0.28, 0.58, 0.72, 0.42]],
  [[0, 0, 0.7, 0.42], [0, 0.42, 1, 0.58]],
  [[0, 0, 0.6, 0.72], [0.6, 0.52, 0.4, 0.48]],
  [[0, 0, 1, 0.56], [0, 0.56, 0.46, 0.34], [0.46, 0.56, 0.54, 0.44]],
  [[0, 0.1, 0.46, 0.34], [0.46, 0, 0.54, 0.44], [0, 0.44, 1, 0.56]],
  [[0, 0, 1, 1 / 3], [0, 1 / 3, 1, 1 / 3], [0, 2 / 3, 1, 1 / 3]],
  [[0, 0, 0.56, 0.56], [0.56, 0.08, 0.44, 0.36], [0.12, 0.56, 0.44, 0.36], [0.56, 0.44, 0.44, 0.56]],
  [[0, 0, 1, 0.36], [0, 0.36, 0.5, 0.28], [0.5, 0.36, 0.5, 0.28], [0, 0.64, 1, 0.36]],
];
const PATTERN_OPTIONS = { padding: 0.06, maxStretch: 2 };
/** The opening photo fills slide 1 and continues a third of the way into slide 2. */
const MAX_FEATURE_WIDTH = 1.36;
/** Negative, so that features recur although they crop more than the groups do. */
const FEATURE_COST = -1.5;
/** The fraction of the canvas that a single photo fills; the rest is left for a caption. */
const SINGLE_PHOTO_FRACTION = 0.8;

function createFeatureBlock(context: LayoutContext, photo: LayoutPhoto): Block {
  return {
    kind: 'feature',
    photoCount: 1,
    naturalWidth: Math.min(photo.aspect * context.slideHeight, MAX_FEATURE_WIDTH),
    cost: FEATURE_COST,
    createCells: (left, right) => [createFullBleedCell(context, photo, left, right)],
  };
}

/** A magazine spread: full-bleed features alternate with offset groups on paper. */
export const editorial: Template = {
  id: 'editorial',
  label: 'Editorial',
  background: 'paper',
  spacing: 12,
  margin: 30,
  marginScope: 'canvas',
  idealPhotosPerSlide: 1.5,
  getSlideCountRange: (photoCount) => ({
    ...getStandardSlideCountRange(photoCount),
    minimum: Math.max(Math.ceil(photoCount / 3), 2),
  }),
  arrangePhotos(context) {
    if (context.photos.length === 1) {
      const right = context.slideCount * SINGLE_PHOTO_FRACTION;
      return [createFullBleedCell(context, context.photos[0], 0, right)];
    }
    return arrangeBlocks(context, {
      listEdges: listFlowEdges,
      listBlocks: (photos) => [
        createFeatureBlock(context, photos[0]),
        ...(photos[0].index === 0
          ? []
          : listPatternBlocks(context, photos, PATTERNS, PATTERN_OPTIONS)),
      ],
      repeatCost: 6,
      breakCost: 1,
    });
  },
};
