import { createNoise } from '../../drawing/noise';
import { PALETTE } from '../../drawing/palette';
import { addShadow, cutHoles, drawGrain, getTornEdge } from '../../drawing/paper';
import { fillWithPattern, type Pattern } from '../../drawing/patterns';
import {
  fillCircle,
  fillPath,
  getPolygonPath,
  mapRange,
  type Point,
  repeatMarkup,
  strokePath,
  transformMarkup,
} from '../../drawing/svg';
import type { StickerEntry } from '../catalogTypes';
import { createStickerEntry, type StickerDesign } from './stickerDesign';

const FIBER_COLOR = '#FFFDF8';
/** The mean width of the white core that a tear exposes, in pixels. */
const FIBER_WIDTH = 10;

interface Sheet {
  /** Clockwise. Edge `i` runs from corner `i` to the next. */
  corners: Point[];
  straightEdgeIndexes?: number[];
  pattern?: Pattern;
}

/** Edges 0 to 3 are the top, right, bottom and left. */
function getRectCorners(width: number, height: number): Point[] {
  const [x, y] = [width / 2, height / 2];
  return [
    [-x, -y],
    [x, -y],
    [x, y],
    [-x, y],
  ];
}

/** Moves a torn edge outward by a varying width. */
function getFiberEdge(edge: Point[], start: Point, end: Point): Point[] {
  const angle = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const getNoise = createNoise(`fiber ${start}`, 5);
  return edge.map(([x, y], index) => {
    const width = Math.max(FIBER_WIDTH * (1 + getNoise(index / 34)), 1.5);
    return [x + Math.sin(angle) * width, y - Math.cos(angle) * width];
  });
}

function drawSheet(color: string, { corners, straightEdgeIndexes = [], pattern }: Sheet): string {
  const edges = corners.map((start, index) => {
    const end = corners[(index + 1) % corners.length];
    if (straightEdgeIndexes.includes(index)) {
      return { face: [start, end], fiber: [start, end] };
    }
    const face = getTornEdge(start, end, { seed: color + start, amplitude: 15, wavelength: 105 });
    return { face, fiber: getFiberEdge(face, start, end) };
  });
  const facePath = getPolygonPath(edges.flatMap(({ face }) => face));
  return [
    fillPath(getPolygonPath(edges.flatMap(({ fiber }) => fiber)), FIBER_COLOR),
    fillPath(facePath, color),
    pattern ? fillWithPattern(facePath, pattern) : '',
    drawGrain(facePath),
  ].join('');
}

function drawNotebookPage(color: string): string {
  const page = drawSheet(color, {
    corners: getRectCorners(520, 560),
    straightEdgeIndexes: [0, 1, 3],
    pattern: { name: 'lines', color: PALETTE.sky, period: 52 },
  });
  const holes = repeatMarkup(10, (index) => {
    const y = index * 52 - 244;
    return (
      fillCircle([-232, y], 11, '#000') +
      strokePath(`M-232 ${y}l-30 ${(index % 3) * 3 - 3}`, '#000', 7)
    );
  });
  const margin = strokePath('M-180-279V250', PALETTE.pink, 2);
  return transformMarkup('rotate(3)', cutHoles(page + margin, holes));
}

interface PaperDesign extends StickerDesign {
  /** Has no shadow, so that its straight edges lie exactly on those of a slide. */
  isFlush?: boolean;
}

const DESIGNS: PaperDesign[] = [
  {
    title: 'Torn paper scrap',
    themes: 'featured paper',
    colors: ['kraft', 'cream', 'blush', 'sage', 'black'],
    drawMarkup: (color) =>
      transformMarkup('rotate(-4)', drawSheet(color, { corners: getRectCorners(600, 420) })),
  },
  {
    title: 'Torn notebook paper',
    keywords: 'note lined page journal school',
    themes: 'featured paper',
    colors: ['cream'],
    drawMarkup: drawNotebookPage,
  },
  {
    title: 'Torn paper strip',
    keywords: 'label caption banner',
    themes: 'paper',
    colors: ['cream', 'kraft', 'blush', 'sky', 'black'],
    drawMarkup: (color) => drawSheet(color, { corners: getRectCorners(720, 190) }),
  },
  {
    title: 'Torn grid paper',
    keywords: 'note graph journal',
    themes: 'paper',
    colors: ['cream'],
    drawMarkup: (color) =>
      drawSheet(color, {
        corners: getRectCorners(540, 460),
        straightEdgeIndexes: [0, 3],
        pattern: { name: 'grid', color: PALETTE.sage, period: 40 },
      }),
  },
  {
    title: 'Torn paper corner',
    isFlush: true,
    themes: 'paper',
    colors: ['terracotta', 'cream', 'kraft', 'black'],
    drawMarkup: (color) =>
      drawSheet(color, { corners: getRectCorners(520, 520).slice(1), straightEdgeIndexes: [0, 1] }),
  },
  {
    title: 'Torn paper edge',
    isFlush: true,
    keywords: 'border wide',
    themes: 'paper',
    colors: ['white', 'beige', 'kraft', 'black'],
    drawMarkup: (color) =>
      drawSheet(color, { corners: getRectCorners(1080, 384), straightEdgeIndexes: [1, 2, 3] }),
  },
  {
    title: 'Torn paper circle',
    keywords: 'round',
    themes: 'paper',
    colors: ['sage', 'gold', 'cream'],
    drawMarkup: (color) =>
      drawSheet(color, {
        corners: mapRange(13, (index) => {
          const angle = (2 * Math.PI * index) / 13;
          return [230 * Math.cos(angle), 230 * Math.sin(angle)];
        }),
      }),
  },
];

export function getTornPaperEntries(): StickerEntry[] {
  return DESIGNS.map(({ isFlush, drawMarkup, ...design }) =>
    createStickerEntry('paper', 'ripped scrapbook collage', {
      ...design,
      drawMarkup: isFlush ? drawMarkup : (color) => addShadow(drawMarkup(color)),
    })
  );
}
