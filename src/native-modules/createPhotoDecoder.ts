import pLimit from 'p-limit';
import type { Rect, Size } from '@/document/geometry';
import { computeDecodePlan, isLargeDecode } from '@/native-modules/computeDecodePlan';
import { callNative, type ErrorPatterns } from '@/native-modules/nativeError';
import {
  type DecodedPixels,
  MAX_CONCURRENT_DECODES,
  type PhotoDecoder,
} from '@/services/PhotoDecoder';
import type { NativePixels, PhotoDecoderModule } from '../../modules/photo-decoder';

/** To read a header, iOS loads the whole original and blocks a thread until it arrives. */
const MAX_CONCURRENT_HEADER_READS = 4;

const ERROR_PATTERNS: ErrorPatterns = [
  [/^ERR_ACCESS_DENIED/, 'access-denied'],
  [/^ERR_NOT_FOUND/, 'not-found'],
  [/^ERR_CLOUD_ONLY/, 'cloud-only'],
  [/^ERR_UNSUPPORTED_FILE/, 'unsupported-file'],
];

export function createPhotoDecoder(decoderModule: PhotoDecoderModule): PhotoDecoder {
  const limitHeaderReads = pLimit(MAX_CONCURRENT_HEADER_READS);
  const limitDecodes = pLimit(MAX_CONCURRENT_DECODES);
  const limitLargeDecodes = pLimit(1);

  async function decodeRegion(uri: string, region: Rect, output: Size): Promise<DecodedPixels> {
    const header = await decoderModule.getInfo(uri);
    const plan = computeDecodePlan(header, region, output);
    const decodePixels = (): Promise<NativePixels> => decoderModule.decodePixels(uri, plan);
    const pixels = isLargeDecode(header, region, plan)
      ? await limitLargeDecodes(decodePixels)
      : await decodePixels();
    const { width, height } = output;
    const data = pixels instanceof Uint8Array ? pixels : new Uint8Array(pixels);
    return { width, height, data, isOpaque: header.isOpaque };
  }

  return {
    getInfo: (uri) =>
      callNative(`read the header of uri ${uri}`, ERROR_PATTERNS, () =>
        limitHeaderReads(() => decoderModule.getInfo(uri))
      ),
    decodeRegion: (uri, region, outputSize) =>
      callNative(`decode uri ${uri}`, ERROR_PATTERNS, () =>
        limitDecodes(() => decodeRegion(uri, region, outputSize))
      ),
  };
}
