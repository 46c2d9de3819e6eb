import { Group } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { BACKGROUND_LAYER_ID } from '@/rendering/imageLayers';
import { BackgroundNode } from '@/rendering/nodes/BackgroundNode';
import { FrameNode } from '@/rendering/nodes/FrameNode';
import type {
  LiveAdjustment,
  LiveFrame,
  SceneDocument,
  SceneResources,
} from '@/rendering/sceneTypes';
import { getFullSlideRange, getSlideRangeRect } from '@/rendering/slideRange';

interface SceneProps {
  document: SceneDocument;
  resources: Pick<SceneResources, 'bitmaps' | 'fonts'>;
  liveFrame?: LiveFrame | null;
  liveAdjustment?: SharedValue<LiveAdjustment | null>;
}

/** Draws the whole canvas from the origin, in export pixels, with the functions that export uses. */
export function Scene({ document, resources, liveFrame, liveAdjustment }: SceneProps): ReactNode {
  return (
    <Group clip={getSlideRangeRect(document.format, getFullSlideRange(document))}>
      <BackgroundNode
        format={document.format}
        slideCount={document.slideCount}
        background={document.background}
        bitmaps={resources.bitmaps.get(BACKGROUND_LAYER_ID)}
      />
      {document.frames.map((frame) => (
        <FrameNode
          key={frame.id}
          frame={frame}
          fonts={resources.fonts}
          bitmaps={resources.bitmaps.get(frame.id)}
          liveFrame={liveFrame?.id === frame.id ? liveFrame.frame : undefined}
          liveAdjustment={frame.kind === 'photo' ? liveAdjustment : undefined}
        />
      ))}
    </Group>
  );
}
