import { listPatternBlocks, type Pattern } from '@/layout/blocks/patternBlocks';
import { arrangeBlocks } from '@/layout/search/arrangeBlocks';
import { listFlowEdges } from '@/layout/search/edges';
import { getNoise } from '@/layout/search/noise';
import { getStandardSlideCountRange } from '@/layout/slideCountRange';
import type { Cell, Template } from '@/layout/Template';

// biome-ignore format: one pattern a line
const PATTERNS: Pattern[] = [
  [[0, 0.07, 1, 0.86]],
  [[0, 0.02, 1, 0.72]],
  [[0, 0.26, 1, 0.72]],
  [[0, 0, 0.8, 0.58], [0.3, 0.52, 0.7, 0.48]],
  [[0.14, 0, 0.86, 0.5], [0, 0.47, 0.92, 0.53]],
  [[0, 0.04, 0.66, 0.72], [0.56, 0.48, 0.44, 0.5]],
  [[0, 0.32, 0.6, 0.66], [0.52, 0.02, 0.48, 0.54]],
  [[0, 0, 0.84, 0.37], [0.2, 0.33, 0.8, 0.35], [0.02, 0.64, 0.82, 0.36]],
  [[0.04, 0, 0.86, 0.58], [0, 0.54, 0.52, 0.39], [0.47, 0.59, 0.53, 0.41]],
  [[0, 0, 0.53, 0.41], [0.49, 0.06, 0.51, 0.4], [0.08, 0.42, 0.84, 0.58]],
  [[0, 0, 0.55, 0.52], [0.52, 0.08, 0.48, 0.44], [0.03, 0.49, 0.47, 0.44], [0.46, 0.49, 0.53, 0.51]],
  [[0.04, 0, 0.84, 0.39], [0, 0.35, 0.53, 0.28], [0.49, 0.38, 0.51, 0.28], [0.14, 0.62, 0.82, 0.38]],
];
const PATTERN_OPTIONS = { padding: -0.025, maxStretch: 1.3 };
const MIN_TILT_DEGREES = 2;
const MAX_TILT_DEGREES = 5.5;

/** Neighbors tilt in opposite directions. A long print tilts less, to stay on the canvas. */
function tiltCell({ photo, rect }: Cell, seed: number): Cell {
  const direction = (photo.index + seed) % 2 === 0 ? -1 : 1;
  const degrees =
    MIN_TILT_DEGREES + (MAX_TILT_DEGREES - MIN_TILT_DEGREES) * getNoise(seed, photo.index);
  return { photo, rect, rotation: (direction * degrees) / Math.max(rect.width, rect.height, 1) };
}

/** Tilted, overlapping prints with white borders on kraft paper. */
export const scrapbook: Template = {
  id: 'scrapbook',
  label: 'Scrapbook',
  background: 'kraft',
  spacing: 0,
  margin: 24,
  marginScope: 'canvas',
  frameStyle: { borderWidth: 7, shadowIntensity: 45 },
  idealPhotosPerSlide: 2,
  getSlideCountRange: getStandardSlideCountRange,
  arrangePhotos: (context) =>
    arrangeBlocks(context, {
      listEdges: listFlowEdges,
      listBlocks: (photos) =>
        listPatternBlocks(context, photos, PATTERNS, PATTERN_OPTIONS).map((block) => ({
          ...block,
          createCells: (left, right) =>
            block.createCells(left, right).map((cell) => tiltCell(cell, context.seed)),
        })),
      repeatCost: 1.5,
      breakCost: 1.5,
    }),
};
