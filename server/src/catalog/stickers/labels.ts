import {
  type DrawMotif,
  drawBookmark,
  drawHeart,
  drawLineArrow,
  drawSparkle,
  positionMotif,
} from '../../drawing/motifs';
import { getContrastColor } from '../../drawing/palette';
import { drawPenArrow } from '../../drawing/pen';
import {
  fillCircle,
  fillPath,
  mapRange,
  repeatMarkup,
  strokePath,
  transformMarkup,
} from '../../drawing/svg';
import { getTextPath, measureText, type TextStyle } from '../../drawing/text';
import type { StickerEntry } from '../catalogTypes';
import { createStickerEntry, type StickerDesign } from './stickerDesign';

const PILL_TEXT_STYLE: TextStyle = { font: 'sans', size: 44, letterSpacing: 0.1 };
const PILL_HEIGHT = 116;
const PILL_PADDING = 48;
const PILL_MOTIF_SIZE = 46;
const PILL_GAP = 22;

function drawPill(text: string, drawMotif: DrawMotif, color: string): string {
  const inkColor = getContrastColor(color);
  const textWidth = measureText(text, PILL_TEXT_STYLE);
  const width = textWidth + PILL_GAP + PILL_MOTIF_SIZE + 2 * PILL_PADDING;
  return [
    `<rect x="${-width / 2}" y="${-PILL_HEIGHT / 2}" width="${width}" height="${PILL_HEIGHT}"
      rx="${PILL_HEIGHT / 2}" fill="${color}"/>`,
    fillPath(getTextPath(text, PILL_TEXT_STYLE, 15, -(PILL_GAP + PILL_MOTIF_SIZE) / 2), inkColor),
    positionMotif(drawMotif(inkColor), [(textWidth + PILL_GAP) / 2, 0], PILL_MOTIF_SIZE),
  ].join('');
}

function drawHandwrittenPrompt(text: string, size: number, color: string): string {
  const lettering = fillPath(getTextPath(text, { font: 'handwriting', size }), color);
  return transformMarkup(
    'rotate(-7)',
    lettering + drawPenArrow('M-160 70C-70 106 70 108 180 74', color)
  );
}

const SWIPE_LABELS: StickerDesign[] = [
  {
    title: 'Handwritten swipe',
    themes: 'featured',
    colors: ['white', 'black', 'red'],
    drawMarkup: (color) => drawHandwrittenPrompt('swipe', 190, color),
  },
  {
    title: 'Swipe button',
    themes: 'featured',
    colors: ['white', 'butter', 'black', 'blush'],
    drawMarkup: (color) => drawPill('SWIPE', drawLineArrow, color),
  },
  {
    title: 'Swipe for more',
    colors: ['white', 'black'],
    drawMarkup: (color) =>
      fillPath(getTextPath('swipe', { font: 'serif', size: 140 }, -20), color) +
      fillPath(getTextPath('FOR MORE', { font: 'sans', size: 36, letterSpacing: 0.4 }, 62), color) +
      strokePath('M-160 112H160M138 94L160 112L138 130', color, 5),
  },
  {
    title: 'Swipe sign',
    colors: ['terracotta', 'black', 'cream'],
    drawMarkup(color) {
      const sign = 'M-190-52H80V-104L200 0L80 104V52H-190Z';
      const lettering = getTextPath('SWIPE', { ...PILL_TEXT_STYLE, size: 66 }, 23, -22);
      return (
        fillPath(sign, color) +
        strokePath(sign, color, 20) +
        fillPath(lettering, getContrastColor(color))
      );
    },
  },
  {
    title: 'Swipe oval',
    colors: ['white', 'black'],
    drawMarkup: (color) =>
      transformMarkup(
        'rotate(-8)',
        strokePath('M-210 0a210 92 0 1 0 420 0a210 92 0 1 0-420 0', color, 5) +
          fillPath(getTextPath('swipe', { font: 'serif', size: 92 }, 22, -40), color) +
          positionMotif(drawLineArrow(color), [126, 0], 56)
      ),
  },
  {
    title: 'Swipe chevrons',
    colors: ['white', 'black', 'gold'],
    drawMarkup: (color) =>
      repeatMarkup(3, (index) => {
        const chevron = strokePath(`M${index * 80 - 110}-64l64 64l-64 64`, color, 22);
        return `<g opacity="${0.4 + index * 0.3}">${chevron}</g>`;
      }),
  },
  {
    title: 'Swipe circle',
    colors: ['lilac', 'white', 'black'],
    drawMarkup: (color) =>
      fillCircle([0, 0], 96, color) +
      positionMotif(drawLineArrow(getContrastColor(color)), [0, 0], 84),
  },
  {
    title: 'Keep swiping',
    colors: ['black', 'white'],
    drawMarkup: (color) => drawHandwrittenPrompt('keep swiping', 112, color),
  },
];

const OTHER_LABELS: StickerDesign[] = [
  {
    title: 'Save for later',
    colors: ['cream', 'black'],
    drawMarkup: (color) => drawPill('SAVE FOR LATER', drawBookmark, color),
  },
  {
    title: 'Link in bio',
    colors: ['sky', 'black'],
    drawMarkup: (color) => drawPill('LINK IN BIO', drawLineArrow, color),
  },
  {
    title: 'New post',
    colors: ['lilac', 'black'],
    drawMarkup: (color) => drawPill('NEW POST', drawSparkle, color),
  },
  {
    title: 'Like and share',
    colors: ['blush', 'black'],
    drawMarkup: (color) => drawPill('LIKE & SHARE', drawHeart, color),
  },
];

function createNumberDesign(value: number): StickerDesign {
  return {
    title: `Number ${value}`,
    keywords: 'step list count',
    colors: ['cream', 'black'],
    drawMarkup: (color) =>
      fillCircle([0, 0], 90, color) +
      fillPath(
        getTextPath(`${value}`, { font: 'serif', size: 108 }, 38, -7),
        getContrastColor(color)
      ),
  };
}

export function getLabelEntries(): StickerEntry[] {
  return [
    ...SWIPE_LABELS.map((design) => ({ ...design, keywords: 'swipe arrow next carousel' })),
    ...OTHER_LABELS,
    ...mapRange(10, (index) => createNumberDesign(index + 1)),
  ].map((design) => createStickerEntry('label', 'text', design));
}
