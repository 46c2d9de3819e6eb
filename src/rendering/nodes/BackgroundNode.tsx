import { memo, type ReactNode } from 'react';
import { drawBackground } from '@/rendering/drawBackground';
import { StaticPicture } from '@/rendering/nodes/StaticPicture';
import type { Bitmap, SceneDocument } from '@/rendering/sceneTypes';

interface BackgroundNodeProps extends Omit<SceneDocument, 'frames'> {
  bitmaps: readonly Bitmap[] | undefined;
}

export const BackgroundNode = memo(function BackgroundNode({
  bitmaps,
  ...document
}: BackgroundNodeProps): ReactNode {
  return <StaticPicture drawContent={(canvas) => drawBackground(canvas, document, bitmaps)} />;
});
