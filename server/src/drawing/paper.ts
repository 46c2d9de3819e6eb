import { createNoise } from './noise';
import { mapRange, type Point } from './svg';

/** Distance between the points of a torn edge, in pixels. */
const POINT_SPACING = 2;

interface TearOptions {
  seed: string;
  /** Both in pixels. */
  amplitude: number;
  wavelength: number;
}

/** Returns the points of a torn line from `start` to `end`. */
export function getTornEdge(start: Point, end: Point, options: TearOptions): Point[] {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const length = Math.hypot(deltaX, deltaY);
  const stepCount = Math.ceil(length / POINT_SPACING);
  const getNoise = createNoise(options.seed, 5);
  return mapRange(stepCount + 1, (index) => {
    const along = index / stepCount;
    // The tear narrows to each end, so that adjacent edges meet in one corner.
    const envelope = Math.min(index / 8, (stepCount - index) / 8, 1);
    const offset = getNoise((along * length) / options.wavelength) * options.amplitude * envelope;
    const across = offset / length;
    return [
      start[0] + deltaX * along - deltaY * across,
      start[1] + deltaY * along + deltaX * across,
    ];
  });
}

/** Draws paper grain over the area of `path`. */
export function drawGrain(path: string): string {
  return `<filter id="grain" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency="0.63 0.81"/>
      <feColorMatrix values="0 0 0 0 0.3  0 0 0 0 0.22  0 0 0 0 0.14  0.3 0 0 0 -0.135"/>
      <feComposite in2="SourceAlpha" operator="in"/>
    </filter>
    <path d="${path}" filter="url(#grain)"/>`;
}

export function addShadow(markup: string): string {
  return `<filter id="shadow" x="-0.2" y="-0.2" width="1.4" height="1.4"
      color-interpolation-filters="sRGB">
      <feDropShadow dx="0" dy="3" stdDeviation="3.5" flood-color="#2B1D10" flood-opacity="0.26"/>
    </filter>
    <g filter="url(#shadow)">${markup}</g>`;
}

/** Removes from `markup` whatever `holes` paints in black. */
export function cutHoles(markup: string, holes: string): string {
  return `<mask id="holes">
      <rect x="-600" y="-600" width="1200" height="1200" fill="#FFF"/>${holes}
    </mask>
    <g mask="url(#holes)">${markup}</g>`;
}
