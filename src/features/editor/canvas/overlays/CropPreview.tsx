import { Picture, type SkCanvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { getUncroppedFrame } from '@/document/cropGesture';
import type { Frame, PhotoFrame } from '@/document/schema';
import { drawImageFrame } from '@/rendering/drawImageFrame';
import { createPaint, recordPicture } from '@/rendering/drawing';
import type { Bitmap } from '@/rendering/sceneTypes';

const SCRIM_OPACITY = 0.64;

interface CropPreviewProps {
  liveFrame: SharedValue<Frame>;
  bitmaps: readonly Bitmap[] | undefined;
  scrimColor: string;
}

function drawOverScrim(
  canvas: SkCanvas,
  frame: PhotoFrame,
  bitmaps: readonly Bitmap[] | undefined,
  scrimColor: string
): void {
  'worklet';
  const paint = createPaint(scrimColor);
  paint.setAlphaf(SCRIM_OPACITY);
  canvas.drawPaint(paint);
  paint.dispose();
  canvas.save();
  drawImageFrame(canvas, frame, bitmaps);
  canvas.restore();
}

/** Dims the rest of the photo once and the rest of the scene twice. In export pixels. */
export function CropPreview({ liveFrame, bitmaps, scrimColor }: CropPreviewProps): ReactNode {
  const picture = useDerivedValue(() => {
    const frame = liveFrame.get();
    return recordPicture((canvas) => {
      if (frame.kind === 'photo') {
        drawOverScrim(canvas, getUncroppedFrame(frame), bitmaps, scrimColor);
        drawOverScrim(canvas, frame, bitmaps, scrimColor);
      }
    });
  });
  return <Picture picture={picture} />;
}
