import { RGB_CHANNEL_COUNT, RGBA_CHANNEL_COUNT, type RgbaImage } from '@/detection/pixels';
import type { Box } from '@/document/schema';
import { createRange } from '@/utils/createRange';

/** Raster scans alternate between forward (1) and backward (-1). */
const SCAN_DIRECTIONS = [1, -1, 1];
/** Below this peak, in 8-bit levels, the image has no salient region. */
const MIN_PEAK_SALIENCY = 32;
/** A pixel is salient above this fraction of the peak. */
const SALIENT_FRACTION = 0.5;
/** The box omits this fraction of the salient pixels on each side, as outliers. */
const OUTLIER_FRACTION = 0.04;

/**
 * Approximates each pixel's minimum barrier distance: the least range of values along any path
 * from the image's border. Sky, ground and gradients connect to the border, so they score low.
 */
function computeBarrierDistances({ width, height, data }: RgbaImage, channel: number): Uint8Array {
  const values = new Uint8Array(width * height).map(
    (_, index) => data[index * RGBA_CHANNEL_COUNT + channel]
  );
  const pathMinimums = values.slice();
  const pathMaximums = values.slice();
  // An interior pixel starts with the widest range, which any path replaces.
  for (let y = 1; y < height - 1; y += 1) {
    pathMinimums.fill(0, y * width + 1, (y + 1) * width - 1);
    pathMaximums.fill(255, y * width + 1, (y + 1) * width - 1);
  }

  function extendPath(neighborIndex: number, index: number): void {
    const minimum = Math.min(pathMinimums[neighborIndex], values[index]);
    const maximum = Math.max(pathMaximums[neighborIndex], values[index]);
    if (maximum - minimum < pathMaximums[index] - pathMinimums[index]) {
      pathMinimums[index] = minimum;
      pathMaximums[index] = maximum;
    }
  }

  for (const direction of SCAN_DIRECTIONS) {
    for (let y = 1; y < height - 1; y += 1) {
      for (let x = 1; x < width - 1; x += 1) {
        const index = direction > 0 ? y * width + x : values.length - 1 - (y * width + x);
        extendPath(index - direction, index);
        extendPath(index - direction * width, index);
      }
    }
  }
  return pathMaximums.map((maximum, index) => maximum - pathMinimums[index]);
}

/** Returns the start and the length of the pixels at `coordinates`, without outliers. */
function getTrimmedSpan(coordinates: number[]): [number, number] {
  const sorted = Uint16Array.from(coordinates).sort();
  const outlierCount = Math.floor(sorted.length * OUTLIER_FRACTION);
  const start = sorted[outlierCount];
  return [start, sorted[sorted.length - 1 - outlierCount] + 1 - start];
}

/** Returns the region that stands out from the background. Pass about 40×30 pixels. */
export function findSalientBox(image: RgbaImage): Box | null {
  const { width, height } = image;
  const [red, green, blue] = createRange(RGB_CHANNEL_COUNT).map((channel) =>
    computeBarrierDistances(image, channel)
  );
  const saliency = red.map((distance, index) => Math.max(distance, green[index], blue[index]));
  const peak = saliency.reduce((maximum, value) => Math.max(maximum, value), 0);
  if (peak < MIN_PEAK_SALIENCY) {
    return null;
  }
  const indexes = createRange(saliency.length).filter(
    (index) => saliency[index] > peak * SALIENT_FRACTION
  );
  const [x, w] = getTrimmedSpan(indexes.map((index) => index % width));
  const [y, h] = getTrimmedSpan(indexes.map((index) => Math.floor(index / width)));
  return { x: x / width, y: y / height, w: w / width, h: h / height };
}
