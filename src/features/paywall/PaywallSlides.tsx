import { type ReactNode, useCallback } from 'react';
import { ScrollView, View } from 'react-native';
import { SceneThumbnail } from '@/components/SceneThumbnail';
import { getSlideHeight } from '@/document/formats';
import { SAMPLE_SLIDE_COUNT, SampleSlide } from '@/features/start/SampleSlide';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useSystems } from '@/hooks/useSystems';
import type { SceneDocument } from '@/rendering/sceneTypes';
import { createRange } from '@/utils/createRange';
import { formatCount } from '@/utils/formatCount';

interface PaywallSlidesProps {
  /** Defaults to the latest project, or to the sample when there is none. */
  openDocument: SceneDocument | undefined;
  height: number;
}

export function PaywallSlides({ openDocument, height }: PaywallSlidesProps): ReactNode {
  const { projects } = useSystems();
  const [result] = useAsyncValue(
    useCallback(async () => {
      const latestProject = projects.visibleProjects$.peek().at(0);
      return openDocument ?? (latestProject && projects.loadProject(latestProject.id));
    }, [openDocument, projects])
  );
  if (result.status === 'loading') {
    return <View style={{ height }} />;
  }

  const document = result.status === 'loaded' ? result.value : undefined;
  const slideCount = document?.slideCount ?? SAMPLE_SLIDE_COUNT;
  const width = Math.round(height / getSlideHeight(document?.format ?? 'carousel'));
  return (
    <ScrollView
      horizontal
      accessible
      tabIndex={0}
      role="img"
      aria-label={document ? `Your ${formatCount(slideCount, 'slide')}` : 'A sample carousel'}
      showsHorizontalScrollIndicator={false}
      style={{ height, flexGrow: 0, flexShrink: 0 }}
      contentContainerClassName="items-start gap-[3px] px-6"
    >
      {createRange(slideCount).map((slideIndex) => (
        <View key={slideIndex} className="overflow-hidden rounded-thumbnail">
          {document ? (
            <SceneThumbnail document={document} slideIndex={slideIndex} width={width} />
          ) : (
            <SampleSlide slideIndex={slideIndex} width={width} />
          )}
        </View>
      ))}
    </ScrollView>
  );
}
