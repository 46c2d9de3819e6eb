import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SceneThumbnail } from '@/components/SceneThumbnail';
import { SelectionRing } from '@/components/SelectionRing';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getPhotoSource } from '@/document/photoEdits';
import { buildPhotoFrame } from '@/document/photoFrame';
import type { FilterId, PhotoFrame } from '@/document/schema';
import { usePanelContentWidth } from '@/features/editor/panels/Panel';
import { FILTERS } from '@/rendering/filters';
import type { SceneDocument } from '@/rendering/sceneTypes';
import { getPeekingItemWidth } from '@/utils/getPeekingItemWidth';

const MIN_THUMBNAIL_SIZE = 56;
/** The row's gap and an option's padding. */
const OPTION_GAP = 10;

interface FilterOptionProps {
  photo: PhotoFrame;
  filterId: FilterId | null;
  isSelected: boolean;
  onPress(): void;
}

/** Previews use the highest intensity, so that filters differ visibly at thumbnail size. */
function buildPreviewDocument(photo: PhotoFrame, filterId: FilterId | null): SceneDocument {
  const geometry = { x: 0.5, y: 0.5, width: 1, height: 1, rotation: 0 };
  const frame = buildPhotoFrame(photo.id, getPhotoSource(photo), geometry);
  return {
    format: 'square',
    slideCount: 1,
    background: { type: 'ink', value: 'white' },
    frames: [{ ...frame, mirrored: photo.mirrored, filterId, filterIntensity: 100 }],
  };
}

export function FilterOption({
  photo,
  filterId,
  isSelected,
  onPress,
}: FilterOptionProps): ReactNode {
  const document = useMemo(() => buildPreviewDocument(photo, filterId), [photo, filterId]);
  const rowWidth = usePanelContentWidth() + 16;
  const size = getPeekingItemWidth(rowWidth, MIN_THUMBNAIL_SIZE + OPTION_GAP) - OPTION_GAP;
  const label = filterId ? FILTERS[filterId].label : 'None';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className="items-center gap-1.5 px-px pt-1"
      onPress={onPress}
    >
      <View>
        <SceneThumbnail
          document={document}
          slideIndex={0}
          width={Math.round(size)}
          className="rounded-thumbnail"
        />
        {isSelected && <SelectionRing />}
      </View>
      <Text
        variant="caption"
        isMuted={!isSelected}
        className={isSelected ? 'font-semibold' : undefined}
      >
        {label}
      </Text>
    </Touchable>
  );
}
