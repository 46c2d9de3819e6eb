import { useValue } from '@legendapp/state/react';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef } from 'react';
import { getFrameBounds } from '@/document/geometry';
import {
  type Focus,
  type FramingState,
  getNextViewport,
} from '@/features/editor/canvas/viewport/automaticFraming';
import type { Viewport } from '@/features/editor/canvas/viewport/coordinates';
import type { ViewportController } from '@/features/editor/canvas/viewport/useViewportController';
import { useEditor, useSelectedFrame } from '@/features/editor/useEditor';
import { useStableValue } from '@/hooks/useStableValue';
import type { Editor, PanelId } from '@/systems/editor';

const PANEL_FOCUSES: Partial<Record<PanelId, Focus>> = {
  text: 'text',
  style: 'selection',
  adjust: 'selection',
  replacePhoto: 'selection',
  save: 'none',
};

/** The view from before a panel or crop mode opened. */
interface RestorePoint extends Pick<FramingState, 'layout'> {
  viewport: Viewport;
  slideIndex: number;
}

function getFocus({ mode$, activePanel$ }: Editor): Focus {
  const activePanel = activePanel$.get();
  if (mode$.get() === 'crop') {
    return 'crop';
  }
  return activePanel ? (PANEL_FOCUSES[activePanel] ?? 'slide') : 'none';
}

/** Moves the view when the window, a panel, the mode or the selection changes. */
export function useAutomaticFraming(controller: ViewportController): void {
  const { layout, restViewport, animateViewport } = controller;
  const editor = useEditor();
  const placeholderFrame = useValue(editor.placeholderFrame$);
  const selectedFrame = useSelectedFrame();
  const focusedFrame = placeholderFrame ?? selectedFrame;
  const state = useStableValue<FramingState>({
    layout,
    focus: useValue(() => getFocus(editor)),
    selectionBounds: focusedFrame ? getFrameBounds(focusedFrame) : null,
    scrollRequestCount: useValue(editor.scrollRequestCount$),
    overviewRequestCount: useValue(editor.overviewRequestCount$),
  });
  const previousStateRef = useRef(state);
  const restorePointRef = useRef<RestorePoint | null>(null);

  const updateFraming = useEffectEvent((previous: FramingState, next: FramingState): void => {
    const slideIndex = editor.visibleSlideIndex$.peek();
    if (previous.focus === 'none') {
      restorePointRef.current = { viewport: restViewport, layout: previous.layout, slideIndex };
    }
    const saved = restorePointRef.current;
    const isClosing = previous.focus !== 'none' && next.focus === 'none';
    const canRestore = saved?.slideIndex === slideIndex && isEqual(saved.layout, next.layout);
    const target =
      isClosing && canRestore
        ? saved.viewport
        : getNextViewport(restViewport, slideIndex, previous, next);
    if (!isEqual(target, restViewport)) {
      animateViewport(target);
    }
    // Only the user's own navigation to another slide discards the restore point.
    if (saved?.slideIndex === slideIndex) {
      saved.slideIndex = editor.visibleSlideIndex$.peek();
    }
  });

  useEffect(() => {
    updateFraming(previousStateRef.current, state);
    previousStateRef.current = state;
  }, [state]);
}
