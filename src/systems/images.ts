import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import pLimit from 'p-limit';
import { getAssetUri, isLibraryAsset } from '@/services/assetUri';
import { getErrorCode, type ServiceErrorCode } from '@/services/ServiceError';
import { type BitmapCache, createBitmapCache } from '@/systems/bitmapCache';
import { decodeImage, type ImageServices } from '@/systems/decodeImage';
import { createThumbnailStore, type ThumbnailStore } from '@/systems/thumbnails';

/** The file's byte count, which changes when the photo is edited, or why it is unreadable. */
type AssetVersion = number | ServiceErrorCode;

export interface ImageStore extends Pick<BitmapCache, 'subscribeToBitmaps'> {
  thumbnails: ThumbnailStore;
  /** Incremented once the caches reflect a change of the library or of access to it. */
  libraryRevision$: ObservablePrimitive<number>;
}

/** Holds the bitmaps and thumbnails that the screen shows. Export decodes its own. */
export function createImageStore(services: ImageServices): ImageStore {
  const libraryRevision$ = observablePrimitive(0);
  const assetVersions = new Map<string, Promise<AssetVersion>>();
  const limitValidation = pLimit(1);

  const bitmapCache = createBitmapCache((region) => {
    if (isLibraryAsset(region.assetRef) && !assetVersions.has(region.assetRef)) {
      assetVersions.set(region.assetRef, readAssetVersion(region.assetRef));
    }
    return decodeImage(services, region);
  });
  const thumbnails = createThumbnailStore(bitmapCache);

  function readAssetVersion(assetRef: string): Promise<AssetVersion> {
    const uri = getAssetUri(services, assetRef);
    return services.photoDecoder.getInfo(uri).then((info) => info.byteCount, getErrorCode);
  }

  /** Most changes, such as a saved slide, affect no cached photo, so only headers are read. */
  async function validateCaches(): Promise<void> {
    const changedAssetRefs: string[] = [];
    for (const [assetRef, cachedVersion] of [...assetVersions]) {
      if (!bitmapCache.getCachedAssetRefs().includes(assetRef)) {
        assetVersions.delete(assetRef);
      } else if ((await readAssetVersion(assetRef)) !== (await cachedVersion)) {
        assetVersions.delete(assetRef);
        changedAssetRefs.push(assetRef);
      }
    }
    bitmapCache.reloadBitmaps(changedAssetRefs);
    if (changedAssetRefs.length > 0) {
      thumbnails.clearCachedUris();
    }
    libraryRevision$.set((revision) => revision + 1);
  }

  services.photoLibrary.addChangeListener(() => {
    if (limitValidation.pendingCount === 0) {
      void limitValidation(validateCaches);
    }
  });

  return { subscribeToBitmaps: bitmapCache.subscribeToBitmaps, thumbnails, libraryRevision$ };
}
