import { getSlideRect } from '@/document/canvas';
import { SLIDE_WIDTH_PX } from '@/document/formats';
import { convertToRadians, EPSILON, getFrameBounds, type Rect } from '@/document/geometry';
import type { Project } from '@/document/schema';
import { createRange } from '@/utils/createRange';

export type Axis = 'x' | 'y';

/** The line on which the `axis` coordinate equals `position`. */
export interface Guide {
  axis: Axis;
  position: number;
}

export interface SnapSettings {
  /** A frame snaps to the edges and center lines of these rectangles. */
  targets: Rect[];
  /** In slide widths. */
  threshold: number;
}

/** A story viewer's own controls cover about this much of the top and of the bottom. */
export const STORY_INSET_PX = 250;
export const ROTATION_STEP = 45;
/** Keeps the angles near a step available when the pointer is close to the pivot. */
const MAX_SNAP_ANGLE = 6;

/** Returns the slides, their safe areas in a story, and the bounds of the other frames. */
export function getSnapTargets(project: Project, frameId: string | undefined): Rect[] {
  const slides = createRange(project.slideCount).map((index) => getSlideRect(project, index));
  const inset = STORY_INSET_PX / SLIDE_WIDTH_PX;
  const safeAreas = slides.map((rect) => ({ ...rect, y: inset, height: rect.height - 2 * inset }));
  const frames = project.frames.filter((frame) => frame.id !== frameId).map(getFrameBounds);
  return [...slides, ...(project.format === 'story' ? safeAreas : []), ...frames];
}

function getSnapLines(rect: Rect, axis: Axis): number[] {
  'worklet';
  const length = axis === 'x' ? rect.width : rect.height;
  return [rect[axis], rect[axis] + length / 2, rect[axis] + length];
}

function getNearestOffset(position: number, axis: Axis, targets: Rect[]): number {
  'worklet';
  let nearestOffset = Number.POSITIVE_INFINITY;
  for (const target of targets) {
    for (const line of getSnapLines(target, axis)) {
      if (Math.abs(line - position) < Math.abs(nearestOffset)) {
        nearestOffset = line - position;
      }
    }
  }
  return nearestOffset;
}

/** Returns the shortest move along `axis` that aligns `rect` with a target, if one is in range. */
export function findSnapOffset(rect: Rect, axis: Axis, snap: SnapSettings): number | null {
  'worklet';
  const [offset] = getSnapLines(rect, axis)
    .map((position) => getNearestOffset(position, axis, snap.targets))
    .sort((first, second) => Math.abs(first) - Math.abs(second));
  return Math.abs(offset) <= snap.threshold ? offset : null;
}

/** Returns the edges and center lines of `rect` that are aligned with a target. */
export function findGuides(rect: Rect, axes: Axis[], targets: Rect[]): Guide[] {
  'worklet';
  return axes.flatMap((axis) =>
    getSnapLines(rect, axis)
      .filter((position, index, positions) => positions.indexOf(position) === index)
      .filter((position) => Math.abs(getNearestOffset(position, axis, targets)) < EPSILON)
      .map((position) => ({ axis, position }))
  );
}

/** Returns the equivalent angle above -180 and up to 180. */
export function normalizeAngle(degrees: number): number {
  'worklet';
  return degrees - 360 * Math.ceil((degrees - 180) / 360);
}

/** Whether a pointer at `radius` from the pivot travels at most `threshold` to turn `degrees`. */
export function isWithinSnapAngle(degrees: number, radius: number, threshold: number): boolean {
  'worklet';
  const angle = Math.abs(normalizeAngle(degrees));
  return angle <= MAX_SNAP_ANGLE && convertToRadians(angle) * radius <= threshold;
}

/** Returns the nearest 45° step if it is in range, and otherwise the nearest whole degree. */
export function snapRotation(degrees: number, radius: number, threshold: number): number {
  'worklet';
  const step = Math.round(degrees / ROTATION_STEP) * ROTATION_STEP;
  const isInRange = isWithinSnapAngle(degrees - step, radius, threshold);
  return normalizeAngle(isInRange ? step : Math.round(degrees));
}
