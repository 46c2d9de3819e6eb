import { fillWithPattern, type PatternName } from '../../drawing/patterns';
import { fillPath } from '../../drawing/svg';
import type { CatalogEntry } from '../catalogTypes';
import { createBackgroundEntry, createSvgArtwork } from './backgroundDesign';

/** Half a slide's width. Each period divides it, so that the tile repeats without a seam. */
const TILE_SIZE = 540;
const TILE_PATH = `M0 0H${TILE_SIZE}V${TILE_SIZE}H0Z`;
/** A pattern competes with the photos on it, so calmer backgrounds rank first. */
const PATTERN_WEIGHT = 0.91;
const THUMBNAIL_AREA = { x: 0, y: 0, width: 504, height: 336 };

type Colorway = [name: string, base: string, ink: string, keywords: string, themes?: string];

interface PatternFamily {
  name: PatternName;
  period: number;
  keywords: string;
  colorways: Colorway[];
}

const PATTERN_FAMILIES: PatternFamily[] = [
  {
    name: 'grid',
    period: 54,
    keywords: 'graph paper',
    colorways: [
      ['Beige', '#F6EFE2', '#D6C5A9', 'cream neutral', 'featured'],
      ['Pink', '#F9D9DA', '#FFFFFF', 'blush pastel'],
      ['Green', '#35604B', '#6E957F', 'dark mat'],
      ['White', '#FFFFFF', '#C9D6E4', 'minimal school'],
      ['Blue', '#2D5BA8', '#7C9FD8', 'blueprint cobalt'],
      ['Black', '#19191B', '#45454A', 'dark minimal'],
      ['Sage', '#C3CFB8', '#F1F4EA', 'green pastel'],
      ['Lilac', '#DED3F2', '#FFFFFF', 'purple pastel'],
    ],
  },
  {
    name: 'dot grid',
    period: 54,
    keywords: 'journal paper',
    colorways: [
      ['Cream', '#FAF5EA', '#B5A78F', 'beige neutral'],
      ['Black', '#1C1B1A', '#77726B', 'dark'],
      ['Kraft', '#C9A67E', '#FBF3E4', 'brown tan'],
      ['Blue', '#DCE9F5', '#6F97C4', 'pastel'],
    ],
  },
  {
    name: 'lines',
    period: 60,
    keywords: 'lined ruled paper school',
    colorways: [
      ['Notebook', '#FDFBF4', '#B3CCE3', 'white'],
      ['Yellow', '#FBF0B4', '#A9BFB8', 'notepad'],
    ],
  },
  {
    name: 'gingham',
    period: 108,
    keywords: 'plaid picnic',
    colorways: [
      ['Pink', '#FFF7F5', '#F2A2B3', 'pastel', 'featured'],
      ['Red', '#FFF8EE', '#DC4433', 'summer'],
      ['Sage', '#FAF9EF', '#9DB38E', 'green spring'],
      ['Blue', '#FBFDFF', '#8FB6DE', 'pastel'],
      ['Beige', '#FCF8F0', '#D5BC98', 'neutral'],
      ['Yellow', '#FFFDF3', '#F3CE5E', 'lemon summer'],
    ],
  },
  {
    name: 'checkers',
    period: 180,
    keywords: 'checkerboard checkered retro',
    colorways: [
      ['Beige', '#F8F1E4', '#DDC7A6', 'neutral'],
      ['Lilac', '#F8F2E6', '#C9B8E6', 'purple pastel', 'featured'],
      ['Pink', '#FBD3D8', '#F0786A', 'coral'],
      ['Black', '#F6F1E7', '#1F1B18', 'white'],
      ['Green', '#F3F1E2', '#7FA281', 'sage'],
    ],
  },
  {
    name: 'stripes',
    period: 108,
    keywords: 'striped cabana',
    colorways: [
      ['Blue', '#FBF8F0', '#8DB4DD', 'summer beach', 'featured'],
      ['Yellow', '#FFFAEC', '#F6D36B', 'summer beach'],
      ['Pink', '#FCE4E4', '#F3A9B8', 'candy birthday'],
      ['Beige', '#FAF5EB', '#E5D5BB', 'neutral'],
      ['Green', '#F8F5E9', '#5E8768', 'forest'],
    ],
  },
  {
    name: 'diagonal stripes',
    period: 135,
    keywords: 'striped',
    colorways: [['Red', '#FFF8EE', '#D6453A', 'candy christmas']],
  },
  {
    name: 'dots',
    period: 135,
    keywords: 'polka spots',
    colorways: [
      ['Black', '#F8F2E6', '#1F1B18', 'cream'],
      ['Pink', '#F6BFC8', '#FFFFFF', 'pastel birthday'],
      ['Brown', '#6F4A33', '#F1E3D0', 'coffee'],
    ],
  },
  {
    name: 'waves',
    period: 135,
    keywords: 'wavy retro',
    colorways: [
      ['Blue', '#EAF3FA', '#6FA3D8', 'sea summer'],
      ['Orange', '#FCE3C8', '#F08F56', 'groovy'],
      ['Lilac', '#CDBDEB', '#FBF6FF', 'purple pastel'],
    ],
  },
  {
    name: 'arches',
    period: 135,
    keywords: 'boho rainbow',
    colorways: [
      ['Terracotta', '#C9714D', '#F3D9BF', 'orange autumn fall'],
      ['Beige', '#F4EBDC', '#D6BD9A', 'neutral'],
    ],
  },
  {
    name: 'hearts',
    period: 180,
    keywords: 'love valentine',
    colorways: [
      ['Pink', '#FAD7D7', '#DC4433', 'red'],
      ['Red', '#C9302C', '#FAD0CF', 'cherry'],
      ['Cream', '#EFE3D0', '#FFFFFF', 'beige wedding'],
    ],
  },
  {
    name: 'stars',
    period: 180,
    keywords: 'sparkle',
    colorways: [
      ['Navy', '#1B2848', '#F1D58A', 'night sky dark blue', 'featured'],
      ['Gold', '#FAF4E6', '#D9A93F', 'cream christmas party'],
    ],
  },
  {
    name: 'daisies',
    period: 270,
    keywords: 'flower floral spring',
    colorways: [
      ['Sage', '#A7B89B', '#FFFDF6', 'green', 'featured'],
      ['Pink', '#F4BFC4', '#FFFDF6', 'pastel'],
      ['Blue', '#A9C8E6', '#FFFDF6', 'pastel'],
    ],
  },
];

function createPatternEntry(family: PatternFamily, colorway: Colorway): CatalogEntry {
  const [colorName, base, ink, keywords, themes] = colorway;
  const { name, period } = family;
  const artwork = createSvgArtwork(
    { width: TILE_SIZE, height: TILE_SIZE },
    THUMBNAIL_AREA,
    () => fillPath(TILE_PATH, base) + fillWithPattern(TILE_PATH, { name, period, color: ink })
  );
  return createBackgroundEntry(
    `${name} pattern`,
    {
      title: `${colorName} ${name}`,
      keywords: `${family.keywords} ${keywords}`,
      themes,
      weight: PATTERN_WEIGHT,
    },
    { ...artwork, format: 'png', isTile: true }
  );
}

export function getPatternEntries(): CatalogEntry[] {
  return PATTERN_FAMILIES.flatMap((family) =>
    family.colorways.map((colorway) => createPatternEntry(family, colorway))
  );
}
