import sharp from 'sharp';
import type { Size } from '@/document/geometry';

/** RGBA, with `width * 4` bytes a row. */
export interface Pixels extends Size {
  data: Uint8Array;
}

export async function decodePixels(fileBytes: Uint8Array): Promise<Pixels> {
  const image = sharp(fileBytes).ensureAlpha().raw();
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

/** Returns red, green and blue. */
export function getPixelColor({ width, data }: Pixels, x: number, y: number): number[] {
  const offset = (y * width + x) * 4;
  return [...data.subarray(offset, offset + 3)];
}

/** Returns the largest difference in any channel. */
export function getColorDistance(first: number[], second: number[]): number {
  return Math.max(...first.map((value, channel) => Math.abs(value - second[channel])));
}

/** Joins images of one size side by side. */
export function joinPixels(images: Pixels[]): Pixels {
  const { width, height } = images[0];
  const rowLength = width * 4;
  const data = new Uint8Array(rowLength * height * images.length);
  images.forEach((image, index) => {
    for (let y = 0; y < height; y += 1) {
      const row = image.data.subarray(y * rowLength, (y + 1) * rowLength);
      data.set(row, (y * images.length + index) * rowLength);
    }
  });
  return { width: width * images.length, height, data };
}

/** Returns the fraction of pixels in which a channel differs by more than `tolerance`. */
export function getMismatchRatio(first: Pixels, second: Pixels, tolerance: number): number {
  let mismatchCount = 0;
  for (let offset = 0; offset < first.data.length; offset += 4) {
    for (let channel = 0; channel < 4; channel += 1) {
      const difference = first.data[offset + channel] - second.data[offset + channel];
      if (!(-tolerance <= difference && difference <= tolerance)) {
        mismatchCount += 1;
        break;
      }
    }
  }
  return mismatchCount / (first.width * first.height);
}
