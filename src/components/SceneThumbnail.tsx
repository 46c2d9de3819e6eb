import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { clampValue } from '@/document/geometry';
import { useStableValue } from '@/hooks/useStableValue';
import { useSystems } from '@/hooks/useSystems';
import { createSceneView, type SceneView } from '@/rendering/renderSceneImage';
import type { SceneDocument } from '@/rendering/sceneTypes';
import { getFullSlideRange, getSingleSlideRange, getSlideRangeRect } from '@/rendering/slideRange';
import { mergeClassNames } from '@/utils/mergeClassNames';

/** A slider drag or typing renders the thumbnail once, when it pauses. */
const UPDATE_DEBOUNCE_MS = 150;
const MAX_WIDTH_PX = 4096;

interface SceneThumbnailProps {
  document: SceneDocument;
  /** The default shows the whole strip. */
  slideIndex?: number;
  /** In points. The height follows from the format. */
  width: number;
  className?: string;
}

/** Returns the latest rendered URI: undefined before the first, and null after a failure. */
function useThumbnailUri(view: SceneView): string | null | undefined {
  const { images, fonts } = useSystems();
  const [uri, setUri] = useState<string | null | undefined>(() =>
    images.thumbnails.getCachedUri(view)
  );
  const displayedUri = useRef(uri);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    async function updateUri(): Promise<void> {
      const nextUri = await images.thumbnails.loadUri(view, fonts, signal).catch(() => null);
      if (!signal.aborted && nextUri !== displayedUri.current) {
        displayedUri.current = nextUri;
        setUri(nextUri);
      }
    }
    const timer = setTimeout(updateUri, displayedUri.current ? UPDATE_DEBOUNCE_MS : 0);
    const unsubscribe = images.libraryRevision$.onChange(updateUri);
    return () => {
      clearTimeout(timer);
      unsubscribe();
      controller.abort();
    };
  }, [images, fonts, view]);

  return uri;
}

/** Shows slides as an image that is rendered offscreen, so it takes no GPU context. */
export function SceneThumbnail({
  document,
  slideIndex,
  width,
  className,
}: SceneThumbnailProps): ReactNode {
  const range =
    slideIndex === undefined ? getFullSlideRange(document) : getSingleSlideRange(slideIndex);
  const rect = getSlideRangeRect(document.format, range);
  const widthPx = clampValue(PixelRatio.getPixelSizeForLayoutSize(width), 1, MAX_WIDTH_PX);
  const uri = useThumbnailUri(useStableValue(createSceneView(document, range, widthPx)));

  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'pointer-events-none items-center justify-center overflow-hidden bg-control',
        className
      )}
      style={{ width, height: (width * rect.height) / rect.width }}
    >
      {uri === null && <Icon icon={ImageOff} size={16} color="content-muted" />}
      {uri && (
        <Image
          testID="scene-thumbnail"
          accessibilityLabel=""
          source={{ uri }}
          contentFit="fill"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
