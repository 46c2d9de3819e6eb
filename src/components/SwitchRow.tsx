import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MotionView } from '@/components/MotionView';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { playSelectionHaptic } from '@/utils/haptics';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      className="min-h-11 flex-row items-center justify-between gap-3"
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
    >
      <Text className="shrink">{label}</Text>
      <View
        className={mergeClassNames(
          'h-8 w-[52px] rounded-full p-0.5',
          isOn ? 'bg-accent-fill' : 'bg-track'
        )}
      >
        <MotionView
          animate={{ x: isOn ? 20 : 0 }}
          className={mergeClassNames(
            'h-7 w-7 rounded-full',
            isOn ? 'bg-on-accent' : 'bg-content-muted'
          )}
        />
      </View>
    </Touchable>
  );
}
