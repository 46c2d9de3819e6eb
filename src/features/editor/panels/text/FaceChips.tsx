import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { ScrollRow } from '@/components/ScrollRow';
import { TEXT_FACES, type TextFace } from '@/document/schema';
import { useSceneFonts } from '@/hooks/useSceneFonts';

/** The font sizes make the labels look equally large. */
const FACE_CHIPS: Record<TextFace, { label: string; fontSize: number }> = {
  bundledSerif: { label: 'Headline', fontSize: 16 },
  bundledSans: { label: 'Modern', fontSize: 14 },
  bundledScript: { label: 'Script', fontSize: 22 },
  sys1: { label: 'Classic', fontSize: 15 },
  sys2: { label: 'Book', fontSize: 15 },
  sys3: { label: 'Mono', fontSize: 14 },
  sys4: { label: 'Narrow', fontSize: 16 },
};

interface FaceChipsProps {
  selectedFace: TextFace;
  onSelect(face: TextFace): void;
}

export function FaceChips({ selectedFace, onSelect }: FaceChipsProps): ReactNode {
  const fonts = useSceneFonts();
  return (
    <ScrollRow role="radiogroup" aria-label="Font">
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
    </ScrollRow>
  );
}
