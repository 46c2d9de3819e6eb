import { listPatternBlocks, type Pattern } from '@/layout/blocks/patternBlocks';
import { arrangeBlocks } from '@/layout/search/arrangeBlocks';
import { listFlowEdges } from '@/layout/search/edges';
import { getStandardSlideRange } from '@/layout/slideRange';
import type { Template } from '@/layout/Template';

// biome-ignore format: one pattern a line
const PATTERNS: Pattern[] = [
  [[0, 0, 1, 0.74]],
  [[0, 0.26, 1, 0.74]],
  [[0, 0, 0.7, 0.6], [0.42, 0.48, 0.58, 0.52]],
  [[0, 0.4, 0.7, 0.6], [0.42, 0, 0.58, 0.52]],
  [[0, 0, 0.74, 0.56], [0.54, 0.38, 0.46, 0.36], [0.12, 0.64, 0.52, 0.36]],
  [[0.1, 0, 0.52, 0.36], [0.54, 0.18, 0.46, 0.36], [0.04, 0.46, 0.74, 0.54]],
  [[0, 0, 0.68, 0.4], [0.36, 0.32, 0.64, 0.36], [0.04, 0.62, 0.64, 0.38]],
  [[0, 0, 0.62, 0.32], [0.44, 0.23, 0.56, 0.29], [0.02, 0.46, 0.56, 0.29], [0.4, 0.68, 0.6, 0.32]],
];
const PATTERN_OPTIONS = { padding: -0.04, maxStretch: Number.POSITIVE_INFINITY };

/** Upright photos that step between the top and bottom edges and overlap at their corners. */
export const overlap: Template = {
  id: 'overlap',
  label: 'Overlap',
  background: 'forest',
  spacing: 0,
  margin: 0,
  marginScope: 'canvas',
  frameStyle: { shadowIntensity: 55 },
  getSlideRange: (photoCount) => ({
    ...getStandardSlideRange(photoCount),
    maximum: photoCount === 1 ? 0 : photoCount + 1,
  }),
  arrangePhotos: (context) =>
    arrangeBlocks(context, {
      listEdges: listFlowEdges,
      listBlocks: (photos) => listPatternBlocks(context, photos, PATTERNS, PATTERN_OPTIONS),
      repeatCost: 2,
    }),
};
