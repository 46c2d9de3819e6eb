import pLimit from 'p-limit';
import type { Rect, Size } from '@/document/geometry';
import { callNative, type ErrorPatterns } from '@/native-modules/nativeError';
import type { DecodedPixels, PhotoDecoder } from '@/services/PhotoDecoder';
import type { DecodePlan, PhotoDecoderModule } from '../../modules/photo-decoder';

// Both systems decode the whole reduced photo before a region is cut from it. These two limits
// bound that temporary memory; a 50 MP photo still decodes at full size.
const MAX_DECODED_PIXEL_COUNT = 52_000_000;
const MAX_CONCURRENT_DECODES = 2;

const ERROR_PATTERNS: ErrorPatterns = [
  [/^ERR_ACCESS_DENIED/, 'access-denied'],
  [/^ERR_NOT_FOUND/, 'not-found'],
  [/^ERR_CLOUD_ONLY/, 'cloud-only'],
  [/^ERR_UNSUPPORTED_FILE/, 'unsupported-file'],
];

function computeDecodePlan(source: Size, region: Rect, output: Size): DecodePlan {
  const scaleX = output.width / region.width;
  const scaleY = output.height / region.height;
  const scale = Math.max(scaleX, scaleY);
  const maxScale = Math.min(1, Math.sqrt(MAX_DECODED_PIXEL_COUNT / (source.width * source.height)));
  // A JPEG decoder averages pixels only when it reduces by a power of two. The remaining
  // reduction is then under 2x, which Android's bilinear filter handles without skipping pixels.
  const halvingCount = Math.max(Math.floor(-Math.log2(scale)), Math.ceil(-Math.log2(maxScale)));
  return {
    sampleSize: 2 ** halvingCount,
    maxPixelSize: Math.round(Math.max(source.width, source.height) * Math.min(scale, maxScale)),
    outputWidth: output.width,
    outputHeight: output.height,
    photoX: -region.x * scaleX,
    photoY: -region.y * scaleY,
    photoWidth: source.width * scaleX,
    photoHeight: source.height * scaleY,
  };
}

export function createPhotoDecoder(decoderModule: PhotoDecoderModule): PhotoDecoder {
  const limitDecodes = pLimit(MAX_CONCURRENT_DECODES);

  async function decodeRegion(uri: string, region: Rect, output: Size): Promise<DecodedPixels> {
    const info = await decoderModule.getInfo(uri);
    const buffer = await decoderModule.decodePixels(uri, computeDecodePlan(info, region, output));
    const { width, height } = output;
    return { width, height, data: new Uint8Array(buffer), isOpaque: info.isOpaque };
  }

  return {
    getInfo: (uri) =>
      callNative(`read the header of uri ${uri}`, ERROR_PATTERNS, () => decoderModule.getInfo(uri)),
    decodeRegion: (uri, region, outputSize) =>
      callNative(`decode uri ${uri}`, ERROR_PATTERNS, () =>
        limitDecodes(() => decodeRegion(uri, region, outputSize))
      ),
  };
}
