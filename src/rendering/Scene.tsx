import { Group } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Frame } from '@/document/schema';
import { BACKGROUND_LAYER_ID } from '@/rendering/imageLayers';
import { BackgroundNode } from '@/rendering/nodes/BackgroundNode';
import { LiveImageNode } from '@/rendering/nodes/LiveImageNode';
import { LiveTextNode } from '@/rendering/nodes/LiveTextNode';
import { StaticFramesNode } from '@/rendering/nodes/StaticFramesNode';
import type {
  LiveAdjustment,
  LiveFrame,
  SceneDocument,
  SceneResources,
} from '@/rendering/sceneTypes';
import { getFullSlideRange, getSlideRangeRect } from '@/rendering/slideRange';

/** A change records its whole group again, so groups stay small. */
const MAX_GROUP_SIZE = 16;

interface SceneProps {
  document: SceneDocument;
  resources: Pick<SceneResources, 'bitmaps' | 'fonts'>;
  liveFrame?: LiveFrame | null;
  liveAdjustment?: SharedValue<LiveAdjustment | null>;
}

/**
 * Groups consecutive static frames. A live frame is alone in its group. Photos group only with
 * photos, so that a new bitmap records no text again.
 */
function groupFrames(frames: Frame[], isLive: (frame: Frame) => boolean): Frame[][] {
  const groups: Frame[][] = [];
  frames.forEach((frame, index) => {
    const previous = frames[index - 1];
    if (
      index % MAX_GROUP_SIZE === 0 ||
      isLive(frame) ||
      isLive(previous) ||
      (frame.kind === 'photo') !== (previous.kind === 'photo')
    ) {
      groups.push([]);
    }
    groups[groups.length - 1].push(frame);
  });
  return groups;
}

/** Draws the whole canvas from the origin, in export pixels, with the functions that export uses. */
export function Scene({ document, resources, liveFrame, liveAdjustment }: SceneProps): ReactNode {
  const { bitmaps, fonts } = resources;

  function isLive(frame: Frame): boolean {
    return frame.id === liveFrame?.id || (frame.kind === 'photo' && liveAdjustment !== undefined);
  }

  function renderGroup(frames: Frame[]): ReactNode {
    const [frame] = frames;
    if (!isLive(frame)) {
      const groupBitmaps = frames.map(({ id }) => bitmaps.get(id));
      return (
        <StaticFramesNode key={frame.id} frames={frames} bitmaps={groupBitmaps} fonts={fonts} />
      );
    }
    if (frame.kind === 'text') {
      return (
        fonts &&
        liveFrame && (
          <LiveTextNode key={frame.id} frame={frame} fonts={fonts} liveFrame={liveFrame.frame} />
        )
      );
    }
    return (
      <LiveImageNode
        key={frame.id}
        frame={frame}
        bitmaps={bitmaps.get(frame.id)}
        liveFrame={frame.id === liveFrame?.id ? liveFrame.frame : undefined}
        liveAdjustment={frame.kind === 'photo' ? liveAdjustment : undefined}
      />
    );
  }

  return (
    <Group clip={getSlideRangeRect(document.format, getFullSlideRange(document))}>
      <BackgroundNode
        format={document.format}
        slideCount={document.slideCount}
        background={document.background}
        bitmaps={bitmaps.get(BACKGROUND_LAYER_ID)}
      />
      {groupFrames(document.frames, isLive).map(renderGroup)}
    </Group>
  );
}
