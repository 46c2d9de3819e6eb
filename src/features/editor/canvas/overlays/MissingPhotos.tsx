import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { containsPoint } from '@/document/hitTest';
import { getPhotoFrames } from '@/document/photoFrame';
import type { Frame } from '@/document/schema';
import { getRotateHandlePoint } from '@/features/editor/canvas/gestures/handles';
import { MissingPhoto } from '@/features/editor/canvas/overlays/MissingPhoto';
import type { LiveSelection } from '@/features/editor/canvas/useLiveSelection';
import { convertToBoardRect } from '@/features/editor/canvas/viewport/coordinates';
import type { ViewportController } from '@/features/editor/canvas/viewport/useViewportController';
import { useEditor } from '@/features/editor/useEditor';
import type { SceneResources } from '@/rendering/sceneTypes';

interface MissingPhotosProps {
  controller: ViewportController;
  resources: SceneResources;
  selection: LiveSelection | null;
}

/** A card lies above the board, so it would hide the handle and take its touches. */
function isUnderRotateHandle(
  frame: Frame,
  selectedFrame: Frame,
  { restViewport, layout }: ViewportController
): boolean {
  const point = getRotateHandlePoint(
    convertToBoardRect(restViewport, selectedFrame),
    layout.freeSize
  );
  return (
    frame.id !== selectedFrame.id &&
    containsPoint(convertToBoardRect(restViewport, frame), point, 0)
  );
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
    const isHidden = selection && isUnderRotateHandle(frame, selection.storedFrame, controller);
    return (
      errorCode &&
      !isHidden && (
        <MissingPhoto
          key={frame.id}
          frame={frame}
          liveFrame={selection?.id === frame.id ? selection.frame : undefined}
          errorCode={errorCode}
          controller={controller}
        />
      )
    );
  });
}
