import { drawDaisy, positionMotif } from '../../drawing/motifs';
import { addShadow } from '../../drawing/paper';
import { alignToPath, drawPenStrokes } from '../../drawing/pen';
import { fillPath, repeatMarkup, transformMarkup } from '../../drawing/svg';
import type { StickerEntry } from '../catalogTypes';
import { createStickerEntry, type StickerDesign } from './stickerDesign';

/** Each leaf grows from the origin along the x axis. */
const POINTED_LEAF = 'M0 0C24-24 70-24 104 0C70 20 26 22 0 0Z';
const ROUND_LEAF = 'M0-2H24C40-8 44-38 78-38C126-38 128 36 78 36C46 36 40 8 24 2H0Z';

interface Branch {
  stem: string;
  leaf: string;
  leafCount: number;
  /** Length of the lowest leaf, in pixels. */
  leafSize: number;
}

function drawBranch({ stem, leaf, leafCount, leafSize }: Branch, color: string): string {
  const leaves = repeatMarkup(leafCount, (index) => {
    const progress = 0.14 + (0.86 * index) / (leafCount - 1);
    const side = index % 2 === 0 ? 1 : -1;
    const angle = index === leafCount - 1 ? 0 : side * (42 + (index % 3) * 6);
    const shape = fillPath(leaf, color, 1 - (index % 3) * 0.11);
    const size = leafSize * (1 - 0.34 * progress);
    return alignToPath(stem, progress, positionMotif(shape, [0, 0], size, angle));
  });
  return drawPenStrokes(stem, color, 6) + leaves;
}

const DESIGNS: StickerDesign[] = [
  {
    title: 'Olive branch',
    keywords: 'leaf sprig',
    themes: 'featured wedding',
    colors: ['sage', 'green', 'white'],
    drawMarkup: (color) =>
      drawBranch(
        { stem: 'M-110 220C-90 80-20-50 90-150', leaf: POINTED_LEAF, leafCount: 12, leafSize: 130 },
        color
      ),
  },
  {
    title: 'Laurel wreath',
    keywords: 'leaf frame',
    themes: 'wedding',
    colors: ['sage', 'gold', 'white'],
    drawMarkup(color) {
      const stem = 'M-30 250C230 230 320-80 110-220';
      const half = drawBranch({ stem, leaf: POINTED_LEAF, leafCount: 23, leafSize: 92 }, color);
      return half + transformMarkup('scale(-1 1)', half);
    },
  },
  {
    title: 'Eucalyptus',
    keywords: 'leaf sprig branch wedding',
    colors: ['sage', 'green', 'terracotta'],
    drawMarkup: (color) =>
      drawBranch(
        { stem: 'M110 260C0 130-50-50-20-220', leaf: ROUND_LEAF, leafCount: 8, leafSize: 112 },
        color
      ),
  },
  {
    title: 'Daisy flower',
    themes: 'flower spring',
    colors: ['white', 'blush', 'lilac'],
    drawMarkup: (color) => addShadow(positionMotif(drawDaisy(color), [0, 0], 320)),
  },
];

export function getBotanicalEntries(): StickerEntry[] {
  return DESIGNS.map((design) => createStickerEntry('botanical', 'plant nature flower', design));
}
