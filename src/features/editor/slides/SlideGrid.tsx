import { useValue } from '@legendapp/state/react';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { SceneThumbnail } from '@/components/SceneThumbnail';
import { SelectionRing } from '@/components/SelectionRing';
import { Text } from '@/components/Text';
import { ThumbnailOutline } from '@/components/ThumbnailOutline';
import { Touchable } from '@/components/Touchable';
import { getSlideHeight } from '@/document/formats';
import { clampValue } from '@/document/geometry';
import type { Project } from '@/document/schema';
import { moveSlide } from '@/document/slideEdits';
import { DraggableCell } from '@/features/editor/slides/DraggableCell';
import { computeSlideGrid } from '@/features/editor/slides/slideGridGeometry';
import { useEditor } from '@/features/editor/useEditor';
import { createRange } from '@/utils/createRange';
import { moveItem } from '@/utils/moveItem';

const MOVE_ACTIONS = [
  { name: 'moveEarlier', label: 'Move earlier' },
  { name: 'moveLater', label: 'Move later' },
];

/** Slides that reorder by dragging. Remount it when the slide count changes. */
export function SlideGrid({ project, width }: { project: Project; width: number }): ReactNode {
  const editor = useEditor();
  const visibleSlideIndex = useValue(editor.visibleSlideIndex$);
  // Slides have no ids. These follow a moved slide, so that its cell keeps its rendered image.
  const [cellIds, setCellIds] = useState(() => createRange(project.slideCount));
  const displayedCellIds = useSharedValue(cellIds);
  const grid = computeSlideGrid(width, project.slideCount, getSlideHeight(project.format));

  function handleMove(fromIndex: number, toIndex: number): void {
    const nextCellIds = moveItem(cellIds, fromIndex, toIndex);
    setCellIds(nextCellIds);
    displayedCellIds.set(nextCellIds);
    editor.applyEdit((current) => moveSlide(current, fromIndex, toIndex));
    editor.showSlide(toIndex);
  }

  return (
    <View style={{ height: grid.height }}>
      {cellIds.map((cellId, slideIndex) => (
        <DraggableCell
          key={cellId}
          grid={grid}
          cellIds={cellIds}
          index={slideIndex}
          displayedCellIds={displayedCellIds}
          onMove={handleMove}
        >
          <Touchable
            role="radio"
            aria-label={`Slide ${slideIndex + 1}`}
            aria-checked={slideIndex === visibleSlideIndex}
            accessibilityActions={MOVE_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => {
              const toIndex = slideIndex + (nativeEvent.actionName === 'moveLater' ? 1 : -1);
              handleMove(slideIndex, clampValue(toIndex, 0, project.slideCount - 1));
            }}
            onPress={() => editor.showSlide(slideIndex)}
          >
            <View>
              <SceneThumbnail
                document={project}
                slideIndex={slideIndex}
                width={grid.cell.width}
                className="rounded-thumbnail"
              />
              <ThumbnailOutline />
              {slideIndex === visibleSlideIndex && <SelectionRing />}
              <View className="absolute bottom-1 left-1 min-h-5 min-w-5 items-center justify-center rounded-full bg-black/70 px-1">
                <Text variant="label" className="font-semibold text-on-accent">
                  {slideIndex + 1}
                </Text>
              </View>
            </View>
          </Touchable>
        </DraggableCell>
      ))}
    </View>
  );
}
