import { useValue } from '@legendapp/state/react';
import { useEditor } from '@/features/editor/useEditor';
import type { EditorMode } from '@/systems/editor';

/**
 * In `replacePhoto` the selection has no handles. In `style` it has no outline either, which would
 * hide the border being edited.
 */
export type CanvasMode = EditorMode | 'replacePhoto' | 'style';

export function useCanvasMode(): CanvasMode {
  const { mode$, activePanel$ } = useEditor();
  return useValue(() => {
    const panelId = activePanel$.get();
    return panelId === 'style' || panelId === 'replacePhoto' ? panelId : mode$.get();
  });
}
