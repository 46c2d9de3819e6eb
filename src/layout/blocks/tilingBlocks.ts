import { type Block, getContentArea } from '@/layout/blocks/Block';
import { listTilings } from '@/layout/blocks/listTilings';
import { describeTiling, fillRect, type Tiling } from '@/layout/blocks/tiling';
import type { LayoutPhoto } from '@/layout/layoutPhoto';
import { fitAspect, insetRect } from '@/layout/rects';
import { getStretchCost } from '@/layout/search/costs';
import type { LayoutContext } from '@/layout/Template';
import { createRange } from '@/utils/createRange';

interface TilingOptions {
  maxPhotoCount: number;
  /** The inset at each side that faces another block. */
  padding: number;
  /** The factor by which a tiling's aspect may change. Beyond it, the tiling leaves space. */
  maxStretch?: number;
}

/** The number of tilings of each photo count that enter the search. */
const MAX_CANDIDATE_COUNT = 3;
/** A photo below this fraction of the mean area makes the tiling unbalanced. */
const MIN_RELATIVE_AREA = 0.45;
const IMBALANCE_WEIGHT = 8;

function getImbalanceCost(tiling: Tiling, photoCount: number): number {
  return IMBALANCE_WEIGHT * Math.max(MIN_RELATIVE_AREA - tiling.minFraction * photoCount, 0);
}

function createTilingBlock(
  context: LayoutContext,
  tiling: Tiling,
  photoCount: number,
  { padding, maxStretch = Number.POSITIVE_INFINITY }: TilingOptions
): Block {
  const { slideHeight, margin, spacing } = context;
  return {
    kind: describeTiling(tiling),
    photoCount,
    naturalWidth: tiling.aspect * (slideHeight - 2 * margin) + 2 * padding,
    cost: getImbalanceCost(tiling, photoCount),
    createCells(left, right) {
      const area = getContentArea(context, left, right, padding);
      const gaplessArea = insetRect(fitAspect(area, tiling.aspect, maxStretch), -spacing / 2);
      return fillRect(tiling, gaplessArea).map(({ photo, rect }) => ({
        photo,
        rect: insetRect(rect, spacing / 2),
      }));
    },
  };
}

/** Returns, for each number of leading `photos`, the balanced tilings nearest to a slide's shape. */
export function listTilingBlocks(
  context: LayoutContext,
  photos: LayoutPhoto[],
  options: TilingOptions
): Block[] {
  return createRange(Math.min(options.maxPhotoCount, photos.length)).flatMap((lastIndex) => {
    const photoCount = lastIndex + 1;
    return listTilings(photos.slice(0, photoCount))
      .map((tiling) => {
        const stretchCost = photoCount * getStretchCost(tiling.aspect * context.slideHeight);
        return { tiling, cost: stretchCost + getImbalanceCost(tiling, photoCount) };
      })
      .sort((first, second) => first.cost - second.cost)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(({ tiling }) => createTilingBlock(context, tiling, photoCount, options));
  });
}

/** Returns tilings that fill one slide inside its margin. Only a single photo may take more. */
export function listSlideBlocks(
  context: LayoutContext,
  photos: LayoutPhoto[],
  maxStretch?: number
): Block[] {
  const photosPerSlide = context.photos.length / context.slideCount;
  const maxPhotoCount = photosPerSlide <= 1 ? 1 : Math.ceil(photosPerSlide) + 2;
  const options = { maxPhotoCount, padding: context.margin, maxStretch };
  const blocks = listTilingBlocks(context, photos, options);
  return photosPerSlide < 1 ? blocks : blocks.map((block) => ({ ...block, maxWidth: 1 }));
}
