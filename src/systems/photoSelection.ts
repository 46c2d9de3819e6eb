import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import { MAX_PHOTO_COUNT } from '@/document/limits';
import type { FeedbackStore } from '@/systems/feedback';
import { showPhotoLimitToast } from '@/systems/showPhotoLimitToast';
import { playSelectionHaptic } from '@/utils/haptics';

export interface PhotoSelection {
  /** In pick order. */
  assetRefs$: ObservablePrimitive<string[]>;
  togglePhoto(assetRef: string): void;
  /** Appends those that are not selected yet, up to the limit. */
  selectPhotos(assetRefs: string[]): void;
}

export function createPhotoSelection(feedback: FeedbackStore): PhotoSelection {
  const assetRefs$ = observablePrimitive<string[]>([]);

  function selectPhotos(addedAssetRefs: string[]): void {
    const assetRefs = [...new Set([...assetRefs$.peek(), ...addedAssetRefs])];
    if (assetRefs.length > MAX_PHOTO_COUNT) {
      showPhotoLimitToast(feedback);
    }
    assetRefs$.set(assetRefs.slice(0, MAX_PHOTO_COUNT));
  }

  function togglePhoto(assetRef: string): void {
    playSelectionHaptic();
    if (assetRefs$.peek().includes(assetRef)) {
      assetRefs$.set(assetRefs$.peek().filter((other) => other !== assetRef));
    } else {
      selectPhotos([assetRef]);
    }
  }

  return { assetRefs$, togglePhoto, selectPhotos };
}
