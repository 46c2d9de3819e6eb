import { createPhotoSource } from '@test/builders';
import type { FakeServices } from '@test/fakes/FakeServices';
import { getColorDistance, getPixelColor, type Pixels } from '@test/pixels';
import sharp, { type Sharp } from 'sharp';
import type { Rect } from '@/document/geometry';
import type { PhotoSource } from '@/document/schema';

/** Top left, top right, bottom left and bottom right, in sRGB. */
const QUADRANT_COLORS = [
  [230, 30, 40],
  [30, 200, 60],
  [40, 60, 220],
  [240, 220, 30],
];

export function createSolidImage(width: number, height: number, background: string): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function createQuadrantImage(width: number, height: number): Sharp {
  const raw = { width: 2, height: 2, channels: 3 } as const;
  return sharp(Uint8Array.from(QUADRANT_COLORS.flat()), { raw }).resize(width, height, {
    fit: 'fill',
    kernel: 'nearest',
  });
}

/** Returns how far the quadrants of `rect` are from those of an upright quadrant image. */
export function getQuadrantError(pixels: Pixels, rect: Rect): number {
  const errors = QUADRANT_COLORS.map((color, index) => {
    const x = rect.x + rect.width * (0.25 + (index % 2) / 2);
    const y = rect.y + rect.height * (0.25 + Math.floor(index / 2) / 2);
    return getColorDistance(getPixelColor(pixels, Math.round(x), Math.round(y)), color);
  });
  return Math.max(...errors);
}

/** Returns a JPEG that shows 600×400 upright quadrants once `orientation` is applied. */
export async function createOrientedJpeg(orientation: number): Promise<Buffer> {
  // Orientations 6 and 8 undo each other, and each of the others undoes itself.
  const inverseOrientation = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const tagged = createQuadrantImage(600, 400).withMetadata({ orientation: inverseOrientation });
  const stored = await sharp(await tagged.png().toBuffer())
    .autoOrient()
    .toBuffer();
  return sharp(stored).withMetadata({ orientation }).jpeg({ quality: 95 }).toBuffer();
}

/** Alternating black and white columns, 1 px wide. */
export function createStripeImage(width: number, height: number): Sharp {
  const data = Buffer.alloc(width * height, Uint8Array.of(0, 255));
  return sharp(data, { raw: { width, height, channels: 1 } });
}

/** Adds `image` to the library, encoded as its file name's extension says. */
export async function addGeneratedPhoto(
  { photoLibrary }: FakeServices,
  fileName: string,
  image: Sharp
): Promise<PhotoSource> {
  const encodedImage = fileName.endsWith('.png') ? image.png() : image.jpeg();
  const { data, info } = await encodedImage.toBuffer({ resolveWithObject: true });
  await photoLibrary.addLibraryPhotos([{ fileName, bytes: data }]);
  return createPhotoSource({
    assetRef: `library://${fileName}`,
    sourceWidth: info.width,
    sourceHeight: info.height,
  });
}
