import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SceneThumbnail } from '@/components/SceneThumbnail';
import { ScrollRow } from '@/components/ScrollRow';
import { Text } from '@/components/Text';
import { ThumbnailOutline } from '@/components/ThumbnailOutline';
import { useSlideWidth } from '@/features/editor/panels/save/useSlideWidth';
import type { SceneDocument } from '@/rendering/sceneTypes';

interface SavedStripProps {
  document: SceneDocument;
  savedIndexes: number[];
}

/** The saved slides, numbered in posting order. */
export function SavedStrip({ document, savedIndexes }: SavedStripProps): ReactNode {
  const width = useSlideWidth(document.format, savedIndexes.length);
  return (
    <>
      <Text variant="caption" isMuted>
        {savedIndexes.length === 1
          ? 'It’s in your photo library at full resolution.'
          : 'When you post, pick them in this order.'}
      </Text>
      <ScrollRow tabIndex={0} contentContainerClassName="grow justify-center gap-0.5 px-4 py-1">
        {savedIndexes.map((slideIndex, orderIndex) => (
          <View
            key={slideIndex}
            accessible
            role="img"
            aria-label={`Slide ${slideIndex + 1}, post as number ${orderIndex + 1}`}
          >
            <SceneThumbnail
              document={document}
              slideIndex={slideIndex}
              width={width}
              className="rounded-thumbnail"
            />
            <ThumbnailOutline />
            {savedIndexes.length > 1 && (
              <View className="absolute top-1.5 right-1.5 h-6 w-6 items-center justify-center rounded-full border-[1.5px] border-white bg-accent-fill">
                <Text variant="label" className="font-semibold text-on-accent">
                  {orderIndex + 1}
                </Text>
              </View>
            )}
          </View>
        ))}
      </ScrollRow>
    </>
  );
}
