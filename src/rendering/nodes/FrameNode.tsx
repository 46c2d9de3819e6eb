import { Picture } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Frame } from '@/document/schema';
import { drawFrame } from '@/rendering/drawFrame';
import { recordPicture } from '@/rendering/drawing';
import { LiveImageNode } from '@/rendering/nodes/LiveImageNode';
import { LiveTextNode } from '@/rendering/nodes/LiveTextNode';
import type { Bitmap, LiveAdjustment } from '@/rendering/sceneTypes';
import { getDrawnBounds } from '@/rendering/slideRange';
import type { SceneFonts } from '@/rendering/text/SceneFonts';

interface FrameNodeProps {
  frame: Frame;
  fonts: SceneFonts | null;
  bitmaps: readonly Bitmap[] | undefined;
  liveFrame: SharedValue<Frame> | undefined;
  liveAdjustment: SharedValue<LiveAdjustment | null> | undefined;
}

/** A static frame is recorded once; each redraw of a gesture replays it as one command. */
export const FrameNode = memo(function FrameNode({
  frame,
  fonts,
  ...imageProps
}: FrameNodeProps): ReactNode {
  const { bitmaps, liveFrame, liveAdjustment } = imageProps;
  if (frame.kind === 'text' && fonts && liveFrame) {
    return <LiveTextNode frame={frame} fonts={fonts} liveFrame={liveFrame} />;
  }
  if (frame.kind !== 'text' && (liveFrame || liveAdjustment)) {
    return <LiveImageNode frame={frame} {...imageProps} />;
  }
  // The bounds let Skia skip a frame that is out of view.
  const picture = recordPicture(
    (canvas) => drawFrame(canvas, frame, bitmaps, fonts),
    getDrawnBounds(frame)
  );
  return <Picture picture={picture} />;
});
