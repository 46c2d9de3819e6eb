import { Group } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Frame } from '@/document/schema';
import { drawImageFrame } from '@/rendering/drawImageFrame';
import { getTextTransform } from '@/rendering/nodes/getTextTransform';
import { LiveImageNode } from '@/rendering/nodes/LiveImageNode';
import { LiveTextNode } from '@/rendering/nodes/LiveTextNode';
import { StaticPicture } from '@/rendering/nodes/StaticPicture';
import type { Bitmap, LiveAdjustment } from '@/rendering/sceneTypes';
import type { SceneFonts } from '@/rendering/text/SceneFonts';
import { TextNode } from '@/rendering/text/TextNode';

interface FrameNodeProps {
  frame: Frame;
  fonts: SceneFonts | null;
  bitmaps: readonly Bitmap[] | undefined;
  liveFrame: SharedValue<Frame> | undefined;
  liveAdjustment: SharedValue<LiveAdjustment | null> | undefined;
}

export const FrameNode = memo(function FrameNode({
  frame,
  fonts,
  ...imageProps
}: FrameNodeProps): ReactNode {
  const { bitmaps, liveFrame, liveAdjustment } = imageProps;
  if (frame.kind !== 'text') {
    return liveFrame || liveAdjustment ? (
      <LiveImageNode frame={frame} {...imageProps} />
    ) : (
      <StaticPicture drawContent={(canvas) => drawImageFrame(canvas, frame, bitmaps)} />
    );
  }
  if (!fonts) {
    return null;
  }
  return liveFrame ? (
    <LiveTextNode frame={frame} fonts={fonts} liveFrame={liveFrame} />
  ) : (
    <Group transform={getTextTransform(frame)}>
      <TextNode frame={frame} fonts={fonts} />
    </Group>
  );
});
