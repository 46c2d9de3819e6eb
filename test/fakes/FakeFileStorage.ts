import type { BlobStore } from '@test/fakes/BlobStore';
import type { FileStorage } from '@/services/FileStorage';
import { ServiceError } from '@/services/ServiceError';

const KEY_PREFIX = 'files/';

export interface FakeFileStorage extends FileStorage {
  getPaths(): string[];
  /** Storage is full after `count` more writes; null removes the limit. */
  setRemainingWriteCount(count: number | null): void;
}

export function createFakeFileStorage(
  blobStore: BlobStore,
  fetchBytes: (url: string) => Promise<Uint8Array>
): FakeFileStorage {
  let remainingWriteCount = Number.POSITIVE_INFINITY;

  function getPaths(): string[] {
    const keys = blobStore.getKeys().filter((key) => key.startsWith(KEY_PREFIX));
    return keys.map((key) => key.slice(KEY_PREFIX.length));
  }

  async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
    if (remainingWriteCount === 0) {
      throw new ServiceError('storage-full', `no space left to write path ${path}`);
    }
    remainingWriteCount -= 1;
    await blobStore.writeBlob(KEY_PREFIX + path, bytes);
  }

  return {
    getUri: (path) => blobStore.getUri(KEY_PREFIX + path),
    hasFile: async (path) => getPaths().includes(path),
    writeFile,
    importFile: async (sourceUri, path) => writeFile(path, await blobStore.readUri(sourceUri)),
    downloadFile: async (url, path) => writeFile(path, await fetchBytes(url)),
    deleteFile: (path) => blobStore.deleteBlob(KEY_PREFIX + path),
    getPaths,
    setRemainingWriteCount(count) {
      remainingWriteCount = count ?? Number.POSITIVE_INFINITY;
    },
  };
}
