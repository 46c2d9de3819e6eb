import type { Block } from '@/layout/blocks/Block';
import { getCoverCost, getPositionCost, getShapeCost, getStretchCost } from '@/layout/search/costs';
import { type MeasuredCell, measureCell } from '@/layout/search/measureCell';
import type { LayoutContext } from '@/layout/Template';

/** An arrangement of the first photos that ends at `right`. */
export interface Path {
  right: number;
  cost: number;
  lastKind: string | null;
  lastCells: MeasuredCell[];
  previous: Path | null;
}

/** A block appended to a path. `cost` is a lower bound, since the cells do not exist yet. */
export interface Step {
  path: Path;
  block: Block;
  cost: number;
}

/** Divided by the photo count, it gives the number of steps that are evaluated for one edge. */
const EVALUATION_BUDGET = 48;
/** Larger, because every complete layout ends at this one edge. */
const LAST_EDGE_BUDGET = 480;

/** Returns the `count` cheapest steps that end at `right`, in order, with their stretch cost. */
function selectCheapestSteps(steps: Step[], right: number, count: number): Step[] {
  const selected: Step[] = [];
  let costLimit = Number.POSITIVE_INFINITY;
  for (const { path, block, cost: baseCost } of steps) {
    if (baseCost >= costLimit) {
      break;
    }
    const width = right - path.right;
    if (width <= 0 || width > (block.maxWidth ?? Number.POSITIVE_INFINITY)) {
      continue;
    }
    const cost = baseCost + block.photoCount * getStretchCost(width / block.naturalWidth);
    if (cost < costLimit) {
      const index = selected.findIndex((other) => other.cost > cost);
      selected.splice(index < 0 ? selected.length : index, 0, { path, block, cost });
      costLimit = selected[count - 1]?.cost ?? costLimit;
    }
  }
  return selected.slice(0, count);
}

/** Returns the path that `step` makes, or null as soon as its cost reaches `costLimit`. */
function evaluateStep(
  context: LayoutContext,
  step: Step,
  right: number,
  costLimit: number
): Path | null {
  const { path, block } = step;
  const cells = block.createCells(path.right, right);
  const lastCells: MeasuredCell[] = [];
  const coverCost = path.previous ? 0 : getCoverCost(cells[0], context.slideHeight);
  let cost = cells.reduce((sum, cell) => sum + getShapeCost(cell), step.cost + coverCost);
  for (let index = 0; index < cells.length && cost < costLimit; index += 1) {
    const measured = measureCell(cells[index]);
    cost += getPositionCost(measured, path.lastCells.concat(lastCells));
    lastCells.push(measured);
  }
  return cost < costLimit ? { right, cost, lastKind: block.kind, lastCells, previous: path } : null;
}

/** `steps` are in ascending order of cost. Returns null when none can end at `right`. */
export function findCheapestPath(
  context: LayoutContext,
  steps: Step[],
  right: number
): Path | null {
  const budget = right === context.slideCount ? LAST_EDGE_BUDGET : EVALUATION_BUDGET;
  const count = Math.ceil(budget / context.photos.length);
  let cheapest: Path | null = null;
  let costLimit = Number.POSITIVE_INFINITY;
  for (const step of selectCheapestSteps(steps, right, count)) {
    const path = step.cost < costLimit ? evaluateStep(context, step, right, costLimit) : null;
    if (path) {
      cheapest = path;
      costLimit = path.cost;
    }
  }
  return cheapest;
}
