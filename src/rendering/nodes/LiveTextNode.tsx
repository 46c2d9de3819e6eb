import { Group } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import type { Frame, TextFrame } from '@/document/schema';
import { getTextTransform } from '@/rendering/drawFrame';
import type { SceneFonts } from '@/rendering/text/SceneFonts';
import { TextNode } from '@/rendering/text/TextNode';

interface LiveTextNodeProps {
  frame: TextFrame;
  fonts: SceneFonts;
  liveFrame: SharedValue<Frame>;
}

export function LiveTextNode({ frame, fonts, liveFrame }: LiveTextNodeProps): ReactNode {
  const transform = useDerivedValue(() => getTextTransform(liveFrame.get()));
  return (
    <Group transform={transform}>
      <TextNode frame={frame} fonts={fonts} liveFrame={liveFrame} />
    </Group>
  );
}
