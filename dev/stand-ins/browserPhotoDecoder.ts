import { assertUriAccess } from '@test/fakes/FakePhotoLibrary';
import type { PhotoDecoder } from '@/services/PhotoDecoder';
import { ServiceError } from '@/services/ServiceError';
import type { BrowserBlobStore } from './browserBlobStore';

export function createBrowserPhotoDecoder({ getBlob }: BrowserBlobStore): PhotoDecoder {
  async function decodeBitmap(uri: string): Promise<ImageBitmap> {
    assertUriAccess(uri);
    return createImageBitmap(getBlob(uri)).catch((cause: unknown) => {
      throw new ServiceError('unsupported-file', `uri ${uri} is not a supported image`, { cause });
    });
  }

  return {
    async getInfo(uri) {
      const bitmap = await decodeBitmap(uri);
      const { width, height } = bitmap;
      bitmap.close();
      return { width, height, byteCount: getBlob(uri).size };
    },
    async decodeRegion(uri, region, { width, height }) {
      const bitmap = await decodeBitmap(uri);
      const context = new OffscreenCanvas(width, height).getContext('2d', {
        willReadFrequently: true,
      });
      if (!context) {
        throw new Error(`no 2d context for a canvas of ${width}x${height}`);
      }
      context.imageSmoothingQuality = 'high';
      context.drawImage(
        bitmap,
        region.x,
        region.y,
        region.width,
        region.height,
        0,
        0,
        width,
        height
      );
      bitmap.close();
      const { data } = context.getImageData(0, 0, width, height);
      return { width, height, data: new Uint8Array(data.buffer) };
    },
  };
}
