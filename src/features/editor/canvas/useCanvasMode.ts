import { useValue } from '@legendapp/state/react';
import { useEditor } from '@/features/editor/useEditor';
import type { EditorMode } from '@/systems/editor';

/** In `style` the selection has no outline or handles: they would hide the border being edited. */
export type CanvasMode = EditorMode | 'style';

export function useCanvasMode(): CanvasMode {
  const { mode$, activePanel$ } = useEditor();
  return useValue(() => (activePanel$.get() === 'style' ? 'style' : mode$.get()));
}
