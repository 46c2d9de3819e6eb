import type { Point, Rect, Size } from '@/document/geometry';
import { addVectors, scaleVector, subtractVectors } from '@/document/vectors';

/** Maps canvas units to board points: `x` and `y` locate the canvas's top left corner. */
export type Viewport = {
  x: number;
  y: number;
  /** Points for each slide width. */
  scale: number;
};

export interface BoardLayout {
  /** The part of the board that nothing covers, from its top left corner, in points. */
  freeSize: Size;
  /** In slide widths. */
  canvasSize: Size;
}

export function convertToCanvasPoint(viewport: Viewport, boardPoint: Point): Point {
  'worklet';
  return scaleVector(subtractVectors(boardPoint, viewport), 1 / viewport.scale);
}

export function convertToBoardPoint(viewport: Viewport, canvasPoint: Point): Point {
  'worklet';
  return addVectors(viewport, scaleVector(canvasPoint, viewport.scale));
}

/** Converts the position and size of a rectangle or a frame. */
export function convertToBoardRect<T extends Rect>(viewport: Viewport, rect: T): T {
  'worklet';
  return {
    ...rect,
    ...convertToBoardPoint(viewport, rect),
    width: rect.width * viewport.scale,
    height: rect.height * viewport.scale,
  };
}

/** Returns the free area in canvas units. */
export function getVisibleRect(viewport: Viewport, freeSize: Size): Rect {
  'worklet';
  return {
    ...convertToCanvasPoint(viewport, { x: 0, y: 0 }),
    width: freeSize.width / viewport.scale,
    height: freeSize.height / viewport.scale,
  };
}
