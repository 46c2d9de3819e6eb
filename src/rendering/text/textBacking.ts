// Gestures call these functions on the UI thread. Worklets are not hoisted: declare before use.

import type { Point, Rect } from '@/document/geometry';
import { TEXT_PADDING } from '@/rendering/text/textLayout';

/** Adjacent lines whose edges differ by less share one edge, in layout units. */
const MIN_STEP_WIDTH = 60;

/** Returns the corners of one side from top to bottom; `sign` is 1 for right and -1 for left. */
function traceSide(lines: Rect[], sign: 1 | -1): Point[] {
  'worklet';
  const steps: { extent: number; top: number; bottom: number }[] = [];
  for (const { x, y, width, height } of lines) {
    const extent = (sign === 1 ? x + width : -x) + TEXT_PADDING.x;
    const step = { extent, top: y - TEXT_PADDING.y, bottom: y + height + TEXT_PADDING.y };
    const previous = steps.pop();
    if (!previous) {
      steps.push(step);
    } else if (Math.abs(extent - previous.extent) < MIN_STEP_WIDTH) {
      steps.push({ ...step, extent: Math.max(extent, previous.extent), top: previous.top });
    } else {
      // The longer line keeps its vertical padding.
      const boundary = extent > previous.extent ? step.top : previous.bottom;
      steps.push({ ...previous, bottom: boundary }, { ...step, top: boundary });
    }
  }
  return steps.flatMap(({ extent, top, bottom }) => [
    { x: sign * extent, y: top },
    { x: sign * extent, y: bottom },
  ]);
}

/** Returns one polygon around each run of non-blank lines, following the lines' widths. */
export function getBackingPolygons(
  lineMetrics: { left: number; width: number; height: number }[]
): Point[][] {
  'worklet';
  const runs: Rect[][] = [[]];
  let y = 0;
  for (const { left, width, height } of lineMetrics) {
    if (width > 0) {
      runs[runs.length - 1].push({ x: left, y, width, height });
    } else {
      runs.push([]);
    }
    y += height;
  }
  return runs
    .filter((lines) => lines.length > 0)
    .map((lines) => [...traceSide(lines, 1), ...traceSide(lines, -1).reverse()]);
}
