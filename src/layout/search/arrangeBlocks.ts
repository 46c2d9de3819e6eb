import type { Block } from '@/layout/blocks/Block';
import type { LayoutPhoto } from '@/layout/layoutPhoto';
import type { ListEdges } from '@/layout/search/edges';
import { getNoise } from '@/layout/search/noise';
import { findCheapestPath, type Path, type Step } from '@/layout/search/paths';
import type { Cell, LayoutContext } from '@/layout/Template';

interface SearchOptions {
  listEdges: ListEdges;
  /** Returns the blocks that can start with the first of `remainingPhotos`. */
  listBlocks(remainingPhotos: LayoutPhoto[]): Block[];
  /** The cost of a block that follows one of its own kind. */
  repeatCost?: number;
  /** The cost of a block that starts on a divider, where no photo continues across it. */
  breakCost?: number;
}

/** The largest random cost that a variation adds for each photo. */
const VARIATION_COST = 1.2;

function listSteps(
  seed: number,
  options: SearchOptions,
  paths: Path[],
  photos: LayoutPhoto[]
): Step[] {
  const { repeatCost = 0, breakCost = 0 } = options;
  return options.listBlocks(photos).flatMap((block, blockIndex) => {
    const noise = seed === 0 ? 0 : getNoise(seed, photos.length, blockIndex);
    const blockCost = block.cost + VARIATION_COST * block.photoCount * noise;
    return paths.map((path) => {
      const isBreak = path.right > 0 && Number.isInteger(path.right);
      const joinCost = (path.lastKind === block.kind ? repeatCost : 0) + (isBreak ? breakCost : 0);
      return { path, block, cost: path.cost + blockCost + joinCost };
    });
  });
}

function collectCells(path: Path | null): Cell[] {
  return path ? [...collectCells(path.previous), ...path.lastCells.map(({ cell }) => cell)] : [];
}

/**
 * Fills the canvas from left to right with the sequence of blocks of least cost, by dynamic
 * programming over the number of photos placed and the x position reached.
 */
export function arrangeBlocks(context: LayoutContext, options: SearchOptions): Cell[] {
  const { photos, slideCount, seed } = context;
  const stepsByLastIndex: Step[][] = photos.map(() => []);
  let paths: Path[] = [{ right: 0, cost: 0, lastKind: null, lastCells: [], previous: null }];
  for (let index = 0; index < photos.length; index += 1) {
    for (const step of listSteps(seed, options, paths, photos.slice(index))) {
      stepsByLastIndex[index + step.block.photoCount - 1].push(step);
    }
    const steps = stepsByLastIndex[index].sort((first, second) => first.cost - second.cost);
    const isLastPhoto = index === photos.length - 1;
    paths = (isLastPhoto ? [slideCount] : options.listEdges(context, index + 1))
      .map((right) => findCheapestPath(context, steps, right))
      .filter((path) => path !== null);
  }
  if (paths.length === 0) {
    throw new RangeError(`No blocks fit photoCount ${photos.length} in slideCount ${slideCount}`);
  }
  return collectCells(paths[0]);
}
