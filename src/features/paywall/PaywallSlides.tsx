import { type ReactNode, useCallback } from 'react';
import { ScrollView, View } from 'react-native';
import { SceneThumbnail } from '@/components/SceneThumbnail';
import { ThumbnailOutline } from '@/components/ThumbnailOutline';
import { getSlideHeight } from '@/document/formats';
import { SAMPLE_SLIDE_COUNT, SampleSlide } from '@/features/start/SampleSlide';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useSystems } from '@/hooks/useSystems';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { SceneDocument } from '@/rendering/sceneTypes';
import { createRange } from '@/utils/createRange';
import { formatCount } from '@/utils/formatCount';

const GUTTER = 24;
const SLIDE_GAP = 3;

interface PaywallSlidesProps {
  /** Defaults to the latest project, or to the sample when there is none. */
  openDocument: SceneDocument | undefined;
  maxHeight: number;
}

/** Returns the width at which up to four slides fit `rowWidth`, and half of a fifth. */
function fitSlideWidth(slideCount: number, rowWidth: number): number {
  return (rowWidth + SLIDE_GAP) / Math.min(slideCount, 4.5) - SLIDE_GAP;
}

export function PaywallSlides({ openDocument, maxHeight }: PaywallSlidesProps): ReactNode {
  const { projects } = useSystems();
  const { width: windowWidth, widthClass } = useWindowLayout();
  // On a phone a long row runs off the screen's edge.
  const isFullBleed = widthClass === 'compact';
  const [rowSize, handleLayout] = useMeasuredSize();
  const [result] = useAsyncValue(
    useCallback(async () => {
      const latestProject = projects.visibleProjects$.peek().at(0);
      return openDocument ?? (latestProject && projects.loadProject(latestProject.id));
    }, [openDocument, projects])
  );
  if (result.status === 'loading') {
    return <View style={{ height: maxHeight }} />;
  }

  const document = result.status === 'loaded' ? result.value : undefined;
  const slideCount = document?.slideCount ?? SAMPLE_SLIDE_COUNT;
  const maxWidth = Math.round(maxHeight / getSlideHeight(document?.format ?? 'carousel'));
  const rowWidth = (rowSize?.width ?? windowWidth) - (isFullBleed ? 2 * GUTTER : 0);
  const passesEdge = isFullBleed && slideCount * maxWidth > rowWidth + GUTTER;
  const width = passesEdge ? maxWidth : Math.min(maxWidth, fitSlideWidth(slideCount, rowWidth));
  return (
    <ScrollView
      horizontal
      accessible
      tabIndex={0}
      role="img"
      aria-label={document ? `Your ${formatCount(slideCount, 'slide')}` : 'A sample carousel'}
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: isFullBleed ? 0 : GUTTER }}
      contentContainerStyle={{ gap: SLIDE_GAP, paddingHorizontal: isFullBleed ? GUTTER : 0 }}
      onLayout={handleLayout}
    >
      {createRange(slideCount).map((slideIndex) => (
        <View key={slideIndex} className="overflow-hidden rounded-thumbnail">
          {document ? (
            <SceneThumbnail document={document} slideIndex={slideIndex} width={width} />
          ) : (
            <SampleSlide slideIndex={slideIndex} width={width} />
          )}
          <ThumbnailOutline />
        </View>
      ))}
    </ScrollView>
  );
}
