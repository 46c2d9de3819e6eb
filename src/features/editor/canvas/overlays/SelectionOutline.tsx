import { Group, Points } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import type { Size } from '@/document/geometry';
import type { Frame } from '@/document/schema';
import type { GestureFeedback } from '@/features/editor/canvas/gestures/gestureFeedback';
import { ContrastLines } from '@/features/editor/canvas/overlays/ContrastLines';
import { getGridSegments } from '@/features/editor/canvas/overlays/lineSegments';
import { SelectionHandles } from '@/features/editor/canvas/overlays/SelectionHandles';
import type { CanvasMode } from '@/features/editor/canvas/useCanvasMode';
import { convertToBoardRect, type Viewport } from '@/features/editor/canvas/viewport/coordinates';
import type { ThemeColors } from '@/theme/colors';

const THIRDS_OFFSETS = [-1 / 3, 1 / 3];

interface SelectionOutlineProps {
  viewport: SharedValue<Viewport>;
  liveFrame: SharedValue<Frame>;
  feedback: SharedValue<GestureFeedback | null>;
  mode: CanvasMode;
  freeSize: Size;
  colors: ThemeColors;
}

/** The selection's border, with its handles or, in crop mode, a thirds grid. */
export function SelectionOutline({
  viewport,
  liveFrame,
  feedback,
  mode,
  freeSize,
  colors,
}: SelectionOutlineProps): ReactNode {
  const boardFrame = useDerivedValue(() => convertToBoardRect(viewport.get(), liveFrame.get()));
  const border = useDerivedValue(() => getGridSegments(boardFrame.get(), [-1, 1]));
  const thirds = useDerivedValue(() => getGridSegments(boardFrame.get(), THIRDS_OFFSETS));

  return (
    <>
      {mode === 'crop' && (
        <Group opacity={0.6}>
          <ContrastLines segments={thirds} />
        </Group>
      )}
      <Points
        mode="lines"
        points={border}
        strokeWidth={2}
        strokeCap="square"
        color={mode === 'crop' ? colors.content : colors.accent}
      />
      {mode === 'arrange' && (
        <SelectionHandles boardFrame={boardFrame} feedback={feedback} freeSize={freeSize} />
      )}
    </>
  );
}
