import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SceneThumbnail } from '@/components/SceneThumbnail';
import { SelectionRing } from '@/components/SelectionRing';
import { Text } from '@/components/Text';
import { ThumbnailOutline } from '@/components/ThumbnailOutline';
import { Touchable } from '@/components/Touchable';
import { applyChoice } from '@/features/editor/panels/layout/applyChoice';
import type { TemplatePreview } from '@/features/editor/panels/layout/useTemplatePreviews';
import { useEditor } from '@/features/editor/useEditor';
import type { TemplateChoice } from '@/layout/templateChoices';
import { createRange } from '@/utils/createRange';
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
  const maxVisibleCount = Math.max(Math.floor(MAX_THUMBNAIL_WIDTH / slideWidth), 1);
  const visibleCount = Math.min(resultSlideCount, maxVisibleCount);
  const countText = formatCount(resultSlideCount, 'slide');
  const label =
    resultSlideCount === currentSlideCount ? template.label : `${template.label} · ${countText}`;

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
      onPress={isSelected ? undefined : handlePress}
    >
      <View
        className="rounded-thumbnail bg-control"
        style={{ width: visibleCount * slideWidth, height: slideHeight }}
      >
        {preview && (
          <SceneThumbnail
            document={{ ...preview.project, slideCount: visibleCount }}
            width={visibleCount * slideWidth}
            className="rounded-thumbnail"
          />
        )}
        {createRange(visibleCount - 1).map((index) => (
          <View
            key={index}
            className="absolute inset-y-0 w-px bg-white/60"
            style={{ left: (index + 1) * slideWidth }}
          />
        ))}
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
