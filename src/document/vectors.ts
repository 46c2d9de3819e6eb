import type { Point } from '@/document/geometry';

export function addVectors(first: Point, second: Point): Point {
  'worklet';
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractVectors(first: Point, second: Point): Point {
  'worklet';
  return { x: first.x - second.x, y: first.y - second.y };
}

export function scaleVector(vector: Point, factor: number): Point {
  'worklet';
  return { x: vector.x * factor, y: vector.y * factor };
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the direction from `origin` to `target`, in degrees clockwise from the x axis. */
export function getAngle(origin: Point, target: Point): number {
  'worklet';
  return (Math.atan2(target.y - origin.y, target.x - origin.x) * 180) / Math.PI;
}

export function getCentroid(points: Point[]): Point {
  'worklet';
  return scaleVector(points.reduce(addVectors), 1 / points.length);
}

/** The positions of one or two pointers at the start of a gesture and now. */
export interface Drag {
  from: Point[];
  to: Point[];
}

export function getDragOffset({ from, to }: Drag): Point {
  'worklet';
  return subtractVectors(getCentroid(to), getCentroid(from));
}

/** Returns the factor by which two pointers have spread, or 1 for a single pointer. */
export function getDragScale({ from, to }: Drag): number {
  'worklet';
  const startDistance = from.length > 1 ? getDistance(from[0], from[1]) : 0;
  return startDistance > 0 ? getDistance(to[0], to[1]) / startDistance : 1;
}
