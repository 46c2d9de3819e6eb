import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';
import type { Frame } from '@/document/schema';
import { useSystems } from '@/hooks/useSystems';
import type { SceneFonts } from '@/rendering/text/SceneFonts';

const NO_FRAMES: readonly Frame[] = [];

/** Returns the loaded fonts, or null while they load. Pass the `frames` that will be drawn. */
export function useSceneFonts(frames = NO_FRAMES): SceneFonts | null {
  const { fonts, feedback } = useSystems();
  useEffect(() => {
    fonts
      .loadFonts(frames)
      .catch(() =>
        feedback.showToast({ message: 'Some fonts couldn’t be loaded.', tone: 'error' })
      );
  }, [fonts, feedback, frames]);
  return useValue(fonts.sceneFonts$);
}
