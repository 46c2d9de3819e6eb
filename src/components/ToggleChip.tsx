import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { playSelectionHaptic } from '@/utils/haptics';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface ToggleChipProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A switch in the form of a chip, for a row of several. */
export function ToggleChip({ label, isOn, onChange }: ToggleChipProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      className={mergeClassNames(
        'min-h-11 justify-center rounded-full px-2.5',
        isOn ? 'bg-content' : 'bg-control'
      )}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
    >
      <Text variant="caption" className={mergeClassNames('font-semibold', isOn && 'text-surface')}>
        {label}
      </Text>
    </Touchable>
  );
}
