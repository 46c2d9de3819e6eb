// Gestures call these functions on the UI thread. Worklets are not hoisted: declare before use.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle; `x` and `y` are its top left corner. */
export interface Rect extends Point, Size {}

/** A rotated rectangle; `x` and `y` are its center, and `rotation` is in degrees clockwise. */
export interface FrameGeometry extends Point, Size {
  rotation: number;
}

/** Tolerance for comparing canvas coordinates: about a thousandth of an export pixel. */
export const EPSILON = 1e-6;

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function convertToRadians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}

/** Rotates `vector` clockwise about the origin (y points down). */
export function rotateVector(vector: Point, degrees: number): Point {
  'worklet';
  const cosine = Math.cos(convertToRadians(degrees));
  const sine = Math.sin(convertToRadians(degrees));
  return { x: vector.x * cosine - vector.y * sine, y: vector.x * sine + vector.y * cosine };
}

/** Returns the axis-aligned bounds of the rotated frame. */
export function getFrameBounds(frame: FrameGeometry): Rect {
  'worklet';
  const horizontal = rotateVector({ x: frame.width, y: 0 }, frame.rotation);
  const vertical = rotateVector({ x: 0, y: frame.height }, frame.rotation);
  const width = Math.abs(horizontal.x) + Math.abs(vertical.x);
  const height = Math.abs(horizontal.y) + Math.abs(vertical.y);
  return { x: frame.x - width / 2, y: frame.y - height / 2, width, height };
}

/** Null, which is an empty intersection, has an area of 0. */
export function getArea(size: Size | null): number {
  'worklet';
  return size ? size.width * size.height : 0;
}

/** Returns the overlap of two rectangles, or null when it has no area. */
export function intersectRects(first: Rect, second: Rect): Rect | null {
  'worklet';
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > EPSILON && height > EPSILON ? { x, y, width, height } : null;
}

export function convertToGeometry({ x, y, width, height }: Rect, rotation = 0): FrameGeometry {
  return { x: x + width / 2, y: y + height / 2, width, height, rotation };
}
