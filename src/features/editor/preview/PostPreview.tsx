import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { MotionView } from '@/components/MotionView';
import { PageDots } from '@/components/PageDots';
import { Text } from '@/components/Text';
import { getSlideHeight } from '@/document/formats';
import type { Rect } from '@/document/geometry';
import { SlidePager } from '@/features/editor/preview/SlidePager';
import type { SceneDocument } from '@/rendering/sceneTypes';
import { createRange } from '@/utils/createRange';
import { mergeClassNames } from '@/utils/mergeClassNames';

const DOTS_HEIGHT = 32;
const MARGIN = 8;
const MAX_POST_WIDTH = 560;

interface PageProps {
  slideIndex: number;
  slideCount: number;
}

function StoryProgressBars({ slideIndex, slideCount }: PageProps): ReactNode {
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-x-2.5 top-2.5 flex-row gap-1 bg-black/50"
      style={{ boxShadow: '0 -8px 28px 24px rgba(0, 0, 0, 0.54)' }}
    >
      {createRange(slideCount).map((index) => (
        <View
          key={index}
          className={mergeClassNames(
            'h-[3px] flex-1 rounded-full',
            index <= slideIndex ? 'bg-white' : 'bg-white/50'
          )}
        />
      ))}
    </View>
  );
}

function PageCounter({ slideIndex, slideCount }: PageProps): ReactNode {
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute top-3 right-3 rounded-full bg-black/70 px-2.5 py-1"
    >
      <Text variant="caption" className="font-medium text-white">
        {slideIndex + 1}/{slideCount}
      </Text>
    </View>
  );
}

interface PostPreviewProps {
  document: SceneDocument;
  initialSlideIndex: number;
  /** The area that this component fills, in window points. */
  area: Rect;
  /** The slide's position on the editor's canvas, which the post springs from. */
  originRect: Rect | null;
}

/** The post as followers see it. */
export function PostPreview({
  document,
  initialSlideIndex,
  area,
  originRect,
}: PostPreviewProps): ReactNode {
  const [slideIndex, setSlideIndex] = useState(initialSlideIndex);
  const { format, slideCount } = document;
  const isStory = format === 'story';
  const hasDots = !isStory && slideCount > 1;
  const maxHeight = area.height - (hasDots ? DOTS_HEIGHT : 0);
  const width = Math.floor(
    Math.min(area.width, MAX_POST_WIDTH, (maxHeight - 2 * MARGIN) / getSlideHeight(format))
  );
  const initial = originRect && {
    x: originRect.x + originRect.width / 2 - (area.x + area.width / 2),
    y: originRect.y + originRect.height / 2 - (area.y + maxHeight / 2),
    scale: originRect.width / width,
  };

  return (
    <View className="items-center justify-center" style={{ height: area.height }}>
      <MotionView
        initial={initial ?? undefined}
        animate={{ x: 0, y: 0, scale: 1 }}
        className={mergeClassNames(
          'overflow-hidden',
          (isStory || width < area.width) && 'rounded-card'
        )}
      >
        <SlidePager
          document={document}
          width={width}
          slideIndex={slideIndex}
          onSlideChange={setSlideIndex}
        />
        {isStory && <StoryProgressBars slideIndex={slideIndex} slideCount={slideCount} />}
        {hasDots && <PageCounter slideIndex={slideIndex} slideCount={slideCount} />}
      </MotionView>
      {hasDots && (
        <View className="justify-center" style={{ height: DOTS_HEIGHT }}>
          <PageDots count={slideCount} activeIndex={slideIndex} />
        </View>
      )}
    </View>
  );
}
