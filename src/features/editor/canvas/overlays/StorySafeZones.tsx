import { DashPathEffect, Group, Points, Rect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { FORMATS, SLIDE_WIDTH_PX } from '@/document/formats';
import { STORY_INSET_PX } from '@/document/snapping';
import type { GestureFeedback } from '@/features/editor/canvas/gestures/gestureFeedback';

const BOTTOM_ZONE_Y = FORMATS.story.heightPx - STORY_INSET_PX;

interface StorySafeZonesProps {
  slideCount: number;
  feedback: SharedValue<GestureFeedback | null>;
}

/** Shades what a story viewer's controls cover, while a frame is dragged. In export pixels. */
export function StorySafeZones({ slideCount, feedback }: StorySafeZonesProps): ReactNode {
  const opacity = useDerivedValue((): number => (feedback.get() ? 1 : 0));
  const width = slideCount * SLIDE_WIDTH_PX;
  const segments = [STORY_INSET_PX, BOTTOM_ZONE_Y].flatMap((y) => [
    { x: 0, y },
    { x: width, y },
  ]);
  return (
    <Group opacity={opacity}>
      <Rect x={0} y={0} width={width} height={STORY_INSET_PX} color="#00000052" />
      <Rect x={0} y={BOTTOM_ZONE_Y} width={width} height={STORY_INSET_PX} color="#00000052" />
      <Points mode="lines" points={segments} style="stroke" strokeWidth={5} color="#FFFFFF">
        <DashPathEffect intervals={[20, 16]} />
      </Points>
    </Group>
  );
}
