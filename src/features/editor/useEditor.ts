import { useValue } from '@legendapp/state/react';
import { createContext } from 'react';
import { findFrame } from '@/document/frameEdits';
import type { Frame } from '@/document/schema';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Editor } from '@/systems/editor';

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  return useRequiredContext(EditorContext, 'EditorContext');
}

export function useSelectedFrame(): Frame | undefined {
  const { project$, selectedFrameId$ } = useEditor();
  return useValue(() => findFrame(project$.get(), selectedFrameId$.get()));
}
