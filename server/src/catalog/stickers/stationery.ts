import { drawAirplane, positionMotif } from '../../drawing/motifs';
import { createNoise } from '../../drawing/noise';
import { PALETTE } from '../../drawing/palette';
import { addShadow, cutHoles, drawGrain } from '../../drawing/paper';
import {
  fillCircle,
  fillPath,
  getRectPath,
  repeatMarkup,
  repeatRadially,
  strokePath,
  transformMarkup,
} from '../../drawing/svg';
import { drawCircularText, getTextPath } from '../../drawing/text';
import type { StickerEntry } from '../catalogTypes';
import { createStickerEntry, type StickerDesign } from './stickerDesign';

const HOLE_COLOR = '#000';

function drawInstantFrame(color: string): string {
  const card = getRectPath(560, 680);
  const opening = fillPath('M-244-304H244V200H-244Z', HOLE_COLOR);
  return addShadow(cutHoles(fillPath(card, color) + drawGrain(card), opening));
}

function drawFilmFrame(color: string): string {
  const sprocketRow = repeatMarkup(
    12,
    (index) => `<rect x="${index * 60 - 345}" y="-266" width="30" height="40" rx="7"/>`
  );
  const holes = fillPath(getRectPath(660, 410), HOLE_COLOR) + repeatRadially(2, sprocketRow);
  return cutHoles(fillPath(getRectPath(720, 576), color), holes);
}

function drawPostageStamp(color: string): string {
  const perforation = repeatMarkup(10, (index) =>
    fillCircle([index * 36 - 180, -180], 11, HOLE_COLOR)
  );
  const caption = getTextPath('AIR MAIL', { font: 'sans', size: 26, letterSpacing: 0.3 }, -102);
  const layers = [
    fillPath(getRectPath(360, 360), PALETTE.cream),
    fillPath(getRectPath(296, 296), color),
    fillCircle([40, 0], 62, PALETTE.red),
    fillPath('M-148 60L-70-30L10 62L70 20L148 84V148H-148Z', PALETTE.green),
    fillPath('M-148 104C-60 60 40 140 148 92V148H-148Z', PALETTE.navy),
    fillPath(caption, PALETTE.navy),
    drawGrain(getRectPath(360, 360)),
  ];
  const stamp = cutHoles(layers.join(''), repeatRadially(4, perforation));
  return addShadow(transformMarkup('rotate(5)', stamp));
}

function drawPostmark(color: string): string {
  const rings =
    'M-140 0a140 140 0 1 0 280 0a140 140 0 1 0-280 0M-88 0a88 88 0 1 0 176 0a88 88 0 1 0-176 0';
  const waves = repeatMarkup(4, (row) => `M160 ${row * 36 - 54}q28-22 56 0t56 0t56 0`);
  return [
    strokePath(rings + waves, color, 6),
    drawCircularText('PAR AVION • BY AIR MAIL • ', { font: 'sans', size: 30 }, 103, color),
    positionMotif(drawAirplane(color), [0, 0], 110),
  ].join('');
}

function drawTicket(color: string): string {
  const card = getRectPath(480, 240);
  const style = { font: 'sans', size: 68, letterSpacing: 0.08 } as const;
  const layers = [
    fillPath(card, color),
    strokePath(getRectPath(368, 192), PALETTE.black, 4),
    fillPath(getTextPath('ADMIT', style, -12) + getTextPath('ONE', style, 60), PALETTE.black),
    drawGrain(card),
  ];
  const notches = repeatMarkup(7, (index) =>
    fillCircle([240, index * 40 - 120], index === 3 ? 30 : 10, HOLE_COLOR)
  );
  return transformMarkup('rotate(-8)', cutHoles(layers.join(''), repeatRadially(2, notches)));
}

function drawStickyNote(color: string): string {
  const note = 'M-220-220H220V150Q200 200 140 220H-214Q-222 0-220-220Z';
  const fold = fillPath('M220 150Q200 200 140 220Q164 190 162 158Q194 164 220 150Z', '#000', 0.14);
  return addShadow(transformMarkup('rotate(-3)', fillPath(note, color) + drawGrain(note) + fold));
}

function drawPaperClip(color: string): string {
  const wire = 'M18-60V70a22 22 0 0 1-44 0V-104a34 34 0 0 1 68 0V92a45 45 0 0 1-90 0V-50';
  const highlight = transformMarkup('translate(-1.5 -1)', strokePath(wire, '#FFFFFF90', 2.5));
  return addShadow(transformMarkup('rotate(24)', strokePath(wire, color, 10) + highlight));
}

function drawBrushStroke(color: string): string {
  const getNoise = createNoise(color, 4);
  return repeatMarkup(64, (index) => {
    const taper = (index / 32 - 1) ** 4 * 50;
    const left = -290 + taper + getNoise(index / 9) * 22;
    const right = 270 - taper + getNoise(40 + index / 5) * 48;
    const y = index * 3 - 96;
    const [start, end] = [`${left} ${y + 26}`, `${right} ${y - 22}`];
    return fillPath(`M${start}Q0 ${y - 40} ${end}Q0 ${y - 12} ${start}Z`, color, 0.7);
  });
}

const DESIGNS: StickerDesign[] = [
  {
    title: 'Postage stamp',
    keywords: 'mail postcard vintage',
    themes: 'featured travel',
    colors: ['blush', 'butter'],
    drawMarkup: drawPostageStamp,
  },
  {
    title: 'Instant photo frame',
    keywords: 'polaroid border',
    themes: 'featured',
    colors: ['white', 'black'],
    drawMarkup: drawInstantFrame,
  },
  {
    title: 'Brush stroke',
    keywords: 'paint highlight swatch',
    themes: 'featured',
    colors: ['beige', 'sage', 'blush', 'gold', 'white', 'black'],
    drawMarkup: drawBrushStroke,
  },
  {
    title: 'Film frame',
    keywords: 'negative analog photo border vintage',
    colors: ['black', 'white'],
    drawMarkup: drawFilmFrame,
  },
  {
    title: 'Postmark',
    keywords: 'stamp mail passport vintage',
    themes: 'travel',
    colors: ['white', 'red', 'black'],
    drawMarkup: drawPostmark,
  },
  {
    title: 'Ticket',
    keywords: 'admit one cinema concert vintage',
    colors: ['pink', 'gold'],
    drawMarkup: drawTicket,
  },
  {
    title: 'Sticky note',
    keywords: 'memo',
    themes: 'paper',
    colors: ['butter', 'blush', 'sky'],
    drawMarkup: drawStickyNote,
  },
  { title: 'Paper clip', colors: ['gold', 'pink'], drawMarkup: drawPaperClip },
];

export function getStationeryEntries(): StickerEntry[] {
  return DESIGNS.map((design) => createStickerEntry('stationery', 'scrapbook collage', design));
}
