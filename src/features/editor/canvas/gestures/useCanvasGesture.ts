import { useValue } from '@legendapp/state/react';
import type { PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { updateFrame } from '@/document/frameEdits';
import type { MeasureText } from '@/document/frameResize';
import type { Frame } from '@/document/schema';
import { getSnapTargets } from '@/document/snapping';
import { createCanvasGesture } from '@/features/editor/canvas/gestures/createCanvasGesture';
import type { GestureFeedback } from '@/features/editor/canvas/gestures/gestureFeedback';
import {
  type CanvasGestureOptions,
  updateLiveFrame,
} from '@/features/editor/canvas/gestures/touchHandlers';
import type { TouchSession } from '@/features/editor/canvas/gestures/touchSession';
import { useCanvasTaps } from '@/features/editor/canvas/gestures/useCanvasTaps';
import { useCanvasMode } from '@/features/editor/canvas/useCanvasMode';
import type { LiveSelection } from '@/features/editor/canvas/useLiveSelection';
import type { ViewportController } from '@/features/editor/canvas/viewport/useViewportController';
import { useEditor } from '@/features/editor/useEditor';
import type { SceneResources } from '@/rendering/sceneTypes';
import { measureText } from '@/rendering/text/textLayout';
import { playSelectionHaptic } from '@/utils/haptics';

interface CanvasGesture {
  gesture: PanGesture;
  feedback: SharedValue<GestureFeedback | null>;
}

export function useCanvasGesture(
  controller: ViewportController,
  selection: LiveSelection | null,
  resources: SceneResources
): CanvasGesture {
  const { viewport, motion, layout, commitViewport } = controller;
  const { fonts } = resources;
  const editor = useEditor();
  const mode = useCanvasMode();
  const feedback = useSharedValue<GestureFeedback | null>(null);

  function commitFrame(frame: Frame): void {
    // The gestures of one crop stay a preview, which Done turns into one undo entry.
    const submitEdit = mode === 'crop' ? editor.previewEdit : editor.applyEdit;
    submitEdit((project) => updateFrame(project, frame));
  }

  const measureWithFonts: MeasureText = (frame) => {
    'worklet';
    return fonts
      ? measureText(frame, fonts)
      : { height: frame.height, longestWordWidth: frame.width };
  };

  const options: CanvasGestureOptions = {
    viewport,
    motion,
    layout,
    mode,
    selection,
    feedback,
    session: useSharedValue<TouchSession | null>(null),
    snapTargets: getSnapTargets(useValue(editor.project$), selection?.id),
    measureText: measureWithFonts,
    ...useCanvasTaps(controller, resources),
    onSnap: playSelectionHaptic,
    onFrameChange: commitFrame,
    onViewportChange: commitViewport,
  };

  // During auto-scroll the pointer is still while the canvas moves under it.
  useAnimatedReaction(
    () => viewport.get(),
    () => updateLiveFrame(options)
  );

  return { gesture: createCanvasGesture(options), feedback };
}
