import { useValue } from '@legendapp/state/react';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { IconButton } from '@/components/IconButton';
import { SceneThumbnail } from '@/components/SceneThumbnail';
import { SelectionRing } from '@/components/SelectionRing';
import { ThumbnailOutline } from '@/components/ThumbnailOutline';
import { Touchable } from '@/components/Touchable';
import { getSlideHeight } from '@/document/formats';
import { MAX_SLIDE_COUNT } from '@/document/limits';
import type { Project } from '@/document/schema';
import { appendSlide } from '@/features/editor/slides/appendSlide';
import { useEditor } from '@/features/editor/useEditor';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { createRange } from '@/utils/createRange';
import { playSelectionHaptic } from '@/utils/haptics';

const THUMBNAIL_HEIGHT = 55;
const MIN_CELL_WIDTH = 44;
const GUTTER = 12;

/** Returns the project, except that it holds still while a panel covers the strip. */
function useUncoveredProject(): Project {
  const { project$, activePanel$ } = useEditor();
  const uncovered = useValue(() => (activePanel$.get() === null ? project$.get() : null));
  const [project, setProject] = useState(() => project$.peek());
  if (uncovered && uncovered !== project) {
    setProject(uncovered);
  }
  return project;
}

/** Thumbnails that jump to a slide. The strip keeps the visible slide centered. */
export function SlideStrip(): ReactNode {
  const editor = useEditor();
  const project = useUncoveredProject();
  const visibleSlideIndex = useValue(editor.visibleSlideIndex$);
  const scrollRef = useRef<ScrollView>(null);
  const [stripSize, handleLayout] = useMeasuredSize();
  const isMotionReduced = useReducedMotion();
  const thumbnailWidth = Math.round(THUMBNAIL_HEIGHT / getSlideHeight(project.format));
  const cellWidth = Math.max(thumbnailWidth + 8, MIN_CELL_WIDTH);
  const centeredOffset = stripSize
    ? GUTTER + (visibleSlideIndex + 0.5) * cellWidth - stripSize.width / 2
    : 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(centeredOffset, 0), animated: !isMotionReduced });
  }, [centeredOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="self-stretch"
      contentContainerClassName="grow items-center justify-center px-3"
      onLayout={handleLayout}
    >
      {createRange(project.slideCount).map((slideIndex) => (
        <Touchable
          key={slideIndex}
          aria-label={`Go to slide ${slideIndex + 1}`}
          accessibilityState={{ selected: slideIndex === visibleSlideIndex }}
          hitSlop={(cellWidth - thumbnailWidth) / 2}
          style={{ marginHorizontal: (cellWidth - thumbnailWidth) / 2 }}
          onPress={() => {
            playSelectionHaptic();
            editor.showSlide(slideIndex);
          }}
        >
          <SceneThumbnail
            document={project}
            slideIndex={slideIndex}
            width={thumbnailWidth}
            className="rounded-thumbnail"
          />
          <ThumbnailOutline />
          {slideIndex === visibleSlideIndex && <SelectionRing />}
        </Touchable>
      ))}
      {project.slideCount < MAX_SLIDE_COUNT && (
        <IconButton
          icon={Plus}
          label="Add slide"
          color="content-muted"
          className="mx-1 rounded-thumbnail bg-control"
          style={{ height: THUMBNAIL_HEIGHT }}
          onPress={() => appendSlide(editor)}
        />
      )}
    </ScrollView>
  );
}
