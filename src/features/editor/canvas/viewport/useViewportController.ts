import { useCallback, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { BoardLayout, Viewport } from '@/features/editor/canvas/viewport/coordinates';
import { fitSlide, getVisibleSlideIndex } from '@/features/editor/canvas/viewport/framing';
import {
  type AnimatedViewport,
  springViewport,
  type ViewportMotion,
} from '@/features/editor/canvas/viewport/viewportAnimations';
import { useEditor } from '@/features/editor/useEditor';

export interface ViewportController extends AnimatedViewport {
  layout: BoardLayout;
  /** Where the view rests, or will once its animation ends. React reads only this. */
  restViewport: Viewport;
  /** Records where a gesture left the view. */
  commitViewport(target: Viewport): void;
  animateViewport(target: Viewport): void;
}

export function useViewportController(layout: BoardLayout): ViewportController {
  const { visibleSlideIndex$ } = useEditor();
  const [restViewport, setRestViewport] = useState(() =>
    fitSlide(visibleSlideIndex$.peek(), layout)
  );
  const viewport = useSharedValue(restViewport);
  const motion = useSharedValue<ViewportMotion>('settled');

  const commitViewport = useCallback(
    (target: Viewport): void => {
      setRestViewport(target);
      visibleSlideIndex$.set((slideIndex) => getVisibleSlideIndex(target, layout, slideIndex));
    },
    [visibleSlideIndex$, layout]
  );

  function animateViewport(target: Viewport): void {
    springViewport({ viewport, motion }, target);
    commitViewport(target);
  }

  return { viewport, motion, layout, restViewport, commitViewport, animateViewport };
}
