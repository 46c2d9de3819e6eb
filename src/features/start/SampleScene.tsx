import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { PageDots } from '@/components/PageDots';
import { clampValue } from '@/document/geometry';
import { SAMPLE_SLIDE_COUNT, SampleSlide } from '@/features/start/SampleSlide';
import { createRange } from '@/utils/createRange';

export const SAMPLE_SLIDE_GAP = 2;

interface SampleSceneProps {
  viewportWidth: number;
  slideWidth: number;
  gutter: number;
}

/** The swipeable sample carousel. It shows dots only when some of it is out of view. */
export function SampleScene({ viewportWidth, slideWidth, gutter }: SampleSceneProps): ReactNode {
  const [activeIndex, setActiveIndex] = useState(0);
  const interval = slideWidth + SAMPLE_SLIDE_GAP;
  const maxOffset = SAMPLE_SLIDE_COUNT * interval - SAMPLE_SLIDE_GAP + 2 * gutter - viewportWidth;
  return (
    <View className="gap-4" style={{ width: viewportWidth }}>
      <ScrollView
        horizontal
        accessible
        role="img"
        aria-label="A sample carousel whose photos flow across four slides"
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        snapToInterval={interval}
        decelerationRate="fast"
        scrollEventThrottle={32}
        className="grow-0"
        contentContainerStyle={{ paddingHorizontal: gutter }}
        onScroll={({ nativeEvent }) => {
          const progress = clampValue(nativeEvent.contentOffset.x / Math.max(maxOffset, 1), 0, 1);
          setActiveIndex(Math.round(progress * (SAMPLE_SLIDE_COUNT - 1)));
        }}
      >
        <View className="flex-row overflow-hidden rounded-card" style={{ gap: SAMPLE_SLIDE_GAP }}>
          {createRange(SAMPLE_SLIDE_COUNT).map((slideIndex) => (
            <SampleSlide key={slideIndex} slideIndex={slideIndex} width={slideWidth} />
          ))}
        </View>
      </ScrollView>
      {maxOffset > 0 && (
        <View style={{ paddingHorizontal: gutter }}>
          <PageDots count={SAMPLE_SLIDE_COUNT} activeIndex={activeIndex} />
        </View>
      )}
    </View>
  );
}
