import { useValue } from '@legendapp/state/react';
import { type ReactNode, useEffect } from 'react';
import { PixelRatio, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getSlideIndexAt } from '@/document/canvas';
import { FrameElements } from '@/features/editor/canvas/accessibility/FrameElements';
import { BoardSurface } from '@/features/editor/canvas/BoardSurface';
import { useCanvasGesture } from '@/features/editor/canvas/gestures/useCanvasGesture';
import { AngleReadout } from '@/features/editor/canvas/overlays/AngleReadout';
import { ControlBackdrop } from '@/features/editor/canvas/overlays/ControlBackdrop';
import { MissingBackground } from '@/features/editor/canvas/overlays/MissingBackground';
import { MissingPhotos } from '@/features/editor/canvas/overlays/MissingPhotos';
import { SlideLabels } from '@/features/editor/canvas/overlays/SlideLabels';
import { useLiveSelection } from '@/features/editor/canvas/useLiveSelection';
import { useViewport } from '@/features/editor/canvas/useViewport';
import { getVisibleRect } from '@/features/editor/canvas/viewport/coordinates';
import { useAutomaticFraming } from '@/features/editor/canvas/viewport/useAutomaticFraming';
import { useBoardLayout } from '@/features/editor/canvas/viewport/useBoardLayout';
import {
  useViewportController,
  type ViewportController,
} from '@/features/editor/canvas/viewport/useViewportController';
import { useEditor } from '@/features/editor/useEditor';
import type { BoardInsets } from '@/features/editor/useEditorMetrics';
import { useSceneResources } from '@/hooks/useSceneResources';
import type { SceneResources } from '@/rendering/sceneTypes';

function useVisibleResources({ restViewport, layout }: ViewportController): SceneResources {
  const project = useValue(useEditor().project$);
  const { x, width } = getVisibleRect(restViewport, layout.freeSize);
  return useSceneResources(project, {
    pixelsPerSlide: restViewport.scale * PixelRatio.get(),
    visibleSlideRange: {
      startIndex: getSlideIndexAt(project, x),
      endIndex: getSlideIndexAt(project, x + width),
    },
  });
}

/** The board: the continuous canvas with its gestures and overlays. */
export function EditorCanvas({ insets }: { insets: BoardInsets }): ReactNode {
  const { layout, boardOrigin, handleLayout } = useBoardLayout(insets);
  const controller = useViewportController(layout);
  const { viewport, restViewport } = controller;
  const resources = useVisibleResources(controller);
  const selection = useLiveSelection();
  const { gesture, feedback } = useCanvasGesture(controller, selection, resources);
  const { setPlacement } = useViewport();

  useAutomaticFraming(controller);
  useEffect(() => setPlacement({ boardOrigin, layout, viewport: restViewport }));

  return (
    <>
      <MissingBackground resources={resources} />
      <View
        testID="editor-canvas"
        className="flex-1 overflow-hidden"
        style={{ direction: 'ltr' }}
        onLayout={handleLayout}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false} className="flex-1">
            <BoardSurface
              viewport={viewport}
              feedback={feedback}
              layout={layout}
              resources={resources}
              selection={selection}
            />
            <FrameElements viewport={restViewport} freeSize={layout.freeSize} />
          </View>
        </GestureDetector>
        <SlideLabels viewport={viewport} />
        <MissingPhotos controller={controller} resources={resources} selection={selection} />
        <AngleReadout feedback={feedback} />
        <ControlBackdrop insets={insets} />
      </View>
    </>
  );
}
