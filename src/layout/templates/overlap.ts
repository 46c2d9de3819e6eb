import { INKS } from '@/document/inks';
import { listPatternBlocks, type Pattern } from '@/layout/blocks/patternBlocks';
import { arrangeBlocks } from '@/layout/search/arrangeBlocks';
import { listFlowEdges } from '@/layout/search/edges';
import type { Template } from '@/layout/Template';

// biome-ignore format: one pattern a line
const HIGH_FIRST_PATTERNS: Pattern[] = [
  [[0, 0, 1, 0.76]],
  [[0, 0, 0.66, 0.72], [0.52, 0.44, 0.48, 0.56]],
  [[0, 0, 0.76, 0.58], [0.34, 0.48, 0.66, 0.52]],
];
// biome-ignore format: one pattern a line
const LOW_FIRST_PATTERNS: Pattern[] = [
  [[0, 0.24, 1, 0.76]],
  [[0, 0.28, 0.66, 0.72], [0.52, 0, 0.48, 0.56]],
  [[0, 0.42, 0.76, 0.58], [0.34, 0, 0.66, 0.52]],
];
const PATTERN_OPTIONS = { padding: -0.07, maxStretch: Number.POSITIVE_INFINITY };

/** Upright photos that step up and down and overlap at their corners. */
export const overlap: Template = {
  id: 'overlap',
  label: 'Overlap',
  background: 'sage',
  spacing: 0,
  margin: 16,
  marginScope: 'canvas',
  // A border in the background's color cuts each photo out of the one below.
  frameStyle: { borderWidth: 6, borderColor: INKS.sage.color },
  idealPhotosPerSlide: 1.5,
  getSlideCountRange: (photoCount) => ({
    minimum: Math.ceil(photoCount / 2),
    maximum: photoCount === 1 ? 0 : photoCount + 1,
  }),
  arrangePhotos: (context) =>
    arrangeBlocks(context, {
      listEdges: listFlowEdges,
      listBlocks(photos) {
        const patterns = photos[0].index % 2 === 0 ? HIGH_FIRST_PATTERNS : LOW_FIRST_PATTERNS;
        return listPatternBlocks(context, photos, patterns, PATTERN_OPTIONS);
      },
      repeatCost: 1,
      breakCost: 1,
    }),
};
