import { useValue } from '@legendapp/state/react';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Stepper } from '@/components/Stepper';
import { MAX_SLIDE_COUNT } from '@/document/limits';
import { usePanelContentWidth } from '@/features/editor/panels/Panel';
import { useEditor } from '@/features/editor/useEditor';
import { canShuffleLayout, shuffleLayout } from '@/layout/shuffleLayout';
import {
  canDecrementSlideCount,
  decrementSlideCount,
  incrementSlideCount,
} from '@/layout/slideCountEdits';
import { formatCount } from '@/utils/formatCount';
import { mergeClassNames } from '@/utils/mergeClassNames';

/** In a narrower title row, the stepper shows the count without its unit. */
const MIN_WIDTH_WITH_UNIT = 340;

export function LayoutActions({ isCompact = false }: { isCompact?: boolean }): ReactNode {
  const { project$, applyEdit } = useEditor();
  const slideCount = useValue(() => project$.get().slideCount);
  const canDecrement = useValue(() => canDecrementSlideCount(project$.get()));
  const canShuffle = useValue(() => canShuffleLayout(project$.get()));
  const hasUnit = usePanelContentWidth() >= MIN_WIDTH_WITH_UNIT || !isCompact;
  const shuffleProps = {
    label: 'Shuffle',
    icon: Shuffle,
    disabled: !canShuffle,
    onPress: () => applyEdit(shuffleLayout),
  };
  return (
    <View
      className={mergeClassNames(
        'flex-row flex-wrap items-center justify-between gap-1',
        isCompact && 'my-1'
      )}
    >
      <Stepper
        valueText={hasUnit ? formatCount(slideCount, 'slide') : String(slideCount)}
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
      {isCompact ? (
        <IconButton {...shuffleProps} iconSize={18} className="bg-control" />
      ) : (
        <Button {...shuffleProps} variant="secondary" size="small" />
      )}
    </View>
  );
}
