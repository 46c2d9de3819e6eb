import type { BlobStore } from '@test/fakes/BlobStore';
import { del, entries, set } from 'idb-keyval';
import { ServiceError } from '@/services/ServiceError';

export interface BrowserBlobStore extends BlobStore {
  /** Throws `not-found`. */
  getBlob(uri: string): Blob;
}

/**
 * Keeps blobs in IndexedDB, on top of the read-only `initialBlobs`. A URI is an object URL with
 * the key as its fragment, so that an `<img>` loads it and it still ends in the file name.
 */
export async function loadBrowserBlobStore(
  initialBlobs: [string, Blob][]
): Promise<BrowserBlobStore> {
  const blobs = new Map([...initialBlobs, ...(await entries<string, Blob>())]);
  const objectUrls = new Map<Blob, string>();

  function evictBlob(key: string): void {
    const blob = blobs.get(key);
    if (blob) {
      URL.revokeObjectURL(objectUrls.get(blob) ?? '');
      objectUrls.delete(blob);
      blobs.delete(key);
    }
  }

  function getBlob(uri: string): Blob {
    const blob = blobs.get(uri.slice(uri.indexOf('#') + 1));
    if (!blob) {
      throw new ServiceError('not-found', `uri ${uri} does not exist`);
    }
    return blob;
  }

  return {
    getKeys: () => [...blobs.keys()],
    getUri(key) {
      const blob = blobs.get(key);
      if (!blob) {
        return `data:,#${key}`;
      }
      const objectUrl = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, objectUrl);
      return `${objectUrl}#${key}`;
    },
    getBlob,
    readUri: async (uri) => new Uint8Array(await getBlob(uri).arrayBuffer()),
    async writeBlob(key, bytes) {
      const blob = new Blob([bytes.slice()]);
      await set(key, blob);
      evictBlob(key);
      blobs.set(key, blob);
    },
    async deleteBlob(key) {
      await del(key);
      evictBlob(key);
    },
  };
}
