import {
  MAX_FRAME_SIZE,
  scaleFrameWithinLimits,
  type TransformResult,
  translateFrame,
} from '@/document/frameTransforms';
import { clampValue, type FrameGeometry, type Point } from '@/document/geometry';
import { convertFromLocalPoint } from '@/document/hitTest';
import { MIN_FRAME_SIZE } from '@/document/limits';
import type { Frame, TextFrame } from '@/document/schema';
import { type Axis, findGuides, findSnapOffset, type SnapSettings } from '@/document/snapping';
import { refitCrop } from '@/document/subjectCrop';
import { addVectors, getDistance, scaleVector, subtractVectors } from '@/document/vectors';

/** A corner or an edge, as -1, 0 or 1 along each of the frame's axes: top left is (-1, -1). */
export type ResizeHandle = Point;

/** A worklet that lays out text. Its results are in slide widths. */
export type MeasureText = (frame: TextFrame) => { height: number; longestWordWidth: number };

const AXES: Axis[] = ['x', 'y'];
/** A handle snaps only to lines that it crosses at 30° or more; others would make it jump. */
const MIN_SNAP_COMPONENT = 0.5;

export function isCornerHandle(handle: ResizeHandle): boolean {
  'worklet';
  return handle.x !== 0 && handle.y !== 0;
}

export function getHandlePoint(frame: FrameGeometry, handle: ResizeHandle): Point {
  'worklet';
  return convertFromLocalPoint(frame, {
    x: (handle.x * frame.width) / 2,
    y: (handle.y * frame.height) / 2,
  });
}

function setSideLength(
  frame: Frame,
  handle: ResizeHandle,
  length: number,
  measureText: MeasureText
): Frame {
  'worklet';
  if (frame.kind === 'text') {
    const minWidth = Math.min(frame.width, measureText(frame).longestWordWidth);
    const width = clampValue(length, minWidth, MAX_FRAME_SIZE);
    return { ...frame, width, height: measureText({ ...frame, width }).height };
  }
  const side = handle.x === 0 ? 'height' : 'width';
  const resized = { ...frame, [side]: clampValue(length, MIN_FRAME_SIZE, MAX_FRAME_SIZE) };
  return resized.kind === 'photo' ? refitCrop(resized) : resized;
}

/** Returns how far `point` must travel along the unit vector `direction` to reach a target. */
function getSnapDistance(point: Point, direction: Point, axes: Axis[], snap: SnapSettings): number {
  'worklet';
  const distances = axes.flatMap((axis) => {
    const offset = findSnapOffset({ ...point, width: 0, height: 0 }, axis, snap);
    return offset === null ? [] : [offset / direction[axis]];
  });
  return distances.sort((first, second) => Math.abs(first) - Math.abs(second))[0] ?? 0;
}

/**
 * Drags `handle` by `offset` while the opposite handle stays fixed. A corner keeps the aspect
 * ratio; an edge re-crops a photo or re-wraps text.
 */
export function resizeFrame(
  frame: Frame,
  handle: ResizeHandle,
  offset: Point,
  snap: SnapSettings,
  measureText: MeasureText
): TransformResult {
  'worklet';
  const oppositeHandle = scaleVector(handle, -1);
  const origin = getHandlePoint(frame, oppositeHandle);
  const startPoint = getHandlePoint(frame, handle);
  const startLength = getDistance(origin, startPoint);
  const direction = scaleVector(subtractVectors(startPoint, origin), 1 / startLength);
  const snapAxes = AXES.filter(
    (axis) => frame.rotation % 90 === 0 && Math.abs(direction[axis]) >= MIN_SNAP_COMPONENT
  );

  const draggedLength = startLength + offset.x * direction.x + offset.y * direction.y;
  const draggedPoint = addVectors(origin, scaleVector(direction, draggedLength));
  const length = draggedLength + getSnapDistance(draggedPoint, direction, snapAxes, snap);
  const resized = isCornerHandle(handle)
    ? scaleFrameWithinLimits(frame, length / startLength)
    : setSideLength(frame, handle, length, measureText);

  // A side handle fixes the opposite top corner, so that re-wrapped text grows downward.
  const fixedHandle = handle.y === 0 ? { x: -handle.x, y: -1 } : oppositeHandle;
  const anchored = translateFrame(
    resized,
    subtractVectors(getHandlePoint(frame, fixedHandle), getHandlePoint(resized, fixedHandle))
  );
  const handleRect = { ...getHandlePoint(anchored, handle), width: 0, height: 0 };
  return { frame: anchored, guides: findGuides(handleRect, snapAxes, snap.targets) };
}
