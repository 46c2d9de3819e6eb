import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import type { Point } from '@/document/geometry';
import { addVectors, getDistance, scaleVector } from '@/document/vectors';
import type { BoardLayout, Viewport } from '@/features/editor/canvas/viewport/coordinates';
import { clampViewport } from '@/features/editor/canvas/viewport/navigation';
import { SPRING_CONFIG } from '@/theme/motion';

/** Speeds are in points a second. */
const MIN_FLING_SPEED = 120;
const AUTO_SCROLL_SPEED = 380;
/** A fling travels as far as its release velocity would carry it in this time. */
const FLING_PROJECTION_SECONDS = 0.28;
/** A cubic ease-out starts at three times its mean speed. */
const EASE_OUT_START_SLOPE = 3;

/**
 * - `settled`: at rest, or in a spring that a touch does not stop.
 * - `scrolling`: in momentum or auto-scroll, which a touch stops.
 * - `held`: moved or stopped by the current touch, which must release it.
 */
export type ViewportMotion = 'settled' | 'scrolling' | 'held';

export interface AnimatedViewport {
  viewport: SharedValue<Viewport>;
  motion: SharedValue<ViewportMotion>;
}

export function stopScrolling({ viewport, motion }: AnimatedViewport): void {
  'worklet';
  if (motion.get() === 'scrolling') {
    cancelAnimation(viewport);
    motion.set('held');
  }
}

export function springViewport({ viewport, motion }: AnimatedViewport, target: Viewport): void {
  'worklet';
  motion.set('settled');
  viewport.set(withSpring(target, SPRING_CONFIG));
}

/** Scrolls toward the first slide for a `direction` of -1, and toward the last for 1. */
export function startAutoScroll(
  { viewport, motion }: AnimatedViewport,
  direction: number,
  layout: BoardLayout
): void {
  'worklet';
  const start = viewport.get();
  const target = clampViewport({ ...start, x: -direction * Number.MAX_SAFE_INTEGER }, layout);
  const duration = (1000 * getDistance(start, target)) / AUTO_SCROLL_SPEED;
  motion.set('scrolling');
  // Reduce Motion would jump to the end of the canvas, and take the dragged frame there.
  viewport.set(
    withTiming(target, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never })
  );
}

/** Brings the view to rest inside its limits, with momentum, and returns where it will rest. */
export function releaseViewport(
  view: AnimatedViewport,
  velocity: Point,
  layout: BoardLayout
): Viewport {
  'worklet';
  const start = view.viewport.get();
  const clamped = clampViewport(start, layout);
  const speed = Math.hypot(velocity.x, velocity.y);
  if (speed < MIN_FLING_SPEED || clamped.x !== start.x) {
    springViewport(view, clamped);
    return clamped;
  }
  const projected = addVectors(start, scaleVector(velocity, FLING_PROJECTION_SECONDS));
  const target = clampViewport({ ...projected, scale: start.scale }, layout);
  const duration = (1000 * EASE_OUT_START_SLOPE * getDistance(start, target)) / speed;
  view.motion.set('scrolling');
  view.viewport.set(withTiming(target, { duration, easing: Easing.out(Easing.cubic) }));
  return target;
}
