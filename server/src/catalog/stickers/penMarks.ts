import { drawSparkle, positionMotif } from '../../drawing/motifs';
import type { ColorName } from '../../drawing/palette';
import { drawPenStrokes } from '../../drawing/pen';
import { repeatRadially } from '../../drawing/svg';
import type { StickerEntry } from '../catalogTypes';
import { createStickerEntry, type StickerDesign } from './stickerDesign';

type PenMark = Omit<StickerDesign, 'colors'> & { accentColor: ColorName };

const PEN_MARKS: PenMark[] = [
  {
    title: 'Drawn heart',
    themes: 'featured love',
    accentColor: 'red',
    drawMarkup: (color) =>
      drawPenStrokes(
        'M22 150C-60 90-160 10-140-75C-120-150-20-135 0-45C20-160 140-165 148-75C154 0 60 90-22 160',
        color,
        15
      ),
  },
  {
    title: 'Sparkles',
    keywords: 'star shine magic twinkle',
    themes: 'featured',
    accentColor: 'gold',
    drawMarkup: (color) =>
      positionMotif(drawSparkle(color), [-30, 10], 220) +
      positionMotif(drawSparkle(color), [90, -90], 100) +
      positionMotif(drawSparkle(color), [85, 105], 70),
  },
  {
    title: 'Drawn circle',
    keywords: 'oval highlight',
    accentColor: 'red',
    drawMarkup: (color) =>
      drawPenStrokes(
        `M150-125C0-175-250-110-255 15C-258 135-40 160 100 125C230 92 280 10 235-55
          C190-120 30-140-110-95`,
        color
      ),
  },
  {
    title: 'Underline',
    keywords: 'line swoosh highlight',
    accentColor: 'gold',
    drawMarkup: (color) =>
      drawPenStrokes('M-250 0C-100-32 100-42 250-30M-170 44C-60 20 70 12 180 20', color, 14),
  },
  {
    title: 'Loop scribble',
    keywords: 'line squiggle swirl',
    accentColor: 'pink',
    drawMarkup: (color) =>
      drawPenStrokes(
        `M-250 50${'c70 10 120-40 110-90c-8-36-56-30-54 10c2 40 24 68 58 72'.repeat(4)}`,
        color
      ),
  },
  {
    title: 'Drawn star',
    accentColor: 'gold',
    drawMarkup: (color) =>
      drawPenStrokes(
        `M-95 140Q-50-10 8-150M8-150Q48-10 102 132M102 132Q-20 60-150-40M-150-40Q0-52 152-52
          M152-52Q20 40-108 146`,
        color
      ),
  },
  {
    title: 'Emphasis lines',
    keywords: 'burst accent wow',
    accentColor: 'gold',
    drawMarkup: (color) => drawPenStrokes('M-60 50L-130-20M0 20L-4-100M58 46L126-34', color, 18),
  },
  {
    title: 'Drawn sun',
    keywords: 'sunshine',
    themes: 'summer',
    accentColor: 'gold',
    drawMarkup: (color) =>
      drawPenStrokes('M20-72C-90-90-100 70-4 74C90 76 100-66-14-66', color) +
      repeatRadially(11, drawPenStrokes('M0-104Q6-130 2-160', color)),
  },
  {
    title: 'Drawn flower',
    keywords: 'daisy spring',
    accentColor: 'pink',
    drawMarkup: (color) =>
      drawPenStrokes('M8-32C-42-38-44 32 0 33C42 33 44-30-6-30', color, 10) +
      repeatRadially(6, drawPenStrokes('M-18-42C-90-170 84-176 20-42', color, 10)),
  },
  {
    title: 'Drawn crown',
    keywords: 'queen king',
    themes: 'birthday',
    accentColor: 'gold',
    drawMarkup: (color) =>
      drawPenStrokes(
        `M-115 80L-150-65M-150-65Q-110-20-62 4M-62 4Q-24-44 0-110M0-110Q26-44 64 2
          M64 2Q110-24 148-72M148-72L116 78M-124 84Q0 62 126 82M-104 118Q0 100 108 116`,
        color
      ),
  },
  {
    title: 'Check mark',
    keywords: 'tick done yes',
    accentColor: 'sage',
    drawMarkup: (color) => drawPenStrokes('M-120 0Q-75 40-45 100M-45 100Q20-30 140-120', color, 22),
  },
  {
    title: 'Speech bubble',
    keywords: 'talk comment quote',
    accentColor: 'sky',
    drawMarkup: (color) =>
      drawPenStrokes(
        `M-110 100C-270 50-240-140 0-145C250-148 280 110-30 118M-30 118Q-80 170-146 184
          M-146 184Q-114 146-110 100`,
        color
      ),
  },
];

export function getPenMarkEntries(): StickerEntry[] {
  return PEN_MARKS.map(({ accentColor, ...design }) =>
    createStickerEntry('pen', 'hand drawn doodle', {
      ...design,
      colors: [accentColor, 'white', 'black'],
    })
  );
}
