import { type ColorName, PALETTE } from '../../drawing/palette';
import { drawGrain, getTornEdge } from '../../drawing/paper';
import { fillWithPattern, type Pattern } from '../../drawing/patterns';
import {
  defineLinearGradient,
  fillPath,
  getPolygonPath,
  strokePath,
  transformMarkup,
} from '../../drawing/svg';
import type { StickerEntry } from '../catalogTypes';
import { createStickerEntry, type StickerDesign } from './stickerDesign';

const HALF_LENGTH = 200;
const HALF_WIDTH = 58;
const SHEEN_COLORS = ['#FFFFFF30', '#FFFFFF00', '#FFFFFF24', '#0000000C', '#FFFFFF20'];

const WASHI_TAPES: { base: ColorName; pattern: Pattern; themes?: string }[] = [
  {
    base: 'cream',
    pattern: { name: 'gingham', color: PALETTE.red, period: 44 },
    themes: 'featured',
  },
  {
    base: 'sage',
    pattern: { name: 'daisies', color: PALETTE.white, period: 96 },
    themes: 'featured',
  },
  { base: 'blush', pattern: { name: 'hearts', color: PALETTE.red, period: 72 }, themes: 'love' },
  { base: 'sky', pattern: { name: 'grid', color: PALETTE.white, period: 30 } },
  { base: 'navy', pattern: { name: 'stars', color: PALETTE.butter, period: 76 } },
  { base: 'gold', pattern: { name: 'diagonal stripes', color: PALETTE.cream, period: 48 } },
  { base: 'pink', pattern: { name: 'dots', color: PALETTE.white, period: 52 } },
  {
    base: 'lilac',
    pattern: { name: 'checkers', color: PALETTE.cream, period: 58 },
    themes: 'featured',
  },
  { base: 'terracotta', pattern: { name: 'arches', color: PALETTE.cream, period: 58 } },
  { base: 'blue', pattern: { name: 'waves', color: PALETTE.white, period: 58 } },
  { base: 'cream', pattern: { name: 'grid', color: PALETTE.black, period: 30 } },
  { base: 'kraft', pattern: { name: 'dots', color: PALETTE.black, period: 44 } },
  { base: 'green', pattern: { name: 'stripes', color: PALETTE.cream, period: 36 } },
  { base: 'black', pattern: { name: 'checkers', color: PALETTE.white, period: 58 } },
];

/** Draws a translucent strip with torn ends. */
function drawTape(color: string, rotation: number, pattern?: Pattern): string {
  const tear = { amplitude: 9, wavelength: 17 };
  const path = getPolygonPath([
    ...getTornEdge([HALF_LENGTH + 6, -HALF_WIDTH], [HALF_LENGTH - 6, HALF_WIDTH], {
      ...tear,
      seed: `right ${color}`,
    }),
    ...getTornEdge([-HALF_LENGTH, HALF_WIDTH], [-HALF_LENGTH, -HALF_WIDTH], {
      ...tear,
      seed: `left ${color}`,
    }),
  ]);
  const layers = [
    fillPath(path, color),
    pattern ? fillWithPattern(path, pattern) : '',
    defineLinearGradient('sheen', SHEEN_COLORS, [1, 0.15]),
    fillPath(path, 'url(#sheen)'),
    drawGrain(path),
    strokePath(path, '#00000014', 1.5),
  ];
  return transformMarkup(`rotate(${rotation})`, `<g opacity="0.92">${layers.join('')}</g>`);
}

export function getTapeEntries(): StickerEntry[] {
  const plainColors: ColorName[] = ['beige', 'blush', 'kraft', 'white', 'sage', 'butter', 'black'];
  const designs: StickerDesign[] = [
    ...plainColors.map((colorName) => ({
      title: 'Plain masking tape',
      themes: colorName === 'beige' ? 'featured' : undefined,
      // Plain and patterned tapes alternate in the results.
      weight: colorName === 'beige' || colorName === 'blush' ? undefined : 1.1,
      colors: [colorName],
      drawMarkup: (color: string) => drawTape(color, -14),
    })),
    ...WASHI_TAPES.map(({ base, pattern, themes }, index) => ({
      title: `Washi tape with ${pattern.name}`,
      name: pattern.name,
      themes,
      colors: [base],
      drawMarkup: (color: string) => drawTape(color, index % 3 === 1 ? 12 : -14, pattern),
    })),
    {
      title: 'Crossed masking tape',
      colors: ['beige'],
      drawMarkup: (color) =>
        transformMarkup('scale(0.8)', drawTape(color, 40) + drawTape(color, -42)),
    },
  ];
  return designs.map((design) => createStickerEntry('tape', 'washi scrapbook collage', design));
}
