import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SceneThumbnail } from '@/components/SceneThumbnail';
import { SelectionRing } from '@/components/SelectionRing';
import { Text } from '@/components/Text';
import { ThumbnailOutline } from '@/components/ThumbnailOutline';
import { Touchable } from '@/components/Touchable';
import { clampValue } from '@/document/geometry';
import { applyChoice } from '@/features/editor/panels/layout/applyChoice';
import type { TemplatePreview } from '@/features/editor/panels/layout/useTemplatePreviews';
import { useEditor } from '@/features/editor/useEditor';
import type { TemplateChoice } from '@/layout/templateChoices';
import { formatCount } from '@/utils/formatCount';
import { playSelectionHaptic } from '@/utils/haptics';
import { mergeClassNames } from '@/utils/mergeClassNames';

/** A longer layout shows its first slides only. */
const MAX_THUMBNAIL_WIDTH = 220;

interface TemplateTileProps extends TemplateChoice {
  /** Undefined until it is computed. */
  preview: TemplatePreview | undefined;
  /** The size of one slide in the thumbnail, in points. */
  slideWidth: number;
  slideHeight: number;
  isSelected: boolean;
  currentSlideCount: number;
}

export const TemplateTile = memo(function TemplateTile({
  template,
  slideCount,
  preview,
  slideWidth,
  slideHeight,
  isSelected,
  currentSlideCount,
}: TemplateTileProps): ReactNode {
  const { applyEdit } = useEditor();
  const resultSlideCount = Math.max(slideCount - (preview?.droppedSlideCount ?? 0), 1);
  const visibleCount = clampValue(
    Math.floor(MAX_THUMBNAIL_WIDTH / slideWidth),
    1,
    resultSlideCount
  );
  const width = visibleCount * slideWidth;
  const label =
    resultSlideCount !== currentSlideCount
      ? `${template.label} · ${formatCount(resultSlideCount, 'slide')}`
      : template.label;

  function handlePress(): void {
    playSelectionHaptic();
    applyEdit((project) => applyChoice(project, { template, slideCount }));
  }

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className="min-w-11 gap-1.5"
      onPress={handlePress}
    >
      <View className="rounded-thumbnail bg-control" style={{ width, height: slideHeight }}>
        {preview && (
          <SceneThumbnail
            document={{ ...preview.project, slideCount: visibleCount }}
            width={width}
            className="rounded-thumbnail"
          />
        )}
        <ThumbnailOutline />
        {isSelected && <SelectionRing />}
      </View>
      <Text
        variant="caption"
        isMuted={!isSelected}
        className={mergeClassNames(isSelected && 'font-semibold')}
      >
        {label}
      </Text>
    </Touchable>
  );
});
