import { getGradientEntries } from './backgrounds/gradients';
import { getLandscapeEntries } from './backgrounds/landscapes';
import { getPatternEntries } from './backgrounds/patterns';
import { getPhotoEntries, getTintedPaperEntries } from './backgrounds/photos';
import type { Catalog } from './catalogTypes';
import { loadStickerEntries } from './stickers/loadStickerEntries';
import { createStickerImage } from './stickers/stickerImage';
import { readStickerMetrics } from './stickers/stickerMetrics';

/** Lists every image. None is rendered until it is requested. */
export async function loadCatalog(): Promise<Catalog> {
  const [stickers, metricsById] = await Promise.all([loadStickerEntries(), readStickerMetrics()]);
  return {
    sticker: stickers.map((entry) => ({
      ...entry,
      variants: entry.variants.map((artwork) => createStickerImage(artwork, metricsById)),
    })),
    background: [
      ...getPhotoEntries(),
      ...getTintedPaperEntries(),
      ...getGradientEntries(),
      ...getPatternEntries(),
      ...getLandscapeEntries(),
    ],
  };
}
