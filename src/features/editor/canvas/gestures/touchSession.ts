import type { MeasureText } from '@/document/frameResize';
import { keepFrameReachable, type TransformResult } from '@/document/frameTransforms';
import { intersectRects, type Point, type Rect } from '@/document/geometry';
import type { Frame } from '@/document/schema';
import { getDistance } from '@/document/vectors';
import {
  applyOperation,
  chooseOperation,
  type Operation,
} from '@/features/editor/canvas/gestures/operations';
import type { CanvasMode } from '@/features/editor/canvas/useCanvasMode';
import {
  type BoardLayout,
  convertToBoardRect,
  convertToCanvasPoint,
  getVisibleRect,
  type Viewport,
} from '@/features/editor/canvas/viewport/coordinates';

/** In points. */
const DRAG_THRESHOLD = 6;
const SNAP_DISTANCE = 8;
const AUTO_SCROLL_ZONE_WIDTH = 28;
/** Two fingers that pan also change the scale by up to this fraction. */
const PAN_SCALE_TOLERANCE = 0.15;

export interface GestureContext {
  layout: BoardLayout;
  mode: CanvasMode;
  /** The slides and the bounds of the unselected frames. */
  snapTargets: Rect[];
  measureText: MeasureText;
}

/** One touch, from the first pointer down to the last pointer up. Points are in board points. */
export interface TouchSession {
  operation: Operation;
  points: Point[];
  /** The `start` values and `isDragging` restart whenever a pointer goes down or up. */
  startPoints: Point[];
  startViewport: Viewport;
  startFrame: Frame | null;
  isDragging: boolean;
  isTap: boolean;
  /** A release soon after this time gives momentum. */
  lastMoveTime: number;
}

function hasZoomed({ startViewport }: TouchSession, viewport: Viewport): boolean {
  'worklet';
  return Math.abs(viewport.scale / startViewport.scale - 1) > PAN_SCALE_TOLERANCE;
}

/** Starts a session, or continues `previous` with another number of pointers. */
export function startSession(
  previous: TouchSession | null,
  points: Point[],
  viewport: Viewport,
  frame: Frame | null,
  { mode, layout }: GestureContext
): TouchSession {
  'worklet';
  // A touch that has navigated never becomes an edit, wherever its remaining pointer is.
  const isNavigating = previous?.operation.kind === 'navigate' && !previous.isTap;
  const boardFrame = frame && !isNavigating ? convertToBoardRect(viewport, frame) : null;
  const isPinchEnding = previous?.operation.kind === 'pinch' && points.length === 1;
  return {
    operation: isPinchEnding
      ? { kind: 'move' }
      : chooseOperation(points, boardFrame, mode, layout.freeSize),
    points,
    startPoints: points,
    startViewport: viewport,
    startFrame: frame,
    isDragging: false,
    isTap: previous === null && points.length === 1,
    lastMoveTime: previous && !hasZoomed(previous, viewport) ? previous.lastMoveTime : 0,
  };
}

export function moveSession(
  session: TouchSession,
  points: Point[],
  viewport: Viewport,
  time: number
): TouchSession {
  'worklet';
  if (session.isDragging) {
    return { ...session, points, lastMoveTime: time };
  }
  const hasLeftStart = points.some(
    (point, index) => getDistance(point, session.startPoints[index]) > DRAG_THRESHOLD
  );
  // The view can still have been animating when the pointer went down.
  return hasLeftStart
    ? {
        ...session,
        points,
        startViewport: viewport,
        isDragging: true,
        isTap: false,
        lastMoveTime: time,
      }
    : session;
}

export function transformFrame(
  session: TouchSession,
  startFrame: Frame,
  viewport: Viewport,
  { layout, snapTargets, measureText }: GestureContext
): TransformResult {
  'worklet';
  const drag = {
    from: session.startPoints.map((point) => convertToCanvasPoint(session.startViewport, point)),
    to: session.points.map((point) => convertToCanvasPoint(viewport, point)),
  };
  const visibleRect = getVisibleRect(viewport, layout.freeSize);
  const snap = {
    targets: snapTargets.filter((target) => intersectRects(target, visibleRect)),
    threshold: SNAP_DISTANCE / viewport.scale,
  };
  const result = applyOperation(session.operation, startFrame, drag, snap, measureText);
  const frame =
    session.operation.kind === 'crop'
      ? result.frame
      : keepFrameReachable(result.frame, layout.canvasSize);
  return frame === result.frame ? result : { frame, guides: [] };
}

/** Returns -1 or 1 while a frame is held at the left or right edge of the view, and otherwise 0. */
export function getAutoScrollDirection(session: TouchSession, { freeSize }: BoardLayout): number {
  'worklet';
  const { x } = session.points[0];
  const direction = Math.sign(x - freeSize.width / 2);
  const isAtEdge = Math.min(x, freeSize.width - x) < AUTO_SCROLL_ZONE_WIDTH;
  const hasApproachedEdge = (x - session.startPoints[0].x) * direction > DRAG_THRESHOLD;
  return session.operation.kind === 'move' && isAtEdge && hasApproachedEdge ? direction : 0;
}
