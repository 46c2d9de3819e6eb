import { getHandlePoint, type ResizeHandle } from '@/document/frameResize';
import { clampValue, type Point, type Size } from '@/document/geometry';
import { containsPoint, convertFromLocalPoint, convertToLocalPoint } from '@/document/hitTest';
import type { Frame } from '@/document/schema';
import { getDistance } from '@/document/vectors';

// Every length here is in board points, including the geometry of `boardFrame`.

export const TOUCH_TARGET_SIZE = 44;
export const ROTATE_HANDLE_RADIUS = 14;
export const ROTATE_HANDLE_OFFSET = 34;
/** The least distance from a sliding handle to the edge of the free area. */
const HANDLE_INSET = 16;
/** A shorter edge has no room for a handle between its corners. */
const MIN_EDGE_LENGTH = 36;

/** Clockwise from the top left. */
const CORNER_HANDLES: ResizeHandle[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];
const WIDTH_HANDLES: ResizeHandle[] = [
  { x: -1, y: 0 },
  { x: 1, y: 0 },
];
const HEIGHT_HANDLES: ResizeHandle[] = [
  { x: 0, y: -1 },
  { x: 0, y: 1 },
];

interface PositionedHandle<T> {
  handle: T;
  point: Point;
}

function listResizeHandles({ kind, width, height }: Frame): ResizeHandle[] {
  'worklet';
  if (kind === 'text' && height < MIN_EDGE_LENGTH) {
    return [CORNER_HANDLES[0], WIDTH_HANDLES[1]];
  }
  return CORNER_HANDLES.concat(
    kind !== 'sticker' && height >= MIN_EDGE_LENGTH ? WIDTH_HANDLES : [],
    kind === 'photo' && width >= MIN_EDGE_LENGTH ? HEIGHT_HANDLES : []
  );
}

function clampToFreeArea({ x, y }: Point, freeSize: Size): Point {
  'worklet';
  return {
    x: clampValue(x, 2 * HANDLE_INSET, freeSize.width - 2 * HANDLE_INSET),
    y: clampValue(y, HANDLE_INSET, freeSize.height - HANDLE_INSET),
  };
}

/** An edge handle slides along its edge to stay in view. A corner handle stays on its corner. */
function getVisibleHandlePoint(boardFrame: Frame, handle: ResizeHandle, freeSize: Size): Point {
  'worklet';
  const visiblePoint = clampToFreeArea(getHandlePoint(boardFrame, handle), freeSize);
  const { x, y } = convertToLocalPoint(boardFrame, visiblePoint);
  const getEdgeFraction = (offset: number, length: number): number => {
    const maxOffset = Math.max(length / 2 - MIN_EDGE_LENGTH, 0);
    return clampValue(offset, -maxOffset, maxOffset) / (length / 2);
  };
  return getHandlePoint(boardFrame, {
    x: handle.x === 0 ? getEdgeFraction(x, boardFrame.width) : handle.x,
    y: handle.y === 0 ? getEdgeFraction(y, boardFrame.height) : handle.y,
  });
}

export function getResizeHandles(
  boardFrame: Frame,
  freeSize: Size
): PositionedHandle<ResizeHandle>[] {
  'worklet';
  return listResizeHandles(boardFrame).map((handle) => ({
    handle,
    point: getVisibleHandlePoint(boardFrame, handle, freeSize),
  }));
}

/** The rotate handle is below the bottom edge, or else wherever beside an edge it is in view. */
export function getRotateHandlePoint(boardFrame: Frame, freeSize: Size): Point {
  'worklet';
  const getEdgePoint = (handle: ResizeHandle, offset: number): Point => {
    const origin = getVisibleHandlePoint(boardFrame, handle, freeSize);
    return convertFromLocalPoint(
      { ...boardFrame, ...origin },
      { x: handle.x * offset, y: handle.y * offset }
    );
  };
  const [topHandle, bottomHandle] = HEIGHT_HANDLES;
  const candidates = [
    getEdgePoint(bottomHandle, ROTATE_HANDLE_OFFSET),
    getEdgePoint(topHandle, ROTATE_HANDLE_OFFSET),
    ...WIDTH_HANDLES.map((handle) => getEdgePoint(handle, ROTATE_HANDLE_OFFSET)),
    getEdgePoint(bottomHandle, -ROTATE_HANDLE_OFFSET),
  ];
  const isInView = ({ x, y }: Point): boolean =>
    Math.min(x, y, freeSize.width - x, freeSize.height - y) >= ROTATE_HANDLE_RADIUS;
  return candidates.find(isInView) ?? candidates[0];
}

/** Returns the nearest handle within reach of `point`. */
export function findHandleAt(
  boardFrame: Frame,
  point: Point,
  freeSize: Size
): ResizeHandle | 'rotate' | null {
  'worklet';
  // Handles reach less far into a small frame, so that its middle still moves it.
  const radius = containsPoint(boardFrame, point, 0)
    ? Math.min(TOUCH_TARGET_SIZE / 2, boardFrame.width / 4, boardFrame.height / 4)
    : TOUCH_TARGET_SIZE / 2;
  const handles: PositionedHandle<ResizeHandle | 'rotate'>[] = [
    ...getResizeHandles(boardFrame, freeSize),
    { handle: 'rotate', point: getRotateHandlePoint(boardFrame, freeSize) },
  ];
  const [nearest] = handles.sort(
    (first, second) => getDistance(first.point, point) - getDistance(second.point, point)
  );
  return getDistance(nearest.point, point) <= radius ? nearest.handle : null;
}
