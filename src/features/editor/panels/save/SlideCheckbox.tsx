import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { SceneThumbnail } from '@/components/SceneThumbnail';
import { SelectionRing } from '@/components/SelectionRing';
import { Text } from '@/components/Text';
import { ThumbnailOutline } from '@/components/ThumbnailOutline';
import { Touchable } from '@/components/Touchable';
import { SlideBadge } from '@/features/editor/panels/save/SlideBadge';
import type { SceneDocument } from '@/rendering/sceneTypes';

export type SlideStatus = 'checked' | 'unchecked' | 'locked' | 'saved';

interface SlideCheckboxProps {
  document: SceneDocument;
  slideIndex: number;
  width: number;
  status: SlideStatus;
  isDisabled: boolean;
  onPress(slideIndex: number, status: SlideStatus): void;
}

export const SlideCheckbox = memo(function SlideCheckbox({
  status,
  isDisabled,
  onPress,
  ...thumbnailProps
}: SlideCheckboxProps): ReactNode {
  const slideNumber = thumbnailProps.slideIndex + 1;
  const isSelectable = status === 'checked' || status === 'unchecked';
  return (
    <Touchable
      role="checkbox"
      aria-label={isSelectable ? `Slide ${slideNumber}` : `Slide ${slideNumber}, ${status}`}
      aria-checked={status === 'checked'}
      disabled={isDisabled || status === 'saved'}
      className="items-center gap-1.5 pt-1 opacity-100"
      onPress={() => onPress(thumbnailProps.slideIndex, status)}
    >
      <View>
        <SceneThumbnail {...thumbnailProps} className="rounded-thumbnail" />
        <ThumbnailOutline />
        {status === 'checked' && (
          <>
            <SelectionRing />
            <SlideBadge>
              <Icon icon={Check} color="on-accent" size={14} strokeWidth={3} />
            </SlideBadge>
          </>
        )}
        {status === 'unchecked' && (
          <View className="absolute top-1.5 right-1.5 h-6 w-6 rounded-full border-2 border-white bg-black/60" />
        )}
        {!isSelectable && (
          <View className="absolute inset-0 items-center justify-center rounded-thumbnail bg-black/50">
            <Icon
              icon={status === 'locked' ? Lock : Check}
              color="on-accent"
              size={20}
              strokeWidth={2}
            />
          </View>
        )}
      </View>
      <Text variant="caption" isMuted>
        {status === 'saved' ? 'Saved' : slideNumber}
      </Text>
    </Touchable>
  );
});
