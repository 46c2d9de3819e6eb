import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import { getImageLayers } from '@/rendering/imageLayers';
import type { SceneDocument } from '@/rendering/sceneTypes';
import { cullDocument, getSingleSlideRange } from '@/rendering/slideRange';
import type { PhotoInfo } from '@/services/PhotoDecoder';
import { getErrorCode } from '@/services/ServiceError';
import { type BitmapCache, createBitmapCache } from '@/systems/bitmapCache';
import { decodeImage, type ImageServices, readAssetInfo } from '@/systems/decodeImage';
import { createThumbnailStore, type ThumbnailStore } from '@/systems/thumbnails';

export interface ImageStore extends Pick<BitmapCache, 'subscribeToBitmaps'> {
  thumbnails: ThumbnailStore;
  /** Incremented once the caches reflect a change of the library or of access to it. */
  libraryRevision$: ObservablePrimitive<number>;
  /** Reads the headers of slide 1, so that its decodes can start as soon as the editor mounts. */
  preloadHeaders(document: SceneDocument): void;
}

/** Holds the bitmaps and thumbnails that the screen shows. Export decodes its own. */
export function createImageStore(services: ImageServices): ImageStore {
  const libraryRevision$ = observablePrimitive(0);
  /** Each file's header at the time of its cached bitmaps. */
  const assetInfos = new Map<string, Promise<PhotoInfo>>();
  const limitValidation = pLimit(1);

  function loadAssetInfo(assetRef: string): Promise<PhotoInfo> {
    const info = assetInfos.get(assetRef) ?? readAssetInfo(services, assetRef);
    // Stored before it resolves, so that a library change during the read is validated too.
    assetInfos.set(assetRef, info);
    info.catch(() => assetInfos.delete(assetRef));
    return info;
  }

  const bitmapCache = createBitmapCache(async (region) =>
    decodeImage(services, region, await loadAssetInfo(region.assetRef))
  );
  const thumbnails = createThumbnailStore(bitmapCache);

  /** Most changes, such as a saved slide, affect no cached photo, so only headers are read. */
  async function validateCaches(): Promise<void> {
    const changedAssetRefs: string[] = [];
    for (const [assetRef, info] of [...assetInfos]) {
      if (!bitmapCache.getCachedAssetRefs().includes(assetRef)) {
        assetInfos.delete(assetRef);
      } else if (
        !isEqual(
          await readAssetInfo(services, assetRef).catch(getErrorCode),
          await info.catch(getErrorCode)
        )
      ) {
        assetInfos.delete(assetRef);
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

  return {
    subscribeToBitmaps: bitmapCache.subscribeToBitmaps,
    thumbnails,
    libraryRevision$,
    preloadHeaders(document) {
      for (const { assetRef } of getImageLayers(cullDocument(document, getSingleSlideRange(0)))) {
        void loadAssetInfo(assetRef);
      }
    },
  };
}
