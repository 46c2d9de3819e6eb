import { type ColorName, getColorKeywords, PALETTE } from '../../drawing/palette';
import type { StickerEntry } from '../catalogTypes';
import { createImageId } from '../createImageId';

/** Our own artwork suits a carousel best, so it ranks above an equal match from a package. */
const DEFAULT_WEIGHT = 1.2;

/** A drawing with one variant for each of its colors. Keywords and themes are model-labelled. */
export interface StickerDesign {
  title: string;
  /** Part of the id; the default is the title. */
  name?: string;
  keywords?: string;
  themes?: string;
  weight?: number;
  colors: ColorName[];
  drawMarkup(color: string): string;
}

export function createStickerEntry(
  collection: string,
  collectionKeywords: string,
  design: StickerDesign
): StickerEntry {
  const { title, name = title, keywords = '', themes, weight = DEFAULT_WEIGHT, colors } = design;
  // With several colors, a color in the query would also match the variants that lack it.
  const colorKeywords = colors.length === 1 ? getColorKeywords(colors[0]) : '';
  return {
    collection,
    title,
    keywords: `${collection} ${collectionKeywords} ${keywords} ${colorKeywords}`,
    themes,
    weight,
    variants: colors.map((colorName) => ({
      id: createImageId('sticker', `${collection} ${name} ${colorName}`),
      title: `${title}, ${colorName}`,
      style: colorName,
      drawMarkup: () => design.drawMarkup(PALETTE[colorName]),
    })),
  };
}
