import { type Rect, renderSvg, type Size } from '../../drawing/svg';
import type { CatalogEntry, CatalogImage } from '../catalogTypes';
import { createImageId } from '../createImageId';

export const THUMBNAIL_SIZE: Size = { width: 336, height: 224 };

/** Keywords and themes are model-labelled. */
export interface BackgroundDescription extends Pick<CatalogEntry, 'title' | 'keywords' | 'themes'> {
  weight?: number;
}

type BackgroundArtwork = Omit<CatalogImage, 'id' | 'title'>;

export function createBackgroundEntry(
  collection: string,
  { title, keywords, themes, weight = 1 }: BackgroundDescription,
  artwork: BackgroundArtwork
): CatalogEntry {
  const image = { ...artwork, id: createImageId('background', title), title };
  return {
    collection,
    title,
    keywords: `${collection} ${keywords}`,
    themes,
    weight,
    variants: [image],
  };
}

/** The thumbnail shows `thumbnailArea` of the drawing. */
export function createSvgArtwork(
  size: Size,
  thumbnailArea: Rect,
  drawMarkup: () => string
): Omit<BackgroundArtwork, 'format'> {
  return {
    ...size,
    renderImage: () => renderSvg(drawMarkup(), { x: 0, y: 0, ...size }, size).removeAlpha(),
    renderThumbnail: () => renderSvg(drawMarkup(), thumbnailArea, THUMBNAIL_SIZE).removeAlpha(),
  };
}
