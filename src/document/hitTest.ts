import { type FrameGeometry, type Point, rotateVector } from '@/document/geometry';
import type { Frame } from '@/document/schema';
import { addVectors, subtractVectors } from '@/document/vectors';

/** Returns `point` relative to the frame's center, along the frame's rotated axes. */
export function convertToLocalPoint(frame: FrameGeometry, point: Point): Point {
  'worklet';
  return rotateVector(subtractVectors(point, frame), -frame.rotation);
}

export function convertFromLocalPoint(frame: FrameGeometry, localPoint: Point): Point {
  'worklet';
  return addVectors(frame, rotateVector(localPoint, frame.rotation));
}

/** A side shorter than `minSize` is extended to it, so that a finger can hit a thin frame. */
export function containsPoint(frame: FrameGeometry, point: Point, minSize: number): boolean {
  'worklet';
  const { x, y } = convertToLocalPoint(frame, point);
  return (
    Math.abs(x) <= Math.max(frame.width, minSize) / 2 &&
    Math.abs(y) <= Math.max(frame.height, minSize) / 2
  );
}

/** Returns the frames at `point`, front to back. */
export function findFramesAt(frames: Frame[], point: Point, minSize: number): Frame[] {
  return frames.filter((frame) => containsPoint(frame, point, minSize)).reverse();
}
