import { MIN_FRAME_SIZE } from '@/document/limits';
import type { Block } from '@/layout/blocks/Block';
import type { LayoutPhoto } from '@/layout/layoutPhoto';
import { getCellsCost, getCoverCost, getStretchCost } from '@/layout/search/costs';
import type { ListEdges } from '@/layout/search/edges';
import { getNoise } from '@/layout/search/noise';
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

/** The cheapest known arrangement of the first photos that ends at `right`. */
interface Path {
  right: number;
  cost: number;
  lastKind: string | null;
  lastCells: Cell[];
  previous: Path | null;
}

/** A block appended to a path. `cost` is a lower bound, since the cells do not exist yet. */
interface Step {
  path: Path;
  block: Block;
  cost: number;
}

/** The largest random cost that a variation adds for each photo. */
const VARIATION_COST = 1.2;
/** Limits the steps whose cells are scored for one edge, to this divided by the photo count. */
const EVALUATION_BUDGET = 96;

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

/** Returns the steps that can end at `right`, cheapest first, with the cost of their stretch. */
function rankSteps(steps: Step[], right: number): Step[] {
  const ranked: Step[] = [];
  for (const { path, block, cost } of steps) {
    const width = right - path.right;
    if (width > 0 && width <= (block.maxWidth ?? width)) {
      const stretchCost = block.photoCount * getStretchCost(width / block.naturalWidth);
      ranked.push({ path, block, cost: cost + stretchCost });
    }
  }
  return ranked.sort((first, second) => first.cost - second.cost);
}

function findCheapestPath(context: LayoutContext, steps: Step[], right: number): Path | null {
  let remainingCount = EVALUATION_BUDGET / context.photos.length;
  let best: Path | null = null;
  for (const { path, block, cost: lowerBound } of rankSteps(steps, right)) {
    if (best && (lowerBound >= best.cost || remainingCount <= 0)) {
      break;
    }
    remainingCount -= 1;
    const cells = block.createCells(path.right, right);
    if (cells.every(({ rect }) => Math.min(rect.width, rect.height) >= MIN_FRAME_SIZE)) {
      const coverCost = path.previous ? 0 : getCoverCost(cells[0], context.slideHeight);
      const cost = lowerBound + coverCost + getCellsCost(cells, path.lastCells);
      if (!best || cost < best.cost) {
        best = { right, cost, lastKind: block.kind, lastCells: cells, previous: path };
      }
    }
  }
  return best;
}

function collectCells(path: Path | null): Cell[] {
  return path ? [...collectCells(path.previous), ...path.lastCells] : [];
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
    const isLastPhoto = index === photos.length - 1;
    paths = (isLastPhoto ? [slideCount] : options.listEdges(context, index + 1))
      .map((right) => findCheapestPath(context, stepsByLastIndex[index], right))
      .filter((path) => path !== null);
  }
  if (paths.length === 0) {
    throw new RangeError(`No blocks fit photoCount ${photos.length} in slideCount ${slideCount}`);
  }
  return collectCells(paths[0]);
}
