import { scaleFrame } from '@/document/frameScale';
import { clampValue, EPSILON, getFrameBounds, type Point, type Size } from '@/document/geometry';
import { convertFromLocalPoint, convertToLocalPoint } from '@/document/hitTest';
import { MAX_SLIDE_COUNT, MIN_FRAME_SIZE } from '@/document/limits';
import type { Frame } from '@/document/schema';
import {
  findGuides,
  findSnapOffset,
  type Guide,
  isWithinSnapAngle,
  type SnapSettings,
  snapRotation,
} from '@/document/snapping';
import {
  addVectors,
  type Drag,
  getAngle,
  getCentroid,
  getDistance,
  getDragScale,
  scaleVector,
  subtractVectors,
} from '@/document/vectors';

/** Longest side that a gesture produces, in slide widths. */
export const MAX_FRAME_SIZE = MAX_SLIDE_COUNT * 1.5;
/** How far a frame that bleeds off the canvas still reaches into it, in slide widths. */
const MIN_CANVAS_OVERLAP = 0.1;

export interface TransformResult {
  frame: Frame;
  guides: Guide[];
}

export function translateFrame(frame: Frame, offset: Point): Frame {
  'worklet';
  return { ...frame, ...addVectors(frame, offset) };
}

/** Moves a frame that has left the canvas back until part of it can be tapped. */
export function keepFrameReachable(frame: Frame, canvasSize: Size): Frame {
  'worklet';
  const inset = Math.min(MIN_CANVAS_OVERLAP, frame.width / 2, frame.height / 2);
  const canvasPoint = {
    x: clampValue(frame.x, inset, canvasSize.width - inset),
    y: clampValue(frame.y, inset, canvasSize.height - inset),
  };
  const localPoint = convertToLocalPoint(frame, canvasPoint);
  const framePoint = convertFromLocalPoint(frame, {
    x: clampValue(localPoint.x, -frame.width / 2, frame.width / 2),
    y: clampValue(localPoint.y, -frame.height / 2, frame.height / 2),
  });
  return getDistance(canvasPoint, framePoint) < EPSILON
    ? frame
    : translateFrame(frame, subtractVectors(canvasPoint, framePoint));
}

/** Scales about the center. A frame that is already beyond a size limit goes no further. */
export function scaleFrameWithinLimits(frame: Frame, scale: number): Frame {
  'worklet';
  const minScale = Math.min(1, MIN_FRAME_SIZE / Math.min(frame.width, frame.height));
  const maxScale = Math.max(1, MAX_FRAME_SIZE / Math.max(frame.width, frame.height));
  // The minimum of text is a font size, which `scaleFrame` enforces.
  return scaleFrame(frame, clampValue(scale, frame.kind === 'text' ? 0 : minScale, maxScale));
}

export function moveFrame(frame: Frame, offset: Point, snap: SnapSettings): TransformResult {
  'worklet';
  const moved = translateFrame(frame, offset);
  const bounds = getFrameBounds(moved);
  const snapped = translateFrame(moved, {
    x: findSnapOffset(bounds, 'x', snap) ?? 0,
    y: findSnapOffset(bounds, 'y', snap) ?? 0,
  });
  return { frame: snapped, guides: findGuides(getFrameBounds(snapped), ['x', 'y'], snap.targets) };
}

/** Rotates by the angle that one pointer has swept about the frame's center. */
export function rotateFrame(frame: Frame, { from, to }: Drag, snapThreshold: number): Frame {
  'worklet';
  const rotation = frame.rotation + getAngle(frame, to[0]) - getAngle(frame, from[0]);
  return { ...frame, rotation: snapRotation(rotation, getDistance(frame, to[0]), snapThreshold) };
}

/** Scales, rotates and moves a frame so that the point between two pointers stays between them. */
export function pinchFrame(frame: Frame, drag: Drag, snapThreshold: number): Frame {
  'worklet';
  const { from, to } = drag;
  const sweptAngle = getAngle(to[0], to[1]) - getAngle(from[0], from[1]);
  const radius = getDistance(to[0], to[1]) / 2;
  // Every pinch has a small `sweptAngle`, which must not change the rotation.
  const rotation = isWithinSnapAngle(sweptAngle, radius, snapThreshold / 2)
    ? frame.rotation
    : snapRotation(frame.rotation + sweptAngle, radius, snapThreshold);
  const pinched = { ...scaleFrameWithinLimits(frame, getDragScale(drag)), rotation };
  const localPivot = convertToLocalPoint(frame, getCentroid(from));
  const pivot = convertFromLocalPoint(
    pinched,
    scaleVector(localPivot, pinched.width / frame.width)
  );
  return translateFrame(pinched, subtractVectors(getCentroid(to), pivot));
}
