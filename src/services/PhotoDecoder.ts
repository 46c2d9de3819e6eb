import type { Rect, Size } from '@/document/geometry';

/** A decoder queues any further decodes. On four cores, one is left to JavaScript for encoding. */
export const MAX_CONCURRENT_DECODES = 3;

/** The upright size in pixels, after EXIF orientation. */
export interface PhotoInfo extends Size {
  byteCount: number;
}

export interface DecodedPixels extends Size {
  /** Premultiplied sRGB RGBA with `width * 4` bytes a row. It spans its whole buffer. */
  data: Uint8Array;
  /** True when the image is known to have no transparency, which lets Skia copy it unblended. */
  isOpaque?: boolean;
}

/** Both methods reject with `not-found`, `cloud-only`, `access-denied` or `unsupported-file`. */
export interface PhotoDecoder {
  /** Reads the header without decoding pixels. */
  getInfo(uri: string): Promise<PhotoInfo>;
  /**
   * Decodes `region` of the original, in upright source pixels (fractions allowed), to
   * `outputSize`, in whole pixels. Callers never ask for more pixels than the region has.
   * Callers derive `region` from a whole-pixel rectangle of the photo scaled to a whole-pixel size,
   * so an implementation can scale the photo once and cut that rectangle out exactly.
   */
  decodeRegion(uri: string, region: Rect, outputSize: Size): Promise<DecodedPixels>;
}
