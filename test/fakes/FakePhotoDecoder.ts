import type { BlobStore } from '@test/fakes/BlobStore';
import { assertUriAccess } from '@test/fakes/FakePhotoLibrary';
import { premultiplyAlpha } from '@test/fakes/premultiplyAlpha';
import sharp from 'sharp';
import type { PhotoDecoder } from '@/services/PhotoDecoder';
import { ServiceError } from '@/services/ServiceError';

/** Decodes with sharp, so it runs in Node only. */
export function createFakePhotoDecoder({ readUri }: Pick<BlobStore, 'readUri'>): PhotoDecoder {
  async function decodeFile<T>(uri: string, decode: (bytes: Uint8Array) => Promise<T>): Promise<T> {
    assertUriAccess(uri);
    return decode(await readUri(uri)).catch((cause: unknown) => {
      throw new ServiceError('unsupported-file', `uri ${uri} is not a supported image`, { cause });
    });
  }

  return {
    getInfo: (uri) =>
      decodeFile(uri, async (bytes) => {
        const { autoOrient } = await sharp(bytes, { limitInputPixels: false }).metadata();
        return { ...autoOrient, byteCount: bytes.length };
      }),
    decodeRegion: (uri, region, { width, height }) =>
      decodeFile(uri, async (bytes) => {
        const image = sharp(bytes, { autoOrient: true });
        const { autoOrient: source, hasAlpha } = await image.metadata();
        const scaleX = width / region.width;
        const scaleY = height / region.height;
        const buffer = await image
          .resize(Math.round(source.width * scaleX), Math.round(source.height * scaleY), {
            fit: 'fill',
          })
          .extract({
            left: Math.round(region.x * scaleX),
            top: Math.round(region.y * scaleY),
            width,
            height,
          })
          .toColorspace('srgb')
          .ensureAlpha()
          .raw()
          .toBuffer();
        const data = new Uint8Array(buffer);
        return {
          width,
          height,
          isOpaque: !hasAlpha,
          data: hasAlpha ? premultiplyAlpha(data) : data,
        };
      }),
  };
}
