import type { Size } from '@/document/geometry';

export const RGBA_CHANNEL_COUNT = 4;
export const RGB_CHANNEL_COUNT = 3;

export interface RgbaImage extends Size {
  data: Uint8Array;
}

/** Averages the color of each 2×2 block. An odd last row or column is dropped, and so is alpha. */
export function halveImage({ width, height, data }: RgbaImage): RgbaImage {
  const size = { width: Math.floor(width / 2), height: Math.floor(height / 2) };
  const output = new Uint8Array(size.width * size.height * RGBA_CHANNEL_COUNT);
  const rowLength = width * RGBA_CHANNEL_COUNT;
  for (let y = 0; y < size.height; y += 1) {
    for (let x = 0; x < size.width; x += 1) {
      const blockIndex = 2 * (y * rowLength + x * RGBA_CHANNEL_COUNT);
      const outputIndex = (y * size.width + x) * RGBA_CHANNEL_COUNT;
      for (let channel = 0; channel < RGB_CHANNEL_COUNT; channel += 1) {
        const left = blockIndex + channel;
        const right = left + RGBA_CHANNEL_COUNT;
        output[outputIndex + channel] =
          (data[left] + data[right] + data[left + rowLength] + data[right + rowLength]) >> 2;
      }
    }
  }
  return { ...size, data: output };
}
