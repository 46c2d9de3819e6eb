import sharp from 'sharp';
import type { SearchKind, SearchResult } from '@/services/SearchClient';

type FixedImage = Omit<SearchResult, 'url' | 'thumbUrl'> & { color: string };

/** Each image has one solid color, so that a test can find it in an exported slide. */
const FIXED_IMAGES: Record<SearchKind, FixedImage[]> = {
  sticker: [
    { id: 'st_104', title: 'Red sticker', width: 540, height: 270, color: '#DC2828' },
    { id: 'st_105', title: 'Black sticker', width: 270, height: 270, color: '#000', tone: 'dark' },
    { id: 'st_106', title: 'White sticker', width: 270, height: 540, color: '#FFF', tone: 'light' },
    { id: 'st_107', title: 'Oversized sticker', width: 2160, height: 1080, color: '#F0B428' },
  ],
  background: [
    { id: 'bg_201', title: 'Green tile', width: 256, height: 256, color: '#28A050', isTile: true },
    { id: 'bg_202', title: 'Blue panorama', width: 1620, height: 675, color: '#2850DC' },
  ],
};

/** The answer of the fake client and the stand-in server to every query. */
export function getFixedResults(kind: SearchKind, baseUrl: string): SearchResult[] {
  return FIXED_IMAGES[kind].map(({ color: _color, ...result }) => ({
    ...result,
    thumbUrl: `${baseUrl}/thumbnails/${result.id}.png`,
    url: `${baseUrl}/images/${result.id}.png`,
  }));
}

/** Resolves with the PNG at the `url` or `thumbUrl` of a fixed result, or with null. */
export async function renderFixedImage(url: string): Promise<Buffer | null> {
  const images = Object.values(FIXED_IMAGES).flat();
  const image = images.find(({ id }) => url.endsWith(`/${id}.png`));
  if (!image) {
    return null;
  }
  const { width, height, color } = image;
  return sharp({ create: { width, height, channels: 4, background: color } })
    .png()
    .toBuffer();
}
