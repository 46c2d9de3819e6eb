import { renderSvg } from '../../drawing/svg';
import type { CatalogImage, StickerArtwork } from '../catalogTypes';
import type { MetricsById } from './stickerMetrics';

/** The long side, in pixels: a 68 pt image on a 3× screen. */
const THUMBNAIL_SIZE = 204;

/** Returns the artwork trimmed to its visible pixels. */
export function createStickerImage(
  { id, title, style, drawMarkup }: StickerArtwork,
  metricsById: MetricsById
): CatalogImage {
  const metrics = metricsById[id];
  if (!metrics) {
    throw new Error(`sticker ${id} has no metrics: run "npm run measure --workspace server"`);
  }
  const [x, y, width, height, tone] = metrics;
  const bounds = { x, y, width, height };
  const scale = THUMBNAIL_SIZE / Math.max(width, height);
  const thumbnailSize = { width: Math.round(width * scale), height: Math.round(height * scale) };
  return {
    id,
    title,
    style,
    width,
    height,
    tone,
    format: 'png',
    renderImage: () => renderSvg(drawMarkup(), bounds, bounds),
    renderThumbnail: () => renderSvg(drawMarkup(), bounds, thumbnailSize),
  };
}
