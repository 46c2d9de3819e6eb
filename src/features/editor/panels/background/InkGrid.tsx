import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ColorDot } from '@/components/color/ColorDot';
import { Swatch } from '@/components/color/Swatch';
import { INK_IDS, INKS, type InkId } from '@/document/inks';

interface InkGridProps {
  selectedInkId: InkId | null;
  onSelect(inkId: InkId): void;
}

export function InkGrid({ selectedInkId, onSelect }: InkGridProps): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label="Inks"
      className="-mx-2.5 grow flex-row flex-wrap content-around gap-y-0.5"
    >
      {INK_IDS.map((inkId) => (
        <Swatch
          key={inkId}
          label={INKS[inkId].label}
          isLabelVisible
          isSelected={inkId === selectedInkId}
          width="14.28%"
          onPress={() => onSelect(inkId)}
        >
          <ColorDot color={INKS[inkId].color} />
        </Swatch>
      ))}
    </View>
  );
}
