import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';
import type { Rect } from '@/document/geometry';

/** Returns an `rgb()` color. `rect` is in whole pixels, inside the image. */
export function getMeanColor(image: SkImage, { x, y, width, height }: Rect): string {
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const pixels = image.readPixels(x, y, info);
  if (!pixels) {
    throw new Error(`cannot read ${width}x${height} pixels at x ${x}, y ${y}`);
  }
  const sums = [0, 0, 0, 0];
  pixels.forEach((value, index) => {
    sums[index % 4] += value;
  });
  const [red, green, blue] = sums.map((sum) => Math.round(sum / (width * height)));
  return `rgb(${red}, ${green}, ${blue})`;
}
