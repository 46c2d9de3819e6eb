import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ColorDot } from '@/components/color/ColorDot';
import { HueWheel } from '@/components/color/HueWheel';
import { Swatch } from '@/components/color/Swatch';
import { OptionRow } from '@/components/OptionRow';
import { INKS, type InkId } from '@/document/inks';
import { getPeekingItemWidth } from '@/utils/getPeekingItemWidth';

const SWATCH_INK_IDS: InkId[] = [
  'white',
  'espresso',
  'paper',
  'clay',
  'ochre',
  'moss',
  'navy',
  'blush',
  'black',
  'wine',
  'butter',
  'sky',
  'lilac',
];

interface SwatchRowProps {
  label: string;
  color: string;
  /** Inside the parent's gutters. */
  width: number;
  onSelect(color: string): void;
  onOpenPicker(): void;
}

export function SwatchRow({
  label,
  color,
  width,
  onSelect,
  onOpenPicker,
}: SwatchRowProps): ReactNode {
  const selectedInkId = SWATCH_INK_IDS.find((inkId) => INKS[inkId].color === color.toUpperCase());
  // The row starts 6 pt into the left gutter and ends after the right one.
  const swatchWidth = getPeekingItemWidth(width + 6 + 16, 44);
  return (
    <OptionRow
      label={label}
      selectedIndex={selectedInkId ? SWATCH_INK_IDS.indexOf(selectedInkId) + 1 : 0}
      optionCount={SWATCH_INK_IDS.length + 1}
      contentContainerClassName="px-2.5"
    >
      <Swatch
        label="Custom color"
        width={swatchWidth}
        isSelected={!selectedInkId}
        onPress={onOpenPicker}
      >
        <View className="pointer-events-none items-center justify-center">
          <HueWheel />
          {!selectedInkId && (
            <ColorDot color={color} className="absolute h-6 w-6 border-2 border-surface-raised" />
          )}
        </View>
      </Swatch>
      {SWATCH_INK_IDS.map((inkId) => (
        <Swatch
          key={inkId}
          width={swatchWidth}
          label={INKS[inkId].label}
          isSelected={inkId === selectedInkId}
          onPress={() => onSelect(INKS[inkId].color)}
        >
          <ColorDot color={INKS[inkId].color} />
        </Swatch>
      ))}
    </OptionRow>
  );
}
