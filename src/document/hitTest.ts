import { getCanvasSize } from '@/document/canvas';
import { type FrameGeometry, type Point, rotateVector, type Size } from '@/document/geometry';
import type { Frame, Project } from '@/document/schema';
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

export function isWithinSize({ x, y }: Point, { width, height }: Size): boolean {
  return x >= 0 && y >= 0 && x <= width && y <= height;
}

/** Returns the frames that are drawn at `point`, front to back. */
export function findFramesAt(project: Project, point: Point, minSize: number): Frame[] {
  return isWithinSize(point, getCanvasSize(project))
    ? project.frames.filter((frame) => containsPoint(frame, point, minSize)).reverse()
    : [];
}
