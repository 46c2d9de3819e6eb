import type { Rect, Size } from '@/document/geometry';
import type { DecodePlan, PhotoHeader } from '../../modules/photo-decoder';

/** Bounds a whole decoded photo to 208 MB. A 50 MP photo still decodes at full size. */
const MAX_DECODED_PIXEL_COUNT = 52_000_000;
/** A decode of more pixels than an ordinary camera photo has is large. */
const MAX_SMALL_DECODE_PIXEL_COUNT = 13_000_000;
/** Android's JPEG decoder averages pixels up to this `sampleSize`, and skips pixels beyond it. */
const MAX_JPEG_SAMPLE_SIZE = 8;

export function getScaleToFit({ width, height }: Size, maxPixelCount: number): number {
  return Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
}

function countHalvingsToFit(size: Size, maxPixelCount: number): number {
  return Math.ceil(Math.log2(1 / getScaleToFit(size, maxPixelCount)));
}

/** Leaves a reduction of under 2x, which Android's bilinear filter makes without aliasing. */
function computeAndroidReduction(
  header: PhotoHeader,
  scale: number
): Pick<DecodePlan, 'sampleSize' | 'halvingCount'> {
  const requestedCount = Math.max(0, Math.floor(Math.log2(1 / scale)));
  if (header.isRegionDecodable) {
    const sampleSize = Math.min(2 ** requestedCount, MAX_JPEG_SAMPLE_SIZE);
    return { sampleSize, halvingCount: requestedCount - Math.log2(sampleSize) };
  }
  // The PNG and HEIC decoders skip pixels, so other formats sample no more than memory requires.
  const totalCount = Math.max(requestedCount, countHalvingsToFit(header, MAX_DECODED_PIXEL_COUNT));
  const sampledCount = Math.min(
    totalCount,
    countHalvingsToFit(header, MAX_SMALL_DECODE_PIXEL_COUNT)
  );
  return { sampleSize: 2 ** sampledCount, halvingCount: totalCount - sampledCount };
}

export function computeDecodePlan(header: PhotoHeader, region: Rect, output: Size): DecodePlan {
  const scaleX = output.width / region.width;
  const scaleY = output.height / region.height;
  const scale = Math.max(scaleX, scaleY);
  const maxScale = getScaleToFit(header, MAX_DECODED_PIXEL_COUNT);
  return {
    ...computeAndroidReduction(header, scale),
    maxPixelSize: Math.round(Math.max(header.width, header.height) * Math.min(scale, maxScale)),
    outputWidth: output.width,
    outputHeight: output.height,
    photoX: -region.x * scaleX,
    photoY: -region.y * scaleY,
    photoWidth: header.width * scaleX,
    photoHeight: header.height * scaleY,
  };
}

/** On iOS `sampleSize` gives an upper bound of the decoded size. */
export function isLargeDecode(header: PhotoHeader, region: Rect, plan: DecodePlan): boolean {
  const { width, height } = header.isRegionDecodable ? region : header;
  return (width * height) / plan.sampleSize ** 2 > MAX_SMALL_DECODE_PIXEL_COUNT;
}
