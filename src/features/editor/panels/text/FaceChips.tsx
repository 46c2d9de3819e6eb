import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { OptionRow } from '@/components/OptionRow';
import { TEXT_FACES, type TextFace } from '@/document/schema';
import { useSceneFonts } from '@/hooks/useSceneFonts';

/** The font sizes make the labels look equally large. */
const FACE_CHIPS: Record<TextFace, { label: string; fontSize: number }> = {
  bundledSerif: { label: 'Headline', fontSize: 15 },
  bundledSans: { label: 'Modern', fontSize: 13 },
  bundledScript: { label: 'Script', fontSize: 21 },
  sys1: { label: 'Classic', fontSize: 14 },
  sys2: { label: 'Book', fontSize: 14 },
  sys3: { label: 'Mono', fontSize: 14 },
  sys4: { label: 'Narrow', fontSize: 15 },
};

interface FaceChipsProps {
  selectedFace: TextFace;
  onSelect(face: TextFace): void;
}

export function FaceChips({ selectedFace, onSelect }: FaceChipsProps): ReactNode {
  const fonts = useSceneFonts();
  return (
    <OptionRow
      label="Font"
      selectedIndex={TEXT_FACES.indexOf(selectedFace)}
      optionCount={TEXT_FACES.length}
      contentContainerClassName="gap-1.5 px-4"
    >
      {TEXT_FACES.map((face) => (
        <Chip
          key={face}
          label={FACE_CHIPS[face].label}
          isSelected={face === selectedFace}
          labelStyle={{
            fontFamily: fonts?.families[face],
            fontSize: FACE_CHIPS[face].fontSize,
            lineHeight: 34,
          }}
          onPress={() => onSelect(face)}
        />
      ))}
    </OptionRow>
  );
}
