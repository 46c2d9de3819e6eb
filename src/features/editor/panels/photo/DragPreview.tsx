import type { ReactNode } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { MotionView } from '@/components/MotionView';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import type { Point } from '@/document/geometry';
import { FLOATING_SHADOW } from '@/theme/shadows';

const PREVIEW_SIZE = 112;
const BORDER_WIDTH = 2;

interface DragPreviewProps {
  assetRef: string;
  pointer: SharedValue<Point>;
}

/** A thumbnail that stays centered on the pointer. */
export function DragPreview({ assetRef, pointer }: DragPreviewProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - PREVIEW_SIZE / 2 },
      { translateY: pointer.get().y - PREVIEW_SIZE / 2 },
    ],
  }));
  return (
    <Animated.View testID="drag-preview" style={[{ width: PREVIEW_SIZE }, positionStyle]}>
      <MotionView
        initial={{ scale: 0.7 }}
        animate={{ scale: 1 }}
        className="rounded-[10px] bg-on-accent"
        style={{ ...FLOATING_SHADOW, padding: BORDER_WIDTH }}
      >
        <PhotoThumbnail assetRef={assetRef} size={PREVIEW_SIZE - 2 * BORDER_WIDTH} />
      </MotionView>
    </Animated.View>
  );
}
