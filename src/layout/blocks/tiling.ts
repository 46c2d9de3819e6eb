import { clampValue, EPSILON, type Rect } from '@/document/geometry';
import type { LayoutPhoto } from '@/layout/layoutPhoto';
import type { Cell } from '@/layout/Template';

export type Direction = 'row' | 'column';

/** A rectangle split recursively in two, so that each photo has a part of a given aspect. */
export type Tiling = {
  aspect: number;
  /** The share of the area that the smallest photo has. */
  minShare: number;
} & (
  | { direction: null; photo: LayoutPhoto }
  | { direction: Direction; first: Tiling; second: Tiling }
);

const FIT_ITERATION_COUNT = 4;

export function createTile(photo: LayoutPhoto, aspect = photo.aspect): Tiling {
  return { direction: null, photo, aspect, minShare: 1 };
}

function getFirstShare(direction: Direction, first: Tiling, second: Tiling): number {
  return (direction === 'row' ? first.aspect : second.aspect) / (first.aspect + second.aspect);
}

export function joinTilings(direction: Direction, first: Tiling, second: Tiling): Tiling {
  const share = getFirstShare(direction, first, second);
  const aspect = direction === 'row' ? first.aspect / share : first.aspect * share;
  const minShare = Math.min(first.minShare * share, second.minShare * (1 - share));
  return { direction, first, second, aspect, minShare };
}

/** Returns a key that is equal for tilings of the same structure. */
export function describeTiling(tiling: Tiling): string {
  return tiling.direction
    ? `${tiling.direction}(${describeTiling(tiling.first)},${describeTiling(tiling.second)})`
    : 'photo';
}

function stretchTiling(tiling: Tiling, stretch: number): Tiling {
  if (tiling.direction) {
    const { direction, first, second } = tiling;
    return joinTilings(direction, stretchTiling(first, stretch), stretchTiling(second, stretch));
  }
  const { photo } = tiling;
  return createTile(photo, clampValue(photo.aspect * stretch, photo.minAspect, photo.maxAspect));
}

function splitRect(tiling: Tiling, rect: Rect): Cell[] {
  if (!tiling.direction) {
    return [{ photo: tiling.photo, rect }];
  }
  const { direction, first, second } = tiling;
  const { x, y, width, height } = rect;
  const share = getFirstShare(direction, first, second);
  const [firstRect, secondRect] =
    direction === 'row'
      ? [
          { x, y, width: width * share, height },
          { x: x + width * share, y, width: width * (1 - share), height },
        ]
      : [
          { x, y, width, height: height * share },
          { x, y: y + height * share, width, height: height * (1 - share) },
        ];
  return splitRect(first, firstRect).concat(splitRect(second, secondRect));
}

/** Fills `rect` with no gaps. Where a crop would reach a head, the other photos are cropped more. */
export function fillRect(tiling: Tiling, rect: Rect): Cell[] {
  const aspect = rect.width / rect.height;
  let fitted = tiling;
  let stretch = 1;
  for (
    let count = 0;
    count < FIT_ITERATION_COUNT && Math.abs(fitted.aspect - aspect) > EPSILON;
    count += 1
  ) {
    stretch *= aspect / fitted.aspect;
    fitted = stretchTiling(tiling, stretch);
  }
  return splitRect(fitted, rect);
}
