import { useMemo } from 'react';
import { makeMutable } from 'react-native-reanimated';
import type { Frame } from '@/document/schema';
import { useSelectedFrame } from '@/features/editor/useEditor';
import type { LiveFrame } from '@/rendering/sceneTypes';

export interface LiveSelection extends LiveFrame {
  /** The frame in the project, to which a cancelled gesture reverts. */
  storedFrame: Frame;
}

/**
 * Each version of the selected frame gets its own shared value. The scene that is on screen
 * therefore keeps a gesture's result until its successor is drawn, and nothing jumps on release.
 */
export function useLiveSelection(): LiveSelection | null {
  const storedFrame = useSelectedFrame();
  return useMemo(
    () =>
      storedFrame ? { id: storedFrame.id, storedFrame, frame: makeMutable(storedFrame) } : null,
    [storedFrame]
  );
}
