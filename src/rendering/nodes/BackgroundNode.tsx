import { Picture } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { drawBackground } from '@/rendering/drawBackground';
import { recordPicture } from '@/rendering/drawing';
import type { Bitmap, SceneDocument } from '@/rendering/sceneTypes';

interface BackgroundNodeProps extends Omit<SceneDocument, 'frames'> {
  bitmaps: readonly Bitmap[] | undefined;
}

export const BackgroundNode = memo(function BackgroundNode({
  bitmaps,
  ...document
}: BackgroundNodeProps): ReactNode {
  return <Picture picture={recordPicture((canvas) => drawBackground(canvas, document, bitmaps))} />;
});
