import type { ColorName } from '../../drawing/palette';
import { drawArrowhead, drawPenArrow, drawPenStrokes } from '../../drawing/pen';
import { strokePath } from '../../drawing/svg';
import type { StickerEntry } from '../catalogTypes';
import { createStickerEntry } from './stickerDesign';

const ARROW_COLORS: ColorName[] = ['white', 'red', 'black', 'gold'];

interface ArrowDesign {
  title: string;
  themes?: string;
  path: string;
  drawPath?(path: string, color: string): string;
}

function drawDashedArrow(path: string, color: string): string {
  return `<g stroke-dasharray="18 24">${strokePath(path, color, 10)}</g>${drawArrowhead(path, color)}`;
}

const ARROWS: ArrowDesign[] = [
  {
    title: 'Loop arrow',
    themes: 'featured',
    path: 'M-210 90C-120 120 30 70 30-30C30-105-70-100-66-25C-60 70 110 60 210-60',
  },
  { title: 'Curved arrow', themes: 'featured', path: 'M-190 90C-140-60 40-120 190-30' },
  { title: 'Swoop arrow', path: 'M-170-120C-170 40-20 120 180 70' },
  {
    title: 'Curly arrow',
    path: `M-250 50C-180 80-80 40-80-30C-80-90-150-85-146-25C-140 70 60 70 60-30
      C60-90-10-85-6-25C0 60 140 60 250-10`,
  },
  {
    title: 'Dashed arrow',
    themes: 'travel',
    path: 'M-230 110C-200 0-90-50-20-10C50 30 10 110-45 80C-120 30 20-120 220-80',
    drawPath: drawDashedArrow,
  },
  { title: 'Straight arrow', path: 'M-200 14C-90-8 60-10 200 0' },
  {
    title: 'Wavy arrow',
    path: 'M-230 20C-190-60-150-60-120 0S-50 60-20 0S50-50 80-14S150 4 230 0',
  },
  {
    title: 'Down arrow',
    path: 'M-50-200C50-170 90-70 30-30C-30 5-70-55-20-75C60-100 100 60 10 200',
  },
  {
    title: 'Outline arrow',
    path: `M-180-38Q-70-46 44-42M44-42L36-112M36-112Q120-60 190-4M190-4Q120 56 40 108M40 108L44 40
      M44 40Q-70 40-176 50M-176 50L-180-38M-140 26L-112-20M-88 24L-58-22M-34 24L-4-22M22 20L52-22
      M76 28L104-20`,
    drawPath: drawPenStrokes,
  },
  { title: 'Up arrow', path: 'M-130 170C20 170 110 40 90-170' },
  { title: 'Left arrow', path: 'M190 80C150-70-30-110-190-20' },
  {
    title: 'Spiral arrow',
    path: 'M-60 10C-30-10-10 40-50 60C-110 85-150 10-110-45C-50-125 100-100 200 10',
  },
];

export function getArrowEntries(): StickerEntry[] {
  return ARROWS.map(({ path, drawPath = drawPenArrow, ...design }) =>
    createStickerEntry('arrow', 'hand drawn doodle pointer swipe next', {
      ...design,
      colors: ARROW_COLORS,
      drawMarkup: (color) => drawPath(path, color),
    })
  );
}
