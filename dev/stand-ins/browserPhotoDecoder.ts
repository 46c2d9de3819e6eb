import { assertUriAccess } from '@test/fakes/FakePhotoLibrary';
import { premultiplyAlpha } from '@test/fakes/premultiplyAlpha';
import type { Size } from '@/document/geometry';
import { MAX_CONCURRENT_DECODES, type PhotoDecoder, type PhotoInfo } from '@/services/PhotoDecoder';
import { ServiceError } from '@/services/ServiceError';
import type { BrowserBlobStore } from './browserBlobStore';

type WorkerReply = { buffer: ArrayBuffer; isOpaque: boolean } | { errorMessage: string };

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
  let requestCount = 0;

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
      const { port1, port2 } = new MessageChannel();
      requestCount += 1;
      workers[requestCount % MAX_CONCURRENT_DECODES].postMessage(request, [port2]);
      const { data: reply } = await new Promise<MessageEvent<WorkerReply>>((resolve) => {
        port1.onmessage = resolve;
      });
      port1.close();
      if ('errorMessage' in reply) {
        throw createUnsupportedError(uri, reply.errorMessage);
      }
      const { buffer, isOpaque } = reply;
      const data = new Uint8Array(buffer);
      return { ...outputSize, isOpaque, data: isOpaque ? data : premultiplyAlpha(data) };
    },
  };
}
