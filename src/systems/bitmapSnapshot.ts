import isEqual from 'fast-deep-equal';
import type { Bitmap, SceneBitmaps } from '@/rendering/sceneTypes';
import type { BitmapRequest } from '@/rendering/screenBitmaps';
import type { ServiceErrorCode } from '@/services/ServiceError';
import { hasSameItems } from '@/utils/hasSameItems';

export interface BitmapSnapshot extends SceneBitmaps {
  isLoading: boolean;
}

interface RequestResult {
  request: BitmapRequest;
  isLoading: boolean;
  bitmap: Bitmap | undefined;
  errorCode: ServiceErrorCode | undefined;
}

export const EMPTY_SNAPSHOT: BitmapSnapshot = {
  bitmaps: new Map(),
  assetErrors: new Map(),
  isLoading: true,
};

/** Keeps the identity of whatever is unchanged, so that only the changed layers render again. */
export function updateSnapshot(previous: BitmapSnapshot, results: RequestResult[]): BitmapSnapshot {
  const bitmaps = new Map<string, readonly Bitmap[]>();
  const assetErrors = new Map<string, ServiceErrorCode>();
  for (const { request, bitmap, errorCode } of results) {
    const { layerId, region, isDetail } = request;
    if (errorCode && !isDetail) {
      assetErrors.set(region.assetRef, errorCode);
    }
    // A detail is drawn only over its whole image, which precedes it.
    if (bitmap && (!isDetail || bitmaps.has(layerId))) {
      const layerBitmaps = [...(bitmaps.get(layerId) ?? []), bitmap];
      const oldBitmaps = previous.bitmaps.get(layerId) ?? [];
      bitmaps.set(layerId, hasSameItems(oldBitmaps, layerBitmaps) ? oldBitmaps : layerBitmaps);
    }
  }
  const isLoading = results.some((result) => result.isLoading);
  const isUnchanged =
    isLoading === previous.isLoading &&
    isEqual([...assetErrors], [...previous.assetErrors]) &&
    bitmaps.size === previous.bitmaps.size &&
    [...bitmaps].every(([layerId, layerBitmaps]) => layerBitmaps === previous.bitmaps.get(layerId));
  return isUnchanged ? previous : { bitmaps, assetErrors, isLoading };
}
