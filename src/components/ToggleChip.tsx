import type { ReactNode } from 'react';
import { View } from 'react-native';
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
      className="py-1"
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
    >
      <View
        className={mergeClassNames(
          'min-h-9 justify-center rounded-full px-[9px]',
          isOn ? 'bg-content' : 'bg-control'
        )}
      >
        <Text
          variant="caption"
          className={mergeClassNames('font-semibold', isOn && 'text-surface')}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
