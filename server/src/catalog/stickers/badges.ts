import {
  type DrawMotif,
  drawAirplane,
  drawCup,
  drawDaisy,
  drawHeart,
  drawLineArrow,
  drawSparkle,
  drawSun,
  positionMotif,
} from '../../drawing/motifs';
import { type ColorName, PALETTE } from '../../drawing/palette';
import { fillCircle, repeatRadially } from '../../drawing/svg';
import { drawCircularText } from '../../drawing/text';
import type { StickerEntry } from '../catalogTypes';
import { createStickerEntry } from './stickerDesign';

const BADGE_RADIUS = 164;
/** The text repeats until the circle holds about this many characters. */
const CHARACTERS_PER_CIRCLE = 28;

interface Badge {
  text: string;
  drawMotif: DrawMotif;
  base: ColorName;
  ink: ColorName;
  themes?: string;
}

const BADGES: Badge[] = [
  { text: 'Swipe', drawMotif: drawLineArrow, base: 'gold', ink: 'black', themes: 'featured' },
  { text: 'Summer days', drawMotif: drawSun, base: 'butter', ink: 'terracotta', themes: 'summer' },
  { text: 'With love', drawMotif: drawHeart, base: 'blush', ink: 'red', themes: 'love' },
  { text: 'Travel diary', drawMotif: drawAirplane, base: 'sky', ink: 'navy', themes: 'travel' },
  { text: 'Coffee club', drawMotif: drawCup, base: 'beige', ink: 'brown', themes: 'coffee' },
  { text: 'Birthday', drawMotif: drawSparkle, base: 'lilac', ink: 'navy', themes: 'birthday' },
  { text: 'Our wedding', drawMotif: drawHeart, base: 'green', ink: 'cream', themes: 'wedding' },
  { text: 'In full bloom', drawMotif: drawDaisy, base: 'pink', ink: 'white', themes: 'spring' },
  { text: 'Brand new', drawMotif: drawSparkle, base: 'red', ink: 'cream' },
];

function drawBadge({ text, drawMotif, ink }: Badge, color: string): string {
  const phrase = `${text.toUpperCase()} • `;
  const circularText = phrase.repeat(Math.round(CHARACTERS_PER_CIRCLE / phrase.length));
  return [
    fillCircle([0, 0], BADGE_RADIUS, color),
    repeatRadially(22, fillCircle([0, BADGE_RADIUS - 10], 26, color)),
    drawCircularText(circularText, { font: 'sans', size: 34 }, 116, PALETTE[ink]),
    positionMotif(drawMotif(PALETTE[ink]), [0, 0], 124),
  ].join('');
}

export function getBadgeEntries(): StickerEntry[] {
  return BADGES.map((badge) =>
    createStickerEntry('badge', 'label seal round', {
      title: `${badge.text} badge`,
      name: badge.text,
      themes: badge.themes,
      colors: [badge.base],
      drawMarkup: (color) => drawBadge(badge, color),
    })
  );
}
