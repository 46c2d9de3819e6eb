import { useValue } from '@legendapp/state/react';
import { Canvas, Group } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { SLIDE_WIDTH_PX } from '@/document/formats';
import type { GestureFeedback } from '@/features/editor/canvas/gestures/gestureFeedback';
import { CropPreview } from '@/features/editor/canvas/overlays/CropPreview';
import { SelectionOutline } from '@/features/editor/canvas/overlays/SelectionOutline';
import { SlideDividers } from '@/features/editor/canvas/overlays/SlideDividers';
import { SnapGuides } from '@/features/editor/canvas/overlays/SnapGuides';
import { StorySafeZones } from '@/features/editor/canvas/overlays/StorySafeZones';
import { useCanvasMode } from '@/features/editor/canvas/useCanvasMode';
import type { LiveSelection } from '@/features/editor/canvas/useLiveSelection';
import type { BoardLayout, Viewport } from '@/features/editor/canvas/viewport/coordinates';
import { useEditor } from '@/features/editor/useEditor';
import { Scene } from '@/rendering/Scene';
import type { SceneResources } from '@/rendering/sceneTypes';
import { useThemeColors } from '@/theme/ThemeProvider';

interface BoardSurfaceProps {
  viewport: SharedValue<Viewport>;
  feedback: SharedValue<GestureFeedback | null>;
  layout: BoardLayout;
  resources: SceneResources;
  selection: LiveSelection | null;
}

/** Draws the scene and the overlays that must move with it exactly. No context reaches inside. */
export const BoardSurface = memo(function BoardSurface({
  viewport,
  feedback,
  layout,
  resources,
  selection,
}: BoardSurfaceProps): ReactNode {
  const { project$, activePanel$, placeholderFrame$, liveAdjustment } = useEditor();
  const project = useValue(project$);
  const placeholderFrame = useValue(placeholderFrame$);
  const isAdjusting = useValue(() => activePanel$.get() === 'adjust');
  const mode = useCanvasMode();
  const colors = useThemeColors();
  const transform = useDerivedValue(() => {
    const { x, y, scale } = viewport.get();
    return [{ translateX: x }, { translateY: y }, { scale: scale / SLIDE_WIDTH_PX }];
  });
  const overlayProps = { ...layout, viewport, feedback, colors };

  return (
    <Canvas colorSpace="srgb" style={{ flex: 1 }}>
      <Group transform={transform}>
        <Scene
          document={{ ...project, frames: project.frames.concat(placeholderFrame ?? []) }}
          resources={resources}
          liveFrame={selection}
          liveAdjustment={isAdjusting ? liveAdjustment : undefined}
        />
        {selection && mode === 'crop' && (
          <CropPreview
            liveFrame={selection.frame}
            bitmaps={resources.bitmaps.get(selection.id)}
            scrimColor={colors.surface}
          />
        )}
        {project.format === 'story' && mode === 'arrange' && (
          <StorySafeZones slideCount={project.slideCount} feedback={feedback} />
        )}
      </Group>
      <SlideDividers {...overlayProps} isAccented={mode === 'crop'} />
      <SnapGuides {...overlayProps} />
      {selection && mode !== 'style' && (
        <SelectionOutline
          key={selection.id}
          {...overlayProps}
          liveFrame={selection.frame}
          mode={mode}
        />
      )}
    </Canvas>
  );
});
