import { useValue } from '@legendapp/state/react';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Stepper } from '@/components/Stepper';
import { MAX_SLIDE_COUNT } from '@/document/limits';
import { useEditor } from '@/features/editor/useEditor';
import { canShuffleLayout, shuffleLayout } from '@/layout/shuffleLayout';
import {
  canDecrementSlideCount,
  decrementSlideCount,
  incrementSlideCount,
} from '@/layout/slideCountEdits';
import { formatCount } from '@/utils/formatCount';

export function LayoutActions(): ReactNode {
  const { project$, applyEdit } = useEditor();
  const slideCount = useValue(() => project$.get().slideCount);
  const canDecrement = useValue(() => canDecrementSlideCount(project$.get()));
  const canShuffle = useValue(() => canShuffleLayout(project$.get()));
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Stepper
        valueText={formatCount(slideCount, 'slide')}
        decrement={{
          label: 'Fewer slides',
          disabled: !canDecrement,
          onPress: () => applyEdit(decrementSlideCount),
        }}
        increment={{
          label: 'More slides',
          disabled: slideCount === MAX_SLIDE_COUNT,
          onPress: () => applyEdit(incrementSlideCount),
        }}
      />
      <Button
        label="Shuffle"
        icon={Shuffle}
        variant="secondary"
        size="small"
        disabled={!canShuffle}
        onPress={() => applyEdit(shuffleLayout)}
      />
    </View>
  );
}
