import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { playSelectionHaptic } from '@/utils/haptics';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface SwatchProps {
  label: string;
  isSelected: boolean;
  isLabelVisible?: boolean;
  width: DimensionValue;
  /** A 32 pt circle. */
  children: ReactNode;
  onPress(): void;
}

export function Swatch({
  label,
  isSelected,
  isLabelVisible = false,
  width,
  children,
  onPress,
}: SwatchProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className="min-h-11 min-w-11 items-center py-0.5"
      style={{ width }}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <View
        className={mergeClassNames(
          'rounded-full border-2 p-0.5',
          isSelected ? 'border-accent' : 'border-transparent'
        )}
      >
        {children}
      </View>
      {isLabelVisible && (
        <Text
          variant="label"
          isMuted={!isSelected}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="mt-0.5 w-14 max-w-14 text-center"
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}
