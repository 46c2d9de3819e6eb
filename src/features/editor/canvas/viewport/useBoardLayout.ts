import { useValue } from '@legendapp/state/react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getCanvasSize } from '@/document/canvas';
import type { Point } from '@/document/geometry';
import type { BoardLayout } from '@/features/editor/canvas/viewport/coordinates';
import { useEditor } from '@/features/editor/useEditor';
import { type BoardInsets, useEditorMetrics } from '@/features/editor/useEditorMetrics';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useStableValue } from '@/hooks/useStableValue';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { HEADER_HEIGHT } from '@/theme/dimensions';

/** Keeps the scale positive when a panel and the keyboard cover the whole board. */
const MIN_FREE_LENGTH = 80;

interface MeasuredBoard {
  layout: BoardLayout;
  /** In window points. */
  boardOrigin: Point;
  handleLayout(event: LayoutChangeEvent): void;
}

export function useBoardLayout(insets: BoardInsets): MeasuredBoard {
  const { project$, activePanel$ } = useEditor();
  const windowSize = useWindowLayout();
  const safeArea = useSafeAreaInsets();
  const { dockHeight } = useEditorMetrics();
  const [measuredSize, handleLayout] = useMeasuredSize();
  // The estimate lets photos start decoding before the first layout.
  const size = measuredSize ?? {
    width: windowSize.width - safeArea.left - safeArea.right,
    height: windowSize.height - safeArea.top - HEADER_HEIGHT,
  };
  // The Save sheet dims the canvas and leaves it where it is.
  const isSaving = useValue(() => activePanel$.get() === 'save');
  const { right, bottom } = isSaving ? { right: 0, bottom: dockHeight } : insets;

  return {
    layout: useStableValue({
      freeSize: {
        width: Math.max(size.width - right, MIN_FREE_LENGTH),
        height: Math.max(size.height - bottom, MIN_FREE_LENGTH),
      },
      canvasSize: getCanvasSize(useValue(project$)),
    }),
    boardOrigin: { x: safeArea.left, y: windowSize.height - size.height },
    handleLayout,
  };
}
