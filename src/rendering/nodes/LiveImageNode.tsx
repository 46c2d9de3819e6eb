import { Picture } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import type { Frame, PhotoFrame, StickerFrame } from '@/document/schema';
import { drawImageFrame } from '@/rendering/drawImageFrame';
import { recordPicture } from '@/rendering/drawing';
import type { Bitmap, LiveAdjustment } from '@/rendering/sceneTypes';

interface LiveImageNodeProps {
  frame: PhotoFrame | StickerFrame;
  bitmaps: readonly Bitmap[] | undefined;
  liveFrame: SharedValue<Frame> | undefined;
  liveAdjustment: SharedValue<LiveAdjustment | null> | undefined;
}

/** Records the frame again, on the UI thread, whenever one of its shared values changes. */
export const LiveImageNode = memo(function LiveImageNode({
  frame,
  bitmaps,
  liveFrame,
  liveAdjustment,
}: LiveImageNodeProps): ReactNode {
  const picture = useDerivedValue(() => {
    const latest = liveFrame?.get();
    const current = latest && latest.kind !== 'text' ? latest : frame;
    const adjustment = liveAdjustment?.get();
    const isAdjusted = adjustment && (adjustment.frameId ?? frame.id) === frame.id;
    const adjusted = isAdjusted ? { ...current, ...adjustment.values } : current;
    return recordPicture((canvas) => drawImageFrame(canvas, adjusted, bitmaps));
  });
  return <Picture picture={picture} />;
});
