import { getStroke } from 'perfect-freehand';
import { svgPathProperties } from 'svg-path-properties';
import { fillPath, getPolygonPath, mapRange, transformMarkup } from './svg';

/** Distance between samples of a path, in pixels. */
const SAMPLE_SPACING = 2;

function drawSubpath(path: string, color: string, size: number): string {
  const properties = new svgPathProperties(path);
  const length = properties.getTotalLength();
  const stepCount = Math.ceil(length / SAMPLE_SPACING);
  const points = mapRange(stepCount + 1, (index) => {
    const progress = index / stepCount;
    const pressure = 0.3 + 0.36 * Math.sin(Math.PI * progress ** 0.8) + 0.04 * Math.sin(index / 22);
    return { ...properties.getPointAtLength(length * progress), pressure };
  });
  const outline = getStroke(points, {
    size,
    thinning: 0.75,
    smoothing: 0.1,
    streamline: 0.3,
    simulatePressure: false,
    last: true,
  });
  return fillPath(getPolygonPath(outline), color);
}

/** Draws each subpath (an absolute `M` starts one) as a pen stroke that swells and tapers. */
export function drawPenStrokes(path: string, color: string, size = 12): string {
  const subpaths = path.match(/M[^M]+/g) ?? [];
  return subpaths.map((subpath) => drawSubpath(subpath, color, size)).join('');
}

/** Puts `markup` at `progress` (0..1) along `path`, with its x axis along the path. */
export function alignToPath(path: string, progress: number, markup: string): string {
  const properties = new svgPathProperties(path);
  const { x, y, tangentX, tangentY } = properties.getPropertiesAtLength(
    properties.getTotalLength() * progress
  );
  const degrees = (Math.atan2(tangentY, tangentX) * 180) / Math.PI;
  return transformMarkup(`translate(${x} ${y}) rotate(${degrees})`, markup);
}

export function drawArrowhead(path: string, color: string): string {
  const head = drawPenStrokes('M-54 -38Q-28 -12 3 0M3 0Q-30 12 -56 36', color);
  return alignToPath(path, 1, head);
}

export function drawPenArrow(path: string, color: string): string {
  return drawPenStrokes(path, color) + drawArrowhead(path, color);
}
