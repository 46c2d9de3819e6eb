import { PALETTE } from './palette';
import {
  fillCircle,
  fillPath,
  type Point,
  repeatRadially,
  strokePath,
  transformMarkup,
} from './svg';

// Each motif is about 100 pixels wide and centered on the origin.

export type DrawMotif = (color: string) => string;

export function positionMotif(markup: string, [x, y]: Point, size: number, rotation = 0): string {
  return transformMarkup(`translate(${x} ${y}) rotate(${rotation}) scale(${size / 100})`, markup);
}

export function drawHeart(color: string): string {
  return fillPath(
    'M0 44C-14 32-50 10-50-17C-50-47-12-54 0-25C12-54 50-47 50-17C50 10 14 32 0 44Z',
    color
  );
}

export function drawSparkle(color: string): string {
  return fillPath('M0-56C4-16 12-5 46 0C12 5 4 16 0 56C-4 16-12 5-46 0C-12-5-4-16 0-56Z', color);
}

export function drawDaisy(color: string): string {
  const petal = fillPath('M0-6C-15-26-13-50 0-50C13-50 15-26 0-6Z', color);
  return repeatRadially(9, petal) + fillCircle([0, 0], 13, PALETTE.gold);
}

export function drawSun(color: string): string {
  return fillCircle([0, 0], 24, color) + repeatRadially(12, strokePath('M0-35V-50', color, 5));
}

export function drawLineArrow(color: string): string {
  return strokePath('M-46 0H46M16-30L46 0L16 30', color, 10);
}

export function drawAirplane(color: string): string {
  const half = fillPath('M-1-54C5-54 7-44 7-36V-16L52 10V21L7 8V33L20 44V52L-1 46Z', color);
  return transformMarkup('rotate(45)', half + transformMarkup('scale(-1 1)', half));
}

export function drawCup(color: string): string {
  const lines =
    'M28-2H36C52-2 50 22 26 22M-42 48H36M-16-24C-26-36-8-40-16-52M8-24C-2-36 16-40 8-52';
  return fillPath('M-38-12H30V8C30 48-38 48-38 8Z', color) + strokePath(lines, color, 6);
}

export function drawBookmark(color: string): string {
  return strokePath('M-28-38H28V40L0 18L-28 40Z', color, 10);
}
