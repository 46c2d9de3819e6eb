import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useSystems } from '@/hooks/useSystems';
import { isLibraryAsset } from '@/services/assetUri';
import { describePhotoFailures, isPermanentFailure } from '@/systems/photoFailures';
import { createPhotoSelection, type PhotoSelection } from '@/systems/photoSelection';

/** Holds the Picker's selection. Each new value of `routeAssetRefs` is added to it. */
export function usePickerSelection(routeAssetRefs: string[] | undefined): PhotoSelection {
  const { feedback, photos, shelf } = useSystems();
  const [selection] = useState(() => createPhotoSelection(feedback));
  const { assetRefs$, selectPhotos } = selection;

  // Analysis starts at the tap, so Build seldom waits and an unusable photo is reported early.
  useEffect(() => {
    async function analyzeSelectedPhoto(assetRef: string): Promise<void> {
      const analysis = await photos.analyzePhoto(assetRef);
      if (analysis.status === 'failed' && assetRefs$.peek().includes(assetRef)) {
        feedback.showToast({ message: describePhotoFailures([analysis]), tone: 'error' });
        if (isPermanentFailure(analysis)) {
          assetRefs$.set((assetRefs) => assetRefs.filter((other) => other !== assetRef));
        }
      }
    }
    return assetRefs$.onChange(({ value, getPrevious }) => {
      const previousAssetRefs = getPrevious();
      for (const assetRef of value.filter((other) => !previousAssetRefs.includes(other))) {
        void analyzeSelectedPhoto(assetRef);
      }
    });
  }, [assetRefs$, feedback, photos]);

  useEffect(() => selectPhotos(routeAssetRefs ?? []), [routeAssetRefs, selectPhotos]);

  // The user may have removed a selected photo on the Shelf screen.
  useFocusEffect(
    useCallback(() => {
      const shelfPaths = shelf.items$.peek().map((item) => item.filePath);
      assetRefs$.set((assetRefs) =>
        assetRefs.filter((assetRef) => isLibraryAsset(assetRef) || shelfPaths.includes(assetRef))
      );
    }, [assetRefs$, shelf])
  );

  return selection;
}
