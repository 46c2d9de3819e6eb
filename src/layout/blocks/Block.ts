import type { Rect } from '@/document/geometry';
import { MIN_FRAME_SIZE } from '@/document/limits';
import type { Cell, LayoutContext } from '@/layout/Template';

/** One way to arrange a run of consecutive photos over the full height of the canvas. */
export interface Block {
  /** Neighbors of the same kind cost more, which makes a layout vary. */
  kind: string;
  photoCount: number;
  /** The width at which no photo is cropped. */
  naturalWidth: number;
  maxWidth?: number;
  /** The part of the cost that depends on neither position nor width. */
  cost: number;
  createCells(left: number, right: number): Cell[];
}

/** Returns a block's area: inside the margin at the canvas edges, and `padding` at other edges. */
export function getContentArea(
  { slideCount, slideHeight, margin }: LayoutContext,
  left: number,
  right: number,
  padding: number
): Rect {
  const x = left + (left === 0 ? margin : padding);
  const width = Math.max(right - (right === slideCount ? margin : padding) - x, MIN_FRAME_SIZE);
  return { x, y: margin, width, height: slideHeight - 2 * margin };
}
