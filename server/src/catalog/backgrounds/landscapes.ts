import { createNoise } from '../../drawing/noise';
import {
  defineLinearGradient,
  fillCircle,
  fillPath,
  getPolygonPath,
  mapRange,
} from '../../drawing/svg';
import type { CatalogEntry } from '../catalogTypes';
import {
  type BackgroundDescription,
  createBackgroundEntry,
  createSvgArtwork,
} from './backgroundDesign';

/** Four carousel slides. */
const LANDSCAPE_SIZE = { width: 4320, height: 1350 };
const THUMBNAIL_AREA = { x: 500, y: 0, width: 2025, height: 1350 };
/** Distance between the points of a ridge, in pixels. */
const POINT_SPACING = 12;

const TERRAINS = {
  mountains: { octaveCount: 5, wavelength: 520, amplitude: 105 },
  hills: { octaveCount: 1, wavelength: 760, amplitude: 125 },
  sea: { octaveCount: 1, wavelength: 210, amplitude: 30 },
};

interface Landscape extends BackgroundDescription {
  terrain: keyof typeof TERRAINS;
  /** From the top to the horizon. */
  skyColors: string[];
  sunColor: string;
  /** From the farthest ridge to the nearest. */
  ridgeColors: string[];
}

const LANDSCAPES: Landscape[] = [
  {
    title: 'Mountain sunset',
    keywords: 'purple orange travel',
    themes: 'featured',
    terrain: 'mountains',
    skyColors: ['#E9878A', '#FBB98B', '#FFE2AE'],
    sunColor: '#FFF4D6',
    ridgeColors: ['#E58F8B', '#B76B8A', '#7C4E7E', '#43335F'],
  },
  {
    title: 'Beige dunes',
    keywords: 'desert sand neutral boho travel',
    themes: 'featured',
    terrain: 'hills',
    skyColors: ['#F3E6D3', '#FBF4E8'],
    sunColor: '#DE8F5F',
    ridgeColors: ['#EBD5B5', '#DFBD94', '#CE9F72', '#B57D54'],
  },
  {
    title: 'Summer sea',
    keywords: 'ocean waves beach blue water',
    themes: 'featured',
    terrain: 'sea',
    skyColors: ['#BFE2F2', '#FDF3DF'],
    sunColor: '#FBCB5E',
    ridgeColors: ['#9AD6DB', '#62B8CE', '#3692BC', '#226AA0'],
  },
  {
    title: 'Green hills',
    keywords: 'sage spring countryside',
    terrain: 'hills',
    skyColors: ['#E3EEE6', '#FBF6E2'],
    sunColor: '#F5D67E',
    ridgeColors: ['#C7D6B2', '#A0BB8F', '#739A70', '#4B7558'],
  },
  {
    title: 'Misty mountains',
    keywords: 'blue fog winter travel',
    terrain: 'mountains',
    skyColors: ['#D3E0EC', '#F6F3EE'],
    sunColor: '#FFFFFF',
    ridgeColors: ['#BFCFDE', '#94ACC5', '#6685A6', '#3B5776'],
  },
  {
    title: 'Moonlit mountains',
    keywords: 'night moon dark navy blue',
    terrain: 'mountains',
    skyColors: ['#0C1330', '#2B3A70', '#6A6AA3'],
    sunColor: '#F6EFD5',
    ridgeColors: ['#434C86', '#2E3768', '#1D244B', '#0E132D'],
  },
  {
    title: 'Pink sunset',
    keywords: 'sea ocean waves pastel',
    terrain: 'sea',
    skyColors: ['#D9BDE8', '#FBC4CF', '#FFE3C8'],
    sunColor: '#FFF8E6',
    ridgeColors: ['#F8BCC0', '#EC9FB6', '#CE88B3', '#A275AE'],
  },
  {
    title: 'Desert sunset',
    keywords: 'terracotta orange autumn fall boho',
    terrain: 'hills',
    skyColors: ['#F2A25F', '#FCDDA4'],
    sunColor: '#FFF3D1',
    ridgeColors: ['#E8935B', '#D06F45', '#A94E36', '#74332B'],
  },
];

function drawLandscape({ title, terrain, skyColors, sunColor, ridgeColors }: Landscape): string {
  const { width, height } = LANDSCAPE_SIZE;
  const { octaveCount, wavelength, amplitude } = TERRAINS[terrain];
  const ridges = ridgeColors.map((color, ridgeIndex) => {
    const getNoise = createNoise(title + color, octaveCount);
    const points = mapRange(width / POINT_SPACING + 1, (index) => {
      const x = index * POINT_SPACING;
      return [x, 760 + ridgeIndex * 145 + getNoise(x / wavelength + ridgeIndex * 0.4) * amplitude];
    });
    return fillPath(getPolygonPath([...points, [width, height], [0, height]]), color);
  });
  return [
    defineLinearGradient('sky', skyColors, [0, 0.62]),
    `<rect width="${width}" height="${height}" fill="url(#sky)"/>`,
    // Here the sun is clear of the dividers of two, three and four slides.
    fillCircle([1880, 520], 165, sunColor),
    ...ridges,
  ].join('');
}

export function getLandscapeEntries(): CatalogEntry[] {
  return LANDSCAPES.map((landscape) =>
    createBackgroundEntry('nature landscape', landscape, {
      ...createSvgArtwork(LANDSCAPE_SIZE, THUMBNAIL_AREA, () => drawLandscape(landscape)),
      format: 'jpeg',
    })
  );
}
