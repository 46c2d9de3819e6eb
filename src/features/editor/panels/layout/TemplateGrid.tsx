import { useValue } from '@legendapp/state/react';
import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';
import { ScrollRow } from '@/components/ScrollRow';
import { getSlideHeight } from '@/document/formats';
import type { Project } from '@/document/schema';
import { TemplateTile } from '@/features/editor/panels/layout/TemplateTile';
import { useTemplatePreviews } from '@/features/editor/panels/layout/useTemplatePreviews';
import { usePanelContentWidth } from '@/features/editor/panels/Panel';
import { useEditor } from '@/features/editor/useEditor';
import { getLayoutFrames } from '@/layout/repeatedFrame';
import { listTemplateChoices } from '@/layout/templateChoices';
import { createRange } from '@/utils/createRange';

/** Both forms have the same total height, so the panel keeps its size as the slide count changes. */
const TWO_ROWS = { rowCount: 2, thumbnailHeight: 52 };
const ONE_ROW = { rowCount: 1, thumbnailHeight: 136 };
/** Leaves the sliders in view in a low panel. */
const LOW_ROW = { rowCount: 1, thumbnailHeight: 56 };
/** A narrower canvas would give thumbnails too small to read in two rows. */
const MIN_TWO_ROW_ASPECT = 1.3;
/** A face taller than this fraction of its photo limits most layouts of it to one slide. */
const CLOSE_UP_FACE_HEIGHT = 0.35;

function isSingleCloseUp(project: Project): boolean {
  const frames = getLayoutFrames(project);
  return frames.length === 1 && frames[0].faceBoxes.some(({ h }) => h > CLOSE_UP_FACE_HEIGHT);
}

export function TemplateGrid({ isSpacious }: { isSpacious: boolean }): ReactNode {
  const { project$ } = useEditor();
  const templateId = useValue(() => project$.get().templateId);
  const slideCount = useValue(() => project$.get().slideCount);
  const slideAspect = useValue(() => 1 / getSlideHeight(project$.get().format));
  const photoCount = useValue(() => getLayoutFrames(project$.get()).length);
  const isCloseUp = useValue(() => isSingleCloseUp(project$.get()));
  const previews = useTemplatePreviews();
  const contentWidth = usePanelContentWidth();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  const choices = listTemplateChoices(photoCount, slideCount);
  const tallRows = isCloseUp || slideCount * slideAspect < MIN_TWO_ROW_ASPECT ? ONE_ROW : TWO_ROWS;
  const { rowCount, thumbnailHeight } = isSpacious ? tallRows : LOW_ROW;
  const columns = createRange(Math.ceil(choices.length / rowCount)).map((columnIndex) =>
    choices.slice(columnIndex * rowCount, (columnIndex + 1) * rowCount)
  );

  function handleSelectedColumnLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!hasScrolled.current && layout.x + layout.width > contentWidth) {
      scrollRef.current?.scrollTo({
        x: layout.x - (contentWidth - layout.width) / 2,
        animated: false,
      });
    }
    hasScrolled.current = true;
  }

  return (
    <ScrollRow
      ref={scrollRef}
      role="radiogroup"
      aria-label="Layouts"
      contentContainerClassName="items-start gap-2 px-4 pt-1"
    >
      {columns.map((column) => (
        <View
          key={column[0].template.id}
          className="gap-2"
          onLayout={
            column.some(({ template }) => template.id === templateId)
              ? handleSelectedColumnLayout
              : undefined
          }
        >
          {column.map((choice) => (
            <TemplateTile
              key={choice.template.id}
              {...choice}
              preview={previews[choice.template.id]}
              slideWidth={thumbnailHeight * slideAspect}
              slideHeight={thumbnailHeight}
              isSelected={choice.template.id === templateId}
              currentSlideCount={slideCount}
            />
          ))}
        </View>
      ))}
    </ScrollRow>
  );
}
