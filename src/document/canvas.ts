import { getSlideHeight, SLIDE_WIDTH_PX } from '@/document/formats';
import {
  clampValue,
  EPSILON,
  type FrameGeometry,
  getFrameBounds,
  type Point,
  type Rect,
  type Size,
} from '@/document/geometry';
import type { Project } from '@/document/schema';

export type CanvasSettings = Pick<Project, 'format' | 'slideCount'>;

export function getCanvasSize(canvas: CanvasSettings): Size {
  return { width: canvas.slideCount, height: getSlideHeight(canvas.format) };
}

export function assertSlideIndex({ slideCount }: CanvasSettings, slideIndex: number): void {
  if (!Number.isInteger(slideIndex) || slideIndex < 0 || slideIndex >= slideCount) {
    throw new RangeError(`slideIndex ${slideIndex} is out of range for slideCount ${slideCount}`);
  }
}

export function getSlideRect(canvas: CanvasSettings, slideIndex: number): Rect {
  assertSlideIndex(canvas, slideIndex);
  return { x: slideIndex, y: 0, width: 1, height: getSlideHeight(canvas.format) };
}

export function getSlideCenter(canvas: CanvasSettings, slideIndex: number): Point {
  const rect = getSlideRect(canvas, slideIndex);
  return { x: rect.x + rect.width / 2, y: rect.height / 2 };
}

/** Returns the index of the slide that holds `x`, or of the nearest slide. */
export function getSlideIndexAt({ slideCount }: CanvasSettings, x: number): number {
  'worklet';
  return clampValue(Math.floor(x + EPSILON), 0, slideCount - 1);
}

/** Returns the nearest center at which a span lies inside 0..`limit`, or covers it if longer. */
function clampSpanCenter(center: number, length: number, limit: number): number {
  const slack = Math.abs(limit - length) / 2;
  return clampValue(center, limit / 2 - slack, limit / 2 + slack);
}

export function clampFrameHorizontally<T extends FrameGeometry>(frame: T, slideCount: number): T {
  return { ...frame, x: clampSpanCenter(frame.x, getFrameBounds(frame).width, slideCount) };
}

export function clampFrameToCanvas<T extends FrameGeometry>(frame: T, canvas: CanvasSettings): T {
  const y = clampSpanCenter(frame.y, getFrameBounds(frame).height, getSlideHeight(canvas.format));
  return clampFrameHorizontally({ ...frame, y }, canvas.slideCount);
}

/** Frames on one slide keep their order. */
export function sortBySlide<T extends Point>(canvas: CanvasSettings, frames: T[]): T[] {
  return [...frames].sort(
    (first, second) => getSlideIndexAt(canvas, first.x) - getSlideIndexAt(canvas, second.x)
  );
}

/** `EPSILON` rounds two computations of one half-pixel edge the same way. */
export function roundToPixel(slideWidths: number): number {
  'worklet';
  return Math.round((slideWidths + EPSILON) * SLIDE_WIDTH_PX);
}
