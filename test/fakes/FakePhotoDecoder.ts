import type { BlobStore } from '@test/fakes/BlobStore';
import { assertUriAccess } from '@test/fakes/FakePhotoLibrary';
import sharp from 'sharp';
import type { PhotoDecoder, PhotoInfo } from '@/services/PhotoDecoder';
import { ServiceError } from '@/services/ServiceError';

/** Decodes with sharp, so it runs in Node only. */
export function createFakePhotoDecoder({ readUri }: Pick<BlobStore, 'readUri'>): PhotoDecoder {
  async function getInfo(uri: string): Promise<PhotoInfo> {
    assertUriAccess(uri);
    const bytes = await readUri(uri);
    try {
      const { autoOrient } = await sharp(bytes).metadata();
      return { ...autoOrient, byteCount: bytes.length };
    } catch (cause) {
      throw new ServiceError('unsupported-file', `uri ${uri} is not a supported image`, { cause });
    }
  }

  return {
    getInfo,
    async decodeRegion(uri, region, { width, height }) {
      const source = await getInfo(uri);
      const scaleX = width / region.width;
      const scaleY = height / region.height;
      const data = await sharp(await readUri(uri), { autoOrient: true })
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
      return { width, height, data: new Uint8Array(data) };
    },
  };
}
