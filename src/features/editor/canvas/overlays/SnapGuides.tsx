import { Points } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import type { Size } from '@/document/geometry';
import type { GestureFeedback } from '@/features/editor/canvas/gestures/gestureFeedback';
import { getGuideSegments } from '@/features/editor/canvas/overlays/lineSegments';
import type { Viewport } from '@/features/editor/canvas/viewport/coordinates';
import type { ThemeColors } from '@/theme/colors';

interface SnapGuidesProps {
  viewport: SharedValue<Viewport>;
  feedback: SharedValue<GestureFeedback | null>;
  canvasSize: Size;
  colors: ThemeColors;
}

export function SnapGuides({ viewport, feedback, canvasSize, colors }: SnapGuidesProps): ReactNode {
  const segments = useDerivedValue(() =>
    getGuideSegments(feedback.get()?.guides ?? [], viewport.get(), canvasSize)
  );
  return (
    <>
      <Points mode="lines" points={segments} strokeWidth={3} color="#FFFFFF80" />
      <Points mode="lines" points={segments} strokeWidth={1.5} color={colors.accent} />
    </>
  );
}
