import { clampValue, EPSILON, type Rect } from '@/document/geometry';
import type { LayoutPhoto } from '@/layout/layoutPhoto';
import type { Cell } from '@/layout/Template';

export type Direction = 'row' | 'column';

/** A rectangle split recursively in two, so that each photo has a part of a given aspect. */
export type Tiling = {
  aspect: number;
  /** The fraction of the area that the smallest photo has. */
  minFraction: number;
} & (
  | { direction: null; photo: LayoutPhoto }
  | { direction: Direction; first: Tiling; second: Tiling }
);

const MAX_ITERATION_COUNT = 4;

export function createTile(photo: LayoutPhoto, aspect = photo.aspect): Tiling {
  return { direction: null, photo, aspect, minFraction: 1 };
}

function getFirstFraction(direction: Direction, first: Tiling, second: Tiling): number {
  return (direction === 'row' ? first.aspect : second.aspect) / (first.aspect + second.aspect);
}

export function joinTilings(direction: Direction, first: Tiling, second: Tiling): Tiling {
  const fraction = getFirstFraction(direction, first, second);
  const aspect = direction === 'row' ? first.aspect / fraction : first.aspect * fraction;
  const minFraction = Math.min(first.minFraction * fraction, second.minFraction * (1 - fraction));
  return { direction, first, second, aspect, minFraction };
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
  const fraction = getFirstFraction(direction, first, second);
  const [firstRect, secondRect] =
    direction === 'row'
      ? [
          { x, y, width: width * fraction, height },
          { x: x + width * fraction, y, width: width * (1 - fraction), height },
        ]
      : [
          { x, y, width, height: height * fraction },
          { x, y: y + height * fraction, width, height: height * (1 - fraction) },
        ];
  return splitRect(first, firstRect).concat(splitRect(second, secondRect));
}

/** Fills `rect` with no gaps. Where a crop would reach a head, the other photos are cropped more. */
export function fillRect(tiling: Tiling, rect: Rect): Cell[] {
  const aspect = rect.width / rect.height;
  let fitted = tiling;
  let stretch = 1;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    if (Math.abs(fitted.aspect - aspect) <= EPSILON) {
      break;
    }
    stretch *= aspect / fitted.aspect;
    fitted = stretchTiling(tiling, stretch);
  }
  return splitRect(fitted, rect);
}
