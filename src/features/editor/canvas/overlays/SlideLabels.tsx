import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { SlideLabel } from '@/features/editor/canvas/overlays/SlideLabel';
import type { Viewport } from '@/features/editor/canvas/viewport/coordinates';
import { useEditor } from '@/features/editor/useEditor';
import { useSystems } from '@/hooks/useSystems';
import { isSlideLocked } from '@/systems/saveSession';
import { createRange } from '@/utils/createRange';

export function SlideLabels({ viewport }: { viewport: SharedValue<Viewport> }): ReactNode {
  const { project$, mode$ } = useEditor();
  const { entitlement$ } = useSystems().entitlement;
  const slideCount = useValue(() => project$.get().slideCount);
  const isCropping = useValue(() => mode$.get() === 'crop');
  const isPro = useValue(() => entitlement$.get().isPro);
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-0"
      style={{ opacity: isCropping ? 0 : 1 }}
    >
      {createRange(slideCount).map((slideIndex) => (
        <SlideLabel
          key={slideIndex}
          slideIndex={slideIndex}
          isLocked={isSlideLocked(slideIndex, isPro)}
          viewport={viewport}
        />
      ))}
    </View>
  );
}
