import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import { useState } from 'react';
import type { PhotoSource } from '@/document/schema';
import { useSystems } from '@/hooks/useSystems';
import type { Systems } from '@/systems/createSystems';
import { describePhotoFailures } from '@/systems/photoFailures';

interface PhotoChoice {
  /** The chosen photo, until its analysis ends. */
  pendingAssetRef$: ObservablePrimitive<string | null>;
  /** Calls `onReady` unless the photo is unusable or another one has been chosen meanwhile. */
  choosePhoto(assetRef: string, onReady: (source: PhotoSource) => void): Promise<void>;
}

function createPhotoChoice({ feedback, photos }: Systems): PhotoChoice {
  const pendingAssetRef$ = observablePrimitive<string | null>(null);
  return {
    pendingAssetRef$,
    async choosePhoto(assetRef, onReady) {
      pendingAssetRef$.set(assetRef);
      const analysis = await photos.analyzePhoto(assetRef);
      if (pendingAssetRef$.peek() !== assetRef) {
        return;
      }
      pendingAssetRef$.set(null);
      if (analysis.status === 'ready') {
        onReady(analysis.source);
      } else {
        feedback.showToast({ message: describePhotoFailures([analysis]), tone: 'error' });
      }
    },
  };
}

export function usePhotoChoice(): PhotoChoice {
  const systems = useSystems();
  const [photoChoice] = useState(() => createPhotoChoice(systems));
  return photoChoice;
}
