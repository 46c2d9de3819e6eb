import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SceneThumbnail } from '@/components/SceneThumbnail';
import { ScrollRow } from '@/components/ScrollRow';
import { Text } from '@/components/Text';
import { ThumbnailOutline } from '@/components/ThumbnailOutline';
import { SlideBadge } from '@/features/editor/panels/save/SlideBadge';
import { useSlideWidth } from '@/features/editor/panels/save/useSlideWidth';
import type { SceneDocument } from '@/rendering/sceneTypes';

interface SavedStripProps {
  document: SceneDocument;
  savedIndexes: number[];
}

/** The saved slides, numbered in posting order. */
export function SavedStrip({ document, savedIndexes }: SavedStripProps): ReactNode {
  const width = useSlideWidth(document.format, savedIndexes.length, 0.28);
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
              <SlideBadge>
                <Text variant="label" className="font-semibold text-on-accent">
                  {orderIndex + 1}
                </Text>
              </SlideBadge>
            )}
          </View>
        ))}
      </ScrollRow>
    </>
  );
}
