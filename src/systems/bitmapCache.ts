import type { SkImage } from '@shopify/react-native-skia';
import pLimit from 'p-limit';
import { getRegionByteCount, getTotalByteCount } from '@/rendering/imageLayers';
import type { Bitmap, ImageRegion } from '@/rendering/sceneTypes';
import type { BitmapRequest } from '@/rendering/screenBitmaps';
import { MAX_CONCURRENT_DECODES } from '@/services/PhotoDecoder';
import { getErrorCode, type ServiceErrorCode } from '@/services/ServiceError';
import { type BitmapSnapshot, EMPTY_SNAPSHOT, updateSnapshot } from '@/systems/bitmapSnapshot';

const MAX_UNUSED_BYTE_COUNT = 32_000_000;
/**
 * A Skia canvas renders after its parent commits, and its UI thread stops later still. Until then
 * it can record with the previous bitmaps, and recording a disposed image throws.
 */
const DISPOSAL_DELAY_MS = 1000;

interface Entry extends Pick<BitmapRequest, 'region' | 'isDetail'> {
  key: string;
  bitmap?: Bitmap;
  errorCode?: ServiceErrorCode;
}

interface Subscription {
  requests: BitmapRequest[];
  listener(snapshot: BitmapSnapshot): void;
  snapshot?: BitmapSnapshot;
  usedEntries: Entry[];
}

export interface BitmapCache {
  /**
   * Decodes `requests` and reports each change, starting with what is cached. Reported bitmaps
   * stay valid until the returned unsubscribe function is called.
   */
  subscribeToBitmaps(requests: BitmapRequest[], listener: Subscription['listener']): () => void;
  /** Returns a request for a larger bitmap that is cached or loading, or else `request`. */
  reuseLargerBitmap(request: BitmapRequest): BitmapRequest;
  getCachedAssetRefs(): string[];
  /** Decodes the failed entries again, and every entry of `changedAssetRefs`. */
  reloadBitmaps(changedAssetRefs: string[]): void;
}

export function createBitmapCache(
  decodeRegion: (region: ImageRegion) => Promise<SkImage>
): BitmapCache {
  /** Least recently requested first. */
  const entries = new Map<string, Entry>();
  const subscriptions = new Set<Subscription>();
  const limitDecode = pLimit(MAX_CONCURRENT_DECODES);

  function isEntryUsed(entry: Entry): boolean {
    return [...subscriptions].some(({ usedEntries }) => usedEntries.includes(entry));
  }

  function isEntryCurrent(entry: Entry): boolean {
    return entries.get(entry.key) === entry;
  }

  function removeEntry(entry: Entry): void {
    const { key, bitmap } = entry;
    if (isEntryCurrent(entry)) {
      entries.delete(key);
    }
    if (bitmap) {
      setTimeout(() => bitmap.image.dispose(), DISPOSAL_DELAY_MS);
    }
  }

  function getSettledEntries(): Entry[] {
    return [...entries.values()].filter((entry) => entry.bitmap || entry.errorCode);
  }

  function evictUnusedEntries(): void {
    const unusedEntries = getSettledEntries().filter((entry) => !isEntryUsed(entry));
    let byteCount = getTotalByteCount(unusedEntries);
    for (const entry of unusedEntries) {
      if (entry.errorCode || byteCount > MAX_UNUSED_BYTE_COUNT) {
        removeEntry(entry);
        byteCount -= getRegionByteCount(entry.region);
      }
    }
  }

  async function loadEntry(entry: Entry): Promise<void> {
    if (!isEntryUsed(entry)) {
      removeEntry(entry);
      return;
    }
    const { region } = entry;
    try {
      entry.bitmap = { image: await decodeRegion(region), region, sampling: 'linear' };
    } catch (error) {
      entry.errorCode = getErrorCode(error);
    }
    // The photo changed during the decode.
    if (!isEntryCurrent(entry)) {
      removeEntry(entry);
    }
    subscriptions.forEach(refreshSubscription);
    evictUnusedEntries();
  }

  function requestEntry({ region, isDetail }: BitmapRequest): Entry {
    const key = JSON.stringify(region);
    const entry = entries.get(key) ?? { key, region, isDetail };
    if (!entries.has(key)) {
      void limitDecode(loadEntry, entry);
    }
    // Reinserting moves the entry to the end.
    entries.delete(key);
    entries.set(key, entry);
    return entry;
  }

  /** Returns the entries for every size of the requested image, smallest first. */
  function listSizeEntries({ region, isDetail }: BitmapRequest): Entry[] {
    return [...entries.values()]
      .filter((other) => other.region.assetRef === region.assetRef && other.isDetail === isDetail)
      .sort((first, second) => first.region.scaledSize.width - second.region.scaledSize.width);
  }

  /** Returns the sharpest decoded size, to draw while the requested one loads. */
  function findFallbackEntry(request: BitmapRequest): Entry | undefined {
    return listSizeEntries(request).findLast((entry) => entry.bitmap);
  }

  function refreshSubscription(subscription: Subscription): void {
    subscription.usedEntries = [];
    const results = subscription.requests.map((request) => {
      const entry = requestEntry(request);
      const isLoading = !entry.bitmap && !entry.errorCode;
      const drawnEntry = (isLoading && findFallbackEntry(request)) || entry;
      subscription.usedEntries.push(entry, drawnEntry);
      return { request, isLoading, bitmap: drawnEntry.bitmap, errorCode: entry.errorCode };
    });
    const snapshot = updateSnapshot(subscription.snapshot ?? EMPTY_SNAPSHOT, results);
    if (snapshot !== subscription.snapshot) {
      subscription.snapshot = snapshot;
      subscription.listener(snapshot);
    }
  }

  return {
    subscribeToBitmaps(requests, listener) {
      const subscription = { requests, listener, usedEntries: [] };
      subscriptions.add(subscription);
      refreshSubscription(subscription);
      return () => {
        subscriptions.delete(subscription);
        // A view that changes its requests subscribes again first, and so keeps its bitmaps.
        queueMicrotask(evictUnusedEntries);
      };
    },
    reuseLargerBitmap(request) {
      const { width } = request.region.scaledSize;
      const entry = listSizeEntries(request).find(({ region }) => region.scaledSize.width >= width);
      return entry && !request.isDetail ? { ...request, region: entry.region } : request;
    },
    getCachedAssetRefs: () => [...entries.values()].map(({ region }) => region.assetRef),
    reloadBitmaps(changedAssetRefs) {
      [...entries.values()]
        .filter(({ region, errorCode }) => errorCode || changedAssetRefs.includes(region.assetRef))
        .forEach(removeEntry);
      subscriptions.forEach(refreshSubscription);
    },
  };
}
