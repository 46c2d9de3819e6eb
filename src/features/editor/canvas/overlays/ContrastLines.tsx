import { Points } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import type { Point } from '@/document/geometry';

/** Thin light lines with a dark edge, visible on any photo or background. */
export function ContrastLines({ segments }: { segments: DerivedValue<Point[]> }): ReactNode {
  return (
    <>
      <Points mode="lines" points={segments} strokeWidth={2.5} color="#00000033" />
      <Points mode="lines" points={segments} strokeWidth={1} color="#FFFFFFE6" />
    </>
  );
}
