import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { getLuma } from '../../drawing/palette';
import { renderSvg } from '../../drawing/svg';
import type { StickerArtwork } from '../catalogTypes';

/** A search result states its size, so sizes are measured ahead of time by `npm run measure`. */
export const METRICS_FILE_URL = new URL('../../../assets/sticker-metrics.json', import.meta.url);

const DRAWING_AREA = { x: -600, y: -600, width: 1200, height: 1200 };
/** Export pixels for each measured pixel. */
const SAMPLE_SIZE = 4;
const SAMPLES_PER_ROW = DRAWING_AREA.width / SAMPLE_SIZE;
const MIN_VISIBLE_ALPHA = 3;
const MAX_DARK_LUMA = 68;
const MIN_LIGHT_LUMA = 205;
/** The fraction of a sticker's ink that gives it a tone. */
const MIN_TONE_FRACTION = 0.75;

const boundsSchema = z.tuple([z.int(), z.int(), z.int().positive(), z.int().positive()]);
const metricsSchema = boundsSchema.rest(z.enum(['dark', 'light']));

/** `[x, y, width, height]` of the visible pixels, then the tone if there is one. */
type StickerMetrics = z.infer<typeof metricsSchema>;

export type MetricsById = Partial<Record<string, StickerMetrics>>;

export async function readStickerMetrics(): Promise<MetricsById> {
  const json = await readFile(METRICS_FILE_URL, 'utf8');
  return z.record(z.string(), metricsSchema).parse(JSON.parse(json));
}

export async function measureSticker(artwork: StickerArtwork): Promise<StickerMetrics> {
  const size = { width: SAMPLES_PER_ROW, height: SAMPLES_PER_ROW };
  const pixels = await renderSvg(artwork.drawMarkup(), DRAWING_AREA, size).raw().toBuffer();
  const columns = new Set<number>();
  const rows = new Set<number>();
  const ink = { total: 0, dark: 0, light: 0 };
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const alpha = pixels[offset + 3];
    if (alpha >= MIN_VISIBLE_ALPHA) {
      const luma = getLuma(pixels[offset], pixels[offset + 1], pixels[offset + 2]);
      columns.add((offset / 4) % SAMPLES_PER_ROW);
      rows.add(Math.floor(offset / 4 / SAMPLES_PER_ROW));
      ink.total += alpha;
      ink.dark += luma <= MAX_DARK_LUMA ? alpha : 0;
      ink.light += luma >= MIN_LIGHT_LUMA ? alpha : 0;
    }
  }
  if (ink.total === 0) {
    throw new Error(`sticker ${artwork.id} has no visible pixel`);
  }
  const [left, top] = [Math.min(...columns), Math.min(...rows)];
  return [
    DRAWING_AREA.x + left * SAMPLE_SIZE,
    DRAWING_AREA.y + top * SAMPLE_SIZE,
    (Math.max(...columns) - left + 1) * SAMPLE_SIZE,
    (Math.max(...rows) - top + 1) * SAMPLE_SIZE,
    ...(['dark', 'light'] as const).filter((tone) => ink[tone] / ink.total >= MIN_TONE_FRACTION),
  ];
}
