import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { getSlideHeight } from '@/document/formats';
import type { Size } from '@/document/geometry';
import { SAMPLE_SLIDE_GAP, SampleScene } from '@/features/start/SampleScene';
import { SAMPLE_SLIDE_COUNT } from '@/features/start/SampleSlide';
import { StartActions } from '@/features/start/StartActions';
import { StartHeader } from '@/features/start/StartHeader';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { HEADER_HEIGHT } from '@/theme/dimensions';

function fitSlideWidth(maxWidth: number, maxHeight: number): number {
  return Math.floor(Math.min(maxWidth, maxHeight / getSlideHeight('carousel')));
}

function Wordmark({ isLarge }: { isLarge: boolean }): ReactNode {
  return (
    <View className="shrink">
      <Text role="heading" variant={isLarge ? 'display' : 'title'}>
        Frieze
      </Text>
      <Text variant="body" isMuted className="max-w-60">
        Photos that flow from one slide to the next.
      </Text>
    </View>
  );
}

function UprightContent({ width, height }: Size): ReactNode {
  const isLarge = height >= 560;
  const slideWidth = fitSlideWidth(width * 0.76, height - (isLarge ? 320 : 250));
  return (
    <View className="grow gap-3 pt-2">
      <View className="grow justify-evenly gap-3">
        <SampleScene viewportWidth={width} slideWidth={slideWidth} gutter={24} />
        <View className="px-6">
          <Wordmark isLarge={isLarge} />
        </View>
      </View>
      <View className="px-6">
        <StartActions />
      </View>
    </View>
  );
}

function SidewaysContent({ width, height }: Size): ReactNode {
  const columnWidth = 320;
  const slideWidth = fitSlideWidth(width - columnWidth - 24, height - 36);
  return (
    <View className="grow flex-row items-center">
      <View className="gap-6 px-6" style={{ width: columnWidth }}>
        <Wordmark isLarge={height >= 280} />
        <StartActions />
      </View>
      <SampleScene viewportWidth={width - columnWidth} slideWidth={slideWidth} gutter={12} />
    </View>
  );
}

/** A landscape window shows the whole scene; an upright one shows two slides and part of a third. */
function WideContent({ width, height }: Size): ReactNode {
  const gutter = width >= 840 ? 56 : 32;
  const visibleSlideCount = width > height * 1.2 ? SAMPLE_SLIDE_COUNT : 2.15;
  const maxSlideWidth = (width - 2 * gutter) / visibleSlideCount - SAMPLE_SLIDE_GAP;
  const slideWidth = fitSlideWidth(maxSlideWidth, height - 240);
  return (
    <View className="grow justify-center gap-12 pb-8">
      <SampleScene viewportWidth={width} slideWidth={slideWidth} gutter={gutter} />
      <View
        className="flex-row items-end justify-between gap-8"
        style={{ paddingHorizontal: gutter }}
      >
        <Wordmark isLarge />
        <View className="w-80">
          <StartActions />
        </View>
      </View>
    </View>
  );
}

export function StartScreen(): ReactNode {
  const { width, height, widthClass, isShort } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + 12;
  const TallContent = widthClass === 'compact' ? UprightContent : WideContent;
  const Content = isShort && width > 520 ? SidewaysContent : TallContent;
  return (
    <Screen>
      <StartHeader />
      <ScrollView
        alwaysBounceVertical={false}
        // The scene runs to the screen's edge.
        style={{ marginRight: -insets.right }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      >
        <Content
          width={width - insets.left}
          height={height - insets.top - HEADER_HEIGHT - paddingBottom}
        />
      </ScrollView>
    </Screen>
  );
}
