import type { Sharp } from 'sharp';
import type { Size } from '../drawing/svg';

export const IMAGE_KINDS = ['sticker', 'background'] as const;

export type ImageKind = (typeof IMAGE_KINDS)[number];

export interface CatalogImage extends Size {
  id: string;
  title: string;
  /** The word that tells this variant from the others of its entry, such as "flat" or "white". */
  style?: string;
  format: 'png' | 'jpeg';
  isTile?: true;
  /** Set on a sticker that is very dark or very pale. */
  tone?: 'dark' | 'light';
  renderImage(): Sharp | Promise<Sharp>;
  renderThumbnail(): Sharp | Promise<Sharp>;
}

/** One subject in one or more styles or colors. */
export interface CatalogEntry<Variant = CatalogImage> {
  /** Search mixes the collections in its first rows. */
  collection: string;
  title: string;
  /** Separated by spaces. */
  keywords: string;
  /** The queries that this entry answers best, separated by spaces. */
  themes?: string;
  /** Multiplies the search score. */
  weight: number;
  variants: Variant[];
}

export interface StickerArtwork extends Pick<CatalogImage, 'id' | 'title' | 'style'> {
  /** Returns SVG elements in export pixels, within 600 pixels of the origin on each axis. */
  drawMarkup(): string;
}

export type StickerEntry = CatalogEntry<StickerArtwork>;

export type Catalog = Record<ImageKind, CatalogEntry[]>;
