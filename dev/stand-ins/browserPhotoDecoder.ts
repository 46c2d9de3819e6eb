import { assertUriAccess } from '@test/fakes/FakePhotoLibrary';
import { premultiplyAlpha } from '@test/fakes/premultiplyAlpha';
import type { Size } from '@/document/geometry';
import { MAX_CONCURRENT_DECODES, type PhotoDecoder, type PhotoInfo } from '@/services/PhotoDecoder';
import { ServiceError } from '@/services/ServiceError';
import type { BrowserBlobStore } from './browserBlobStore';
import { createWorkerPool } from './createWorkerPool';

function createUnsupportedError(uri: string, cause: unknown): ServiceError {
  return new ServiceError('unsupported-file', `uri ${uri} is not a supported image`, { cause });
}

/** An image element parses the header when it loads, and decodes pixels only when drawn. */
function readUprightSize(uri: string): Promise<Size> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
    image.onerror = (event) => reject(createUnsupportedError(uri, event));
    image.src = uri;
  });
}

export function createBrowserPhotoDecoder({ getBlob }: BrowserBlobStore): PhotoDecoder {
  const uprightSizes = new WeakMap<Blob, Size>();
  const workers = Array.from(
    { length: MAX_CONCURRENT_DECODES },
    () => new Worker('/photoDecoderWorker.js')
  );
  const decodeInWorker = createWorkerPool<{ buffer: ArrayBuffer; isOpaque: boolean }>(workers);

  async function getInfo(uri: string): Promise<PhotoInfo> {
    assertUriAccess(uri);
    const blob = getBlob(uri);
    const size = uprightSizes.get(blob) ?? (await readUprightSize(uri));
    uprightSizes.set(blob, size);
    return { ...size, byteCount: blob.size };
  }

  return {
    getInfo,
    async decodeRegion(uri, region, outputSize) {
      const sourceSize = await getInfo(uri);
      const request = { blob: getBlob(uri), sourceSize, region, outputSize };
      const { buffer, isOpaque } = await decodeInWorker(request).catch((error: unknown) => {
        throw createUnsupportedError(uri, error);
      });
      const data = new Uint8Array(buffer);
      return { ...outputSize, isOpaque, data: isOpaque ? data : premultiplyAlpha(data) };
    },
  };
}
