import { ServiceError } from '@/services/ServiceError';

/** The disk of the fake device: memory in Jest, IndexedDB in the preview. */
export interface BlobStore {
  getKeys(): string[];
  /** Returns a URI that `readUri` resolves for as long as the key exists. */
  getUri(key: string): string;
  /** Rejects with `not-found`. */
  readUri(uri: string): Promise<Uint8Array>;
  writeBlob(key: string, bytes: Uint8Array): Promise<void>;
  deleteBlob(key: string): Promise<void>;
}

export interface NamedFile {
  fileName: string;
  bytes: Uint8Array;
}

export function createMemoryBlobStore(rootUri = 'file:///device/'): BlobStore {
  const blobs = new Map<string, Uint8Array>();
  return {
    getKeys: () => [...blobs.keys()],
    getUri: (key) => rootUri + key,
    async readUri(uri) {
      const bytes = uri.startsWith(rootUri) ? blobs.get(uri.slice(rootUri.length)) : undefined;
      if (!bytes) {
        throw new ServiceError('not-found', `uri ${uri} does not exist`);
      }
      return bytes;
    },
    async writeBlob(key, bytes) {
      blobs.set(key, bytes);
    },
    async deleteBlob(key) {
      blobs.delete(key);
    },
  };
}
