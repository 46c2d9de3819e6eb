import { Picture } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import type { Frame } from '@/document/schema';
import { drawFrame } from '@/rendering/drawFrame';
import { recordPicture } from '@/rendering/drawing';
import type { Bitmap } from '@/rendering/sceneTypes';
import { getDrawnBounds } from '@/rendering/slideRange';
import type { SceneFonts } from '@/rendering/text/SceneFonts';
import { hasSameItems } from '@/utils/hasSameItems';

interface StaticFramesNodeProps {
  frames: Frame[];
  /** One entry for each frame. */
  bitmaps: (readonly Bitmap[] | undefined)[];
  fonts: SceneFonts | null;
}

function arePropsEqual(previous: StaticFramesNodeProps, next: StaticFramesNodeProps): boolean {
  return (
    previous.fonts === next.fonts &&
    hasSameItems(previous.frames, next.frames) &&
    hasSameItems(previous.bitmaps, next.bitmaps)
  );
}

/** Records consecutive frames once; each redraw of a gesture replays them as one command. */
export const StaticFramesNode = memo(function StaticFramesNode({
  frames,
  bitmaps,
  fonts,
}: StaticFramesNodeProps): ReactNode {
  const picture = recordPicture((canvas) => {
    frames.forEach((frame, index) => {
      // A nested picture with bounds lets Skia skip a frame that is out of view.
      const framePicture = recordPicture(
        (frameCanvas) => drawFrame(frameCanvas, frame, bitmaps[index], fonts),
        getDrawnBounds(frame)
      );
      canvas.drawPicture(framePicture);
      framePicture.dispose();
    });
  });
  return <Picture picture={picture} />;
}, arePropsEqual);
