import { type DrawMotif, drawDaisy, drawHeart, drawSparkle, positionMotif } from './motifs';
import { fillCircle, fillPath, repeatMarkup, strokePath } from './svg';

/** Side of the square that each pattern repeats, before scaling. */
const CELL_SIZE = 100;

function drawStaggered(motif: string, firstSize: number, secondSize: number, tilt = 0): string {
  return (
    positionMotif(motif, [25, 25], firstSize, -tilt) +
    positionMotif(motif, [75, 75], secondSize, tilt)
  );
}

const PATTERNS = {
  grid: (color) => fillPath('M0 48H100V52H0ZM48 0H52V100H48Z', color),
  lines: (color) => fillPath('M0 48H100V52H0Z', color),
  'dot grid': (color) => fillCircle([50, 50], 6, color),
  dots: (color) => drawStaggered(fillCircle([0, 0], 50, color), 20, 20),
  stripes: (color) => fillPath('M25 0H75V100H25Z', color),
  'diagonal stripes': (color) => fillPath('M0 0H50L0 50ZM100 0V50L50 100H0Z', color),
  checkers: (color) => fillPath('M0 0H50V100H100V50H0Z', color),
  gingham: (color) =>
    fillPath('M25 0H75V100H25Z', color, 0.5) + fillPath('M0 25H100V75H0Z', color, 0.5),
  waves: (color) =>
    repeatMarkup(2, (row) =>
      strokePath(`M-50 ${25 + row * 50}q25 22 50 0t50 0t50 0t50 0`, color, 9)
    ),
  arches: (color) =>
    repeatMarkup(3, (index) => {
      const radius = 12 + index * 14;
      return strokePath(`M${50 - radius} 88V54a1 1 0 0 1 ${2 * radius} 0V88`, color, 5);
    }),
  hearts: (color) => drawStaggered(drawHeart(color), 26, 26, 12),
  stars: (color) => drawStaggered(drawSparkle(color), 32, 18),
  daisies: (color) => drawStaggered(drawDaisy(color), 44, 34, 14),
} satisfies Record<string, DrawMotif>;

export type PatternName = keyof typeof PATTERNS;

export interface Pattern {
  name: PatternName;
  color: string;
  /** Distance between repeats, in pixels. */
  period: number;
}

/** A drawing can hold one pattern. */
export function fillWithPattern(path: string, { name, color, period }: Pattern): string {
  return `<pattern id="pattern" patternUnits="userSpaceOnUse" width="${period}" height="${period}"
      viewBox="0 0 ${CELL_SIZE} ${CELL_SIZE}">${PATTERNS[name](color)}</pattern>
    ${fillPath(path, 'url(#pattern)')}`;
}
