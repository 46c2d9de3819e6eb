import { listPatternBlocks, type Pattern } from '@/layout/blocks/patternBlocks';
import { arrangeBlocks } from '@/layout/search/arrangeBlocks';
import { listFlowEdges } from '@/layout/search/edges';
import { getNoise } from '@/layout/search/noise';
import { getStandardSlideRange } from '@/layout/slideRange';
import type { Cell, Template } from '@/layout/Template';

// biome-ignore format: one pattern a line
const PATTERNS: Pattern[] = [
  [[0, 0.04, 1, 0.78]],
  [[0, 0.22, 1, 0.74]],
  [[0, 0, 0.76, 0.56], [0.32, 0.5, 0.68, 0.5]],
  [[0.14, 0, 0.86, 0.5], [0, 0.47, 0.92, 0.53]],
  [[0, 0.06, 0.66, 0.7], [0.56, 0.52, 0.44, 0.46]],
  [[0, 0.36, 0.6, 0.62], [0.52, 0.02, 0.48, 0.5]],
  [[0, 0, 0.72, 0.38], [0.3, 0.32, 0.7, 0.37], [0.03, 0.63, 0.7, 0.37]],
  [[0.04, 0, 0.86, 0.56], [0, 0.53, 0.52, 0.37], [0.47, 0.61, 0.53, 0.39]],
  [[0, 0, 0.53, 0.38], [0.49, 0.08, 0.51, 0.38], [0.08, 0.43, 0.84, 0.57]],
  [[0, 0, 0.62, 0.32], [0.42, 0.23, 0.58, 0.3], [0, 0.46, 0.58, 0.3], [0.36, 0.68, 0.62, 0.32]],
];
const PATTERN_OPTIONS = { padding: -0.015, maxStretch: 1.3 };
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
  getSlideRange: getStandardSlideRange,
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
