// Each function returns consecutive pairs of end points, for `<Points mode="lines">`.

import { getHandlePoint } from '@/document/frameResize';
import type { FrameGeometry, Point, Size } from '@/document/geometry';
import type { Guide } from '@/document/snapping';
import { convertToBoardPoint, type Viewport } from '@/features/editor/canvas/viewport/coordinates';

/** Returns lines across the whole canvas, in board points. */
export function getGuideSegments(guides: Guide[], viewport: Viewport, canvasSize: Size): Point[] {
  'worklet';
  return guides.flatMap(({ axis, position }) => [
    convertToBoardPoint(viewport, { x: 0, y: 0, [axis]: position }),
    convertToBoardPoint(viewport, { x: canvasSize.width, y: canvasSize.height, [axis]: position }),
  ]);
}

/** Returns lines across a frame both ways, at `offsets` from -1 (one edge) to 1 (the other). */
export function getGridSegments(frame: FrameGeometry, offsets: number[]): Point[] {
  'worklet';
  return offsets.flatMap((offset) => [
    getHandlePoint(frame, { x: offset, y: -1 }),
    getHandlePoint(frame, { x: offset, y: 1 }),
    getHandlePoint(frame, { x: -1, y: offset }),
    getHandlePoint(frame, { x: 1, y: offset }),
  ]);
}
