import { useEffect, useState } from 'react';
import type { Project } from '@/document/schema';
import { useSystems } from '@/hooks/useSystems';
import { createEditor, type Editor } from '@/systems/editor';

/** Opens an editor on `project` and saves it when the screen closes. */
export function useEditorLifecycle(project: Project): Editor {
  const { projects } = useSystems();
  const [editor] = useState(() => createEditor(project, projects.saveProject));
  useEffect(
    () => () => {
      editor.stopAutosave();
      void editor.flushAutosave();
    },
    [editor]
  );
  return editor;
}
