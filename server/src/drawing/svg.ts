import sharp, { type Sharp } from 'sharp';

export type Point = [x: number, y: number];

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

/** Renders the `viewBox` part of `markup`, stretched to `outputSize`. */
export function renderSvg(markup: string, viewBox: Rect, outputSize: Size): Sharp {
  const { x, y, width, height } = viewBox;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" preserveAspectRatio="none"
    width="${outputSize.width}" height="${outputSize.height}"
    viewBox="${x} ${y} ${width} ${height}">${markup}</svg>`;
  return sharp(Buffer.from(svg));
}

export function mapRange<T>(count: number, createItem: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

export function repeatMarkup(count: number, drawItem: (index: number) => string): string {
  return mapRange(count, drawItem).join('');
}

export function transformMarkup(transform: string, markup: string): string {
  return `<g transform="${transform}">${markup}</g>`;
}

/** Repeats `markup` at equal angles around the origin. */
export function repeatRadially(count: number, markup: string): string {
  return repeatMarkup(count, (index) =>
    transformMarkup(`rotate(${(360 * index) / count})`, markup)
  );
}

export function getPolygonPath(points: number[][]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}

/** Returns a rectangle centered on the origin. */
export function getRectPath(width: number, height: number): string {
  return `M${-width / 2} ${-height / 2}h${width}v${height}h${-width}Z`;
}

export function fillPath(path: string, paint: string, opacity = 1): string {
  return `<path d="${path}" fill="${paint}" fill-opacity="${opacity}"/>`;
}

export function strokePath(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function fillCircle([x, y]: Point, radius: number, paint: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${paint}"/>`;
}

/** Defines a gradient with evenly spaced colors, from the top left corner toward `end` (0..1). */
export function defineLinearGradient(id: string, colors: string[], [x, y]: Point): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`
  );
  return `<linearGradient id="${id}" x2="${x}" y2="${y}">${stops.join('')}</linearGradient>`;
}
