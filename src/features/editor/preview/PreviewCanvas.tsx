import { Canvas, Group } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { getSlideHeight, SLIDE_WIDTH_PX } from '@/document/formats';
import { useSceneResources } from '@/hooks/useSceneResources';
import { Scene } from '@/rendering/Scene';
import type { SceneDocument } from '@/rendering/sceneTypes';

interface PreviewCanvasProps {
  document: SceneDocument;
  width: number;
  slideIndex: number;
  /** The canvas x at the left edge, in slide widths. */
  position: SharedValue<number>;
}

/** A window of one slide onto the scene. */
export function PreviewCanvas({
  document,
  width,
  slideIndex,
  position,
}: PreviewCanvasProps): ReactNode {
  const resources = useSceneResources(document, {
    pixelsPerSlide: PixelRatio.getPixelSizeForLayoutSize(width),
    visibleSlideRange: {
      startIndex: Math.max(slideIndex - 1, 0),
      endIndex: Math.min(slideIndex + 1, document.slideCount - 1),
    },
  });
  const transform = useDerivedValue(() => [
    { translateX: -position.get() * width },
    { scale: width / SLIDE_WIDTH_PX },
  ]);
  return (
    <Canvas colorSpace="srgb" style={{ width, height: width * getSlideHeight(document.format) }}>
      <Group transform={transform}>
        <Scene document={document} resources={resources} />
      </Group>
    </Canvas>
  );
}
