import { Points } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import type { Size } from '@/document/geometry';
import type { Guide } from '@/document/snapping';
import { ContrastLines } from '@/features/editor/canvas/overlays/ContrastLines';
import { getGridSegments, getGuideSegments } from '@/features/editor/canvas/overlays/lineSegments';
import { convertToBoardRect, type Viewport } from '@/features/editor/canvas/viewport/coordinates';
import type { ThemeColors } from '@/theme/colors';
import { createRange } from '@/utils/createRange';

interface SlideDividersProps {
  viewport: SharedValue<Viewport>;
  canvasSize: Size;
  colors: ThemeColors;
  /** Tells the dividers from the crop's grid lines. */
  isAccented: boolean;
}

/** Also outlines the canvas, whose background can have the board's color. */
export function SlideDividers({
  viewport,
  canvasSize,
  colors,
  isAccented,
}: SlideDividersProps): ReactNode {
  const { width, height } = canvasSize;
  const guides = createRange(width - 1).map((index): Guide => ({ axis: 'x', position: index + 1 }));
  const canvasFrame = { x: width / 2, y: height / 2, width, height, rotation: 0 };
  const dividers = useDerivedValue(() => getGuideSegments(guides, viewport.get(), canvasSize));
  const outline = useDerivedValue(() =>
    getGridSegments(convertToBoardRect(viewport.get(), canvasFrame), [-1, 1])
  );
  return (
    <>
      <Points mode="lines" points={outline} strokeWidth={1} color={colors.separator} />
      {isAccented ? (
        <Points mode="lines" points={dividers} strokeWidth={1.5} color={colors.accent} />
      ) : (
        <ContrastLines segments={dividers} />
      )}
    </>
  );
}
