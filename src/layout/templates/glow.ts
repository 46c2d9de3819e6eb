import { listPatternBlocks, type Pattern } from '@/layout/blocks/patternBlocks';
import { arrangeBlocks } from '@/layout/search/arrangeBlocks';
import { listFlowEdges } from '@/layout/search/edges';
import { getStandardSlideCountRange } from '@/layout/slideCountRange';
import type { Template } from '@/layout/Template';

// biome-ignore format: one pattern a line
const PATTERNS: Pattern[] = [
  [[0, 0.05, 1, 0.9]],
  [[0, 0.17, 1, 0.66]],
  [[0, 0, 1, 0.48], [0, 0.48, 1, 0.4]],
  [[0, 0.12, 1, 0.4], [0, 0.52, 1, 0.48]],
  [[0, 0, 1, 0.33], [0, 0.33, 1, 0.3], [0, 0.63, 1, 0.3]],
  [[0, 0.07, 1, 0.3], [0, 0.37, 1, 0.33], [0, 0.7, 1, 0.3]],
  [[0, 0, 1, 0.25], [0, 0.25, 1, 0.25], [0, 0.5, 1, 0.25], [0, 0.75, 1, 0.25]],
];

/** Staggered columns of rounded cards over a blurred copy of the first photo. */
export const glow: Template = {
  id: 'glow',
  label: 'Glow',
  background: 'blur',
  spacing: 12,
  margin: 26,
  marginScope: 'canvas',
  frameStyle: { borderWidth: 1, cornerRadius: 16, shadowIntensity: 60 },
  idealPhotosPerSlide: 1.5,
  getSlideCountRange: getStandardSlideCountRange,
  arrangePhotos(context) {
    const options = { padding: context.spacing / 2, maxStretch: Number.POSITIVE_INFINITY };
    return arrangeBlocks(context, {
      listEdges: listFlowEdges,
      listBlocks: (photos) => listPatternBlocks(context, photos, PATTERNS, options),
      repeatCost: 2,
      breakCost: 1.5,
    });
  },
};
