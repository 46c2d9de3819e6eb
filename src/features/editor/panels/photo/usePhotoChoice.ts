import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import { useState } from 'react';
import type { PhotoSource } from '@/document/schema';
import { useEditor } from '@/features/editor/useEditor';
import { useSystems } from '@/hooks/useSystems';
import type { Systems } from '@/systems/createSystems';
import type { Editor } from '@/systems/editor';
import { describePhotoFailures } from '@/systems/photoFailures';

interface PhotoChoice {
  /** The chosen photo, until its analysis ends. */
  pendingAssetRef$: ObservablePrimitive<string | null>;
  /** Calls `onReady` for the latest usable choice. It never overwrites a later edit. */
  choosePhoto(assetRef: string, onReady: (source: PhotoSource) => void): Promise<void>;
}

function createPhotoChoice({ feedback, photos }: Systems, editor: Editor): PhotoChoice {
  const pendingAssetRef$ = observablePrimitive<string | null>(null);
  return {
    pendingAssetRef$,
    async choosePhoto(assetRef, onReady) {
      pendingAssetRef$.set(assetRef);
      const project = editor.project$.peek();
      const analysis = await photos.analyzePhoto(assetRef);
      if (pendingAssetRef$.peek() !== assetRef) {
        return;
      }
      pendingAssetRef$.set(null);
      if (analysis.status === 'failed') {
        feedback.showToast({ message: describePhotoFailures([analysis]), tone: 'error' });
      } else if (editor.project$.peek() === project) {
        onReady(analysis.source);
      } else {
        const message = 'The photo you chose took a while to load. Choose it again to use it.';
        feedback.showToast({ message });
      }
    },
  };
}

export function usePhotoChoice(): PhotoChoice {
  const systems = useSystems();
  const editor = useEditor();
  const [photoChoice] = useState(() => createPhotoChoice(systems, editor));
  return photoChoice;
}
