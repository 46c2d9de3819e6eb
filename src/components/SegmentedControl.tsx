import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { playSelectionHaptic } from '@/utils/haptics';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface SegmentedControlProps<T extends string> {
  label: string;
  /** An option with an icon shows the icon alone. */
  options: readonly { value: T; label: string; icon?: LucideIcon }[];
  value: T;
  /** Set it inside a row, where Yoga would let growing options fill the whole row. */
  isContentSized?: boolean;
  className?: string;
  onChange(value: T): void;
}

export function SegmentedControl<T extends string>({
  label,
  options,
  value,
  isContentSized = false,
  className,
  onChange,
}: SegmentedControlProps<T>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames('flex-row rounded-full bg-control px-1', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            className={mergeClassNames('shrink py-1', !isContentSized && 'grow')}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          >
            <View
              className={mergeClassNames(
                'min-h-9 grow items-center justify-center rounded-full px-3',
                isSelected ? 'bg-content' : 'bg-control'
              )}
            >
              {option.icon ? (
                <Icon icon={option.icon} size={20} color={isSelected ? 'surface' : 'content'} />
              ) : (
                <Text
                  variant="caption"
                  maxFontSizeMultiplier={1.5}
                  className={mergeClassNames(
                    'text-center font-semibold',
                    isSelected && 'text-surface'
                  )}
                >
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
