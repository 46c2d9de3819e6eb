import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { getPhotoFrames } from '@/document/photoFrame';
import { MissingPhoto } from '@/features/editor/canvas/overlays/MissingPhoto';
import type { LiveSelection } from '@/features/editor/canvas/useLiveSelection';
import type { ViewportController } from '@/features/editor/canvas/viewport/useViewportController';
import { useEditor } from '@/features/editor/useEditor';
import type { SceneResources } from '@/rendering/sceneTypes';

interface MissingPhotosProps {
  controller: ViewportController;
  resources: SceneResources;
  selection: LiveSelection | null;
}

export function MissingPhotos({ controller, resources, selection }: MissingPhotosProps): ReactNode {
  const { project$, mode$ } = useEditor();
  const project = useValue(project$);
  const mode = useValue(mode$);
  if (mode !== 'arrange') {
    return null;
  }
  return getPhotoFrames(project).map((frame) => {
    const errorCode = resources.assetErrors.get(frame.assetRef);
    return (
      errorCode && (
        <MissingPhoto
          key={frame.id}
          frame={frame}
          selection={selection}
          errorCode={errorCode}
          controller={controller}
        />
      )
    );
  });
}
