import Info from 'lucide-react-native/icons/info';
import { type Dispatch, type ReactNode, type SetStateAction, useCallback } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ScrollRow } from '@/components/ScrollRow';
import { Text } from '@/components/Text';
import { FORMATS, SLIDE_WIDTH_PX } from '@/document/formats';
import { SlideCheckbox, type SlideStatus } from '@/features/editor/panels/save/SlideCheckbox';
import { getQualityNotes } from '@/features/editor/panels/save/saveMessages';
import { useSlideWidth } from '@/features/editor/panels/save/useSlideWidth';
import type { SceneDocument } from '@/rendering/sceneTypes';

interface SlideSelectionProps {
  document: SceneDocument;
  /** One for each slide. */
  statuses: SlideStatus[];
  isDisabled: boolean;
  setUncheckedIndexes: Dispatch<SetStateAction<number[]>>;
  onUnlock(): void;
}

export function findSlideIndexes(statuses: SlideStatus[], status: SlideStatus): number[] {
  return [...statuses.keys()].filter((index) => statuses[index] === status);
}

export function SlideSelection({
  document,
  statuses,
  isDisabled,
  setUncheckedIndexes,
  onUnlock,
}: SlideSelectionProps): ReactNode {
  const width = useSlideWidth(document.format, document.slideCount, 0.2);
  const checkedIndexes = findSlideIndexes(statuses, 'checked');
  const isAllChecked = !statuses.includes('unchecked');

  // Stable, so that saving one slide renders only its checkbox again.
  const handlePress = useCallback(
    (slideIndex: number, status: SlideStatus): void => {
      if (status === 'locked') {
        onUnlock();
      } else if (status === 'checked') {
        setUncheckedIndexes((indexes) => [...indexes, slideIndex]);
      } else {
        setUncheckedIndexes((indexes) => indexes.filter((index) => index !== slideIndex));
      }
    },
    [onUnlock, setUncheckedIndexes]
  );

  return (
    <>
      <Text variant="caption" isMuted>
        {`${SLIDE_WIDTH_PX} × ${FORMATS[document.format].heightPx} · no watermark`}
      </Text>
      <ScrollRow contentContainerClassName="gap-3 px-4">
        {[...statuses.entries()].map(([slideIndex, status]) => (
          <SlideCheckbox
            key={slideIndex}
            document={document}
            slideIndex={slideIndex}
            width={width}
            status={status}
            isDisabled={isDisabled}
            onPress={handlePress}
          />
        ))}
      </ScrollRow>
      {getQualityNotes(document, checkedIndexes).map((note) => (
        <View key={note} className="flex-row items-center gap-2">
          <Icon icon={Info} size={16} color="content-muted" />
          <Text variant="caption" isMuted className="shrink">
            {note}
          </Text>
        </View>
      ))}
      {document.slideCount > 1 && !statuses.includes('locked') && (
        <View className="-mr-2 -mb-2 flex-row items-center justify-between">
          <Text>
            {statuses.includes('saved')
              ? `${checkedIndexes.length} left to save`
              : `${checkedIndexes.length} of ${document.slideCount} selected`}
          </Text>
          <Button
            label={isAllChecked ? 'Deselect all' : 'Select all'}
            variant="link"
            size="small"
            disabled={isDisabled}
            onPress={() => setUncheckedIndexes(isAllChecked ? checkedIndexes : [])}
          />
        </View>
      )}
    </>
  );
}
