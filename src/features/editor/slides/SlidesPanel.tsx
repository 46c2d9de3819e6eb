import { useValue } from '@legendapp/state/react';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { MAX_SLIDE_COUNT, MIN_SLIDE_COUNT } from '@/document/limits';
import { removeSlide } from '@/document/slideEdits';
import { Panel, usePanelContentWidth } from '@/features/editor/panels/Panel';
import { appendSlide } from '@/features/editor/slides/appendSlide';
import { SlideGrid } from '@/features/editor/slides/SlideGrid';
import { useEditor } from '@/features/editor/useEditor';
import { formatCount } from '@/utils/formatCount';

export function SlidesPanel(): ReactNode {
  const editor = useEditor();
  const project = useValue(editor.project$);
  const visibleSlideIndex = useValue(editor.visibleSlideIndex$);
  const width = usePanelContentWidth();
  const { slideCount } = project;

  return (
    <Panel
      title="Slides"
      footer={
        <View className="flex-row gap-2">
          <Button
            label={`Remove slide ${visibleSlideIndex + 1}`}
            icon={Trash}
            variant="secondary"
            size="small"
            className="shrink grow px-3"
            disabled={slideCount === MIN_SLIDE_COUNT}
            onPress={() =>
              editor.applyEdit((current) => removeSlide(current, editor.visibleSlideIndex$.peek()))
            }
          />
          <Button
            label="Add slide"
            icon={Plus}
            variant="secondary"
            size="small"
            className="shrink grow px-3"
            disabled={slideCount === MAX_SLIDE_COUNT}
            onPress={() => appendSlide(editor)}
          />
        </View>
      }
    >
      <Text variant="caption" isMuted className="-mt-1 mb-2">
        {formatCount(slideCount, 'slide')}
        {slideCount === MAX_SLIDE_COUNT && ' (the limit)'}
        {slideCount > 1 && ' · drag to reorder'}
      </Text>
      <SlideGrid key={slideCount} project={project} width={width} />
    </Panel>
  );
}
