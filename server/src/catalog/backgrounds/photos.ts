import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';
import manifest from '../../../assets/manifest.json';
import { type ColorName, getColorKeywords, PALETTE, parseHexColor } from '../../drawing/palette';
import type { CatalogEntry } from '../catalogTypes';
import { createBackgroundEntry, THUMBNAIL_SIZE } from './backgroundDesign';

const TINTED_TEXTURE = { file: 'textures/mamurk-a-1.png', width: 960, height: 768 };
const PAPER_TINTS: { title: string; tint: ColorName; themes?: string; weight?: number }[] = [
  { title: 'Cream paper', tint: 'cream', themes: 'featured paper', weight: 1.25 },
  { title: 'Kraft paper', tint: 'kraft', themes: 'featured paper', weight: 1.25 },
  { title: 'Pink paper', tint: 'blush', themes: 'featured paper', weight: 1.25 },
  { title: 'Blue paper', tint: 'sky' },
  { title: 'Terracotta paper', tint: 'terracotta' },
  { title: 'Yellow paper', tint: 'butter' },
  { title: 'Lilac paper', tint: 'lilac' },
  { title: 'Forest paper', tint: 'green' },
  { title: 'Navy paper', tint: 'navy' },
  { title: 'Brown paper', tint: 'brown' },
  { title: 'Red paper', tint: 'red' },
  { title: 'Black paper', tint: 'black', themes: 'featured paper' },
];

function openAsset(file: string): Sharp {
  return sharp(fileURLToPath(new URL(`../../../assets/${file}`, import.meta.url))).removeAlpha();
}

/** Crops without scaling down, which would hide the grain. */
function cropTexture(texture: Sharp, textureWidth: number): Sharp {
  const width = Math.min(textureWidth, THUMBNAIL_SIZE.width);
  return texture.extract({ left: 0, top: 0, ...THUMBNAIL_SIZE, width }).resize(THUMBNAIL_SIZE);
}

/** Shifts the texture's mean color to `color`, and keeps its grain. */
async function tintTexture(file: string, color: string): Promise<Sharp> {
  const meanColor = await openAsset(file).resize(1, 1).raw().toBuffer();
  const offsets = parseHexColor(color).map((value, channel) => value - meanColor[channel]);
  return openAsset(file).linear([1, 1, 1], offsets);
}

/** Lists the paper scans and the scenery that `assets/manifest.json` credits. */
export function getPhotoEntries(): CatalogEntry[] {
  return manifest.map(({ file, width, height, isTile, ...description }) =>
    createBackgroundEntry(isTile ? 'paper texture' : 'scenery photo', description, {
      width,
      height,
      format: 'jpeg',
      isTile: isTile || undefined,
      renderImage: () => openAsset(file),
      renderThumbnail: () =>
        isTile ? cropTexture(openAsset(file), width) : openAsset(file).resize(THUMBNAIL_SIZE),
    })
  );
}

export function getTintedPaperEntries(): CatalogEntry[] {
  const { file, width, height } = TINTED_TEXTURE;
  return PAPER_TINTS.map(({ tint, ...description }) =>
    createBackgroundEntry(
      'colored texture',
      { ...description, keywords: `paper plain ${getColorKeywords(tint)}` },
      {
        width,
        height,
        format: 'jpeg',
        isTile: true,
        renderImage: () => tintTexture(file, PALETTE[tint]),
        renderThumbnail: async () => cropTexture(await tintTexture(file, PALETTE[tint]), width),
      }
    )
  );
}
