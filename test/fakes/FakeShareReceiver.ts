import { event } from '@legendapp/state';
import type { BlobStore, NamedFile } from '@test/fakes/BlobStore';
import type { ShareReceiver } from '@/services/ShareReceiver';

export interface FakeShareReceiver extends ShareReceiver {
  /** Replaces the unread share, as the system does. */
  sharePhotos(files: NamedFile[]): Promise<void>;
}

export function createFakeShareReceiver(blobStore: BlobStore): FakeShareReceiver {
  const shareEvent = event();
  let unreadFiles: { key: string; fileName: string }[] = [];
  let lastReadFiles = unreadFiles;
  let fileCount = 0;

  return {
    async getSharedFiles() {
      lastReadFiles = unreadFiles;
      return unreadFiles.map(({ key, fileName }) => ({ uri: blobStore.getUri(key), fileName }));
    },
    async clearSharedFiles() {
      // Like the phone adapter, it keeps a share that arrived since the last read.
      if (unreadFiles === lastReadFiles) {
        unreadFiles = [];
      }
      await Promise.all(lastReadFiles.map(({ key }) => blobStore.deleteBlob(key)));
    },
    addShareListener: (listener) => shareEvent.on(() => listener()),
    async sharePhotos(files) {
      unreadFiles = await Promise.all(
        files.map(async ({ fileName, bytes }) => {
          fileCount += 1;
          const key = `incoming/${fileCount}/${fileName}`;
          await blobStore.writeBlob(key, bytes);
          return { key, fileName };
        })
      );
      shareEvent.fire();
    },
  };
}
