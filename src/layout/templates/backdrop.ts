import type { Block } from '@/layout/blocks/Block';
import { createFullBleedCell } from '@/layout/blocks/fullBleedCell';
import { listPatternBlocks, type Pattern } from '@/layout/blocks/patternBlocks';
import { listSlideBlocks } from '@/layout/blocks/tilingBlocks';
import type { LayoutPhoto } from '@/layout/layoutPhoto';
import { arrangeBlocks } from '@/layout/search/arrangeBlocks';
import { getStretchCost } from '@/layout/search/costs';
import { listSlideEdges } from '@/layout/search/edges';
import type { LayoutContext, Template } from '@/layout/Template';

// biome-ignore format: one pattern a line
const ONE_SLIDE_PATTERNS: Pattern[] = [
  [[0.12, 0.22, 0.76, 0.56]],
  [[0.34, 0.56, 0.66, 0.44]],
  [[0, 0, 0.66, 0.44]],
  [[0.17, 0.07, 0.66, 0.43], [0.17, 0.5, 0.66, 0.43]],
  [[0, 0.62, 0.5, 0.38], [0.5, 0.62, 0.5, 0.38]],
  [[0, 0, 0.5, 0.38], [0.5, 0, 0.5, 0.38]],
];
// biome-ignore format: one pattern a line
const TWO_SLIDE_PATTERNS: Pattern[] = [
  [[0.58, 0.2, 0.38, 0.6]],
  [[0.3, 0.46, 0.4, 0.54]],
  [[0.04, 0.2, 0.38, 0.6]],
  [[0.34, 0.02, 0.36, 0.46], [0.62, 0.52, 0.36, 0.46]],
  [[0, 0.58, 1 / 3, 0.42], [1 / 3, 0.58, 1 / 3, 0.42], [2 / 3, 0.58, 1 / 3, 0.42]],
  [[0, 0, 1 / 3, 0.42], [1 / 3, 0, 1 / 3, 0.42], [2 / 3, 0, 1 / 3, 0.42]],
];
const PATTERN_GROUPS = [
  { slideCount: 1, patterns: ONE_SLIDE_PATTERNS },
  { slideCount: 2, patterns: TWO_SLIDE_PATTERNS },
];
const PATTERN_MAX_STRETCH = 2.4;
const NO_INSET_COST = 2.5;
/** For each photo of a plain grid, which is the fallback when every inset would cover a face. */
const GRID_COST = 4;

function listBackdropBlocks(context: LayoutContext, photos: LayoutPhoto[]): Block[] {
  const [photo, ...insetPhotos] = photos;
  const fullBleedBlock: Block = {
    kind: 'full-bleed',
    photoCount: 1,
    naturalWidth: photo.aspect * context.slideHeight,
    cost: NO_INSET_COST,
    createCells: (left, right) => [createFullBleedCell(context, photo, left, right)],
  };
  const options = { padding: context.margin, maxStretch: PATTERN_MAX_STRETCH };
  const insetBlocks = PATTERN_GROUPS.flatMap(({ slideCount, patterns }) =>
    listPatternBlocks(context, insetPhotos, patterns, options).map(
      (insets): Block => ({
        kind: insets.kind,
        photoCount: insets.photoCount + 1,
        naturalWidth: slideCount,
        maxWidth: slideCount,
        cost: getStretchCost(slideCount / fullBleedBlock.naturalWidth),
        createCells: (left, right) => [
          ...fullBleedBlock.createCells(left, right),
          ...insets.createCells(left, right),
        ],
      })
    )
  );
  const gridBlocks = listSlideBlocks(context, photos).map((block) => ({
    ...block,
    cost: block.cost + GRID_COST * block.photoCount,
  }));
  return [fullBleedBlock, ...insetBlocks, ...gridBlocks];
}

/** Full-bleed photos with the following ones set on top as small prints. */
export const backdrop: Template = {
  id: 'backdrop',
  label: 'Backdrop',
  background: 'blur',
  spacing: 8,
  margin: 22,
  marginScope: 'slide',
  frameStyle: { borderWidth: 4, shadowIntensity: 45 },
  idealPhotosPerSlide: 1.5,
  getSlideCountRange: (photoCount) => ({
    minimum: Math.ceil(photoCount / 3),
    maximum: photoCount === 1 ? 0 : photoCount + 1,
  }),
  arrangePhotos: (context) =>
    arrangeBlocks(context, {
      listEdges: listSlideEdges,
      listBlocks: (photos) => listBackdropBlocks(context, photos),
      repeatCost: 1.5,
      breakCost: 1,
    }),
};
