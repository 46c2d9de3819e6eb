import type { ReactNode } from 'react';
import { type StyleProp, type TextStyle, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface ChipProps {
  label: string;
  isSelected: boolean;
  labelStyle?: StyleProp<TextStyle>;
  onPress(): void;
}

export function Chip({ label, isSelected, labelStyle, onPress }: ChipProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className="py-1"
      onPress={onPress}
    >
      <View
        className={mergeClassNames(
          'min-h-9 justify-center rounded-full px-4',
          isSelected ? 'bg-content' : 'bg-control'
        )}
      >
        <Text className={isSelected ? 'text-surface' : 'text-content'} style={labelStyle}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
