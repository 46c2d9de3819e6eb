import { useEffect, useState } from 'react';
import { getSlideIndexAt } from '@/document/canvas';
import type { Frame } from '@/document/schema';
import { createTapHandler, type Tap } from '@/features/editor/canvas/gestures/createTapHandler';
import {
  fitCanvas,
  fitSlide,
  getVisibleSlideIndex,
} from '@/features/editor/canvas/viewport/framing';
import type { ViewportController } from '@/features/editor/canvas/viewport/useViewportController';
import { useEditor } from '@/features/editor/useEditor';
import type { SceneResources } from '@/rendering/sceneTypes';

interface CanvasTaps {
  onTap(tap: Tap): void;
  onDragStart(): void;
}

export function useCanvasTaps(
  { layout, restViewport, animateViewport }: ViewportController,
  { assetErrors }: SceneResources
): CanvasTaps {
  const editor = useEditor();
  const [{ handleTap, cancelPendingTap }] = useState(() => createTapHandler(editor));
  useEffect(() => cancelPendingTap, [cancelPendingTap]);

  function editFrame(frame: Frame): void {
    if (frame.kind === 'text') {
      editor.openPanel('text');
    } else if (frame.kind === 'photo' && assetErrors.has(frame.assetRef)) {
      editor.openPanel('replacePhoto');
    } else if (frame.kind === 'photo') {
      editor.closePanel();
      editor.mode$.set('crop');
    }
  }

  function toggleOverview(slideIndex: number): void {
    if (restViewport.scale === fitSlide(slideIndex, layout).scale) {
      animateViewport(fitCanvas(layout));
    } else {
      editor.showSlide(slideIndex);
    }
  }

  return {
    onTap(tap) {
      // Of several slides in view, the tapped one receives new items.
      const slideIndex = getSlideIndexAt(editor.project$.peek(), tap.point.x);
      editor.visibleSlideIndex$.set(getVisibleSlideIndex(restViewport, layout, slideIndex));
      handleTap(tap, { editFrame, toggleOverview });
    },
    onDragStart: cancelPendingTap,
  };
}
