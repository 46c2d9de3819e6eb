import { useValue } from '@legendapp/state/react';
import { type ReactNode, useEffect } from 'react';
import { findFrame } from '@/document/frameEdits';
import { replacePhoto } from '@/document/photoEdits';
import type { PhotoSource } from '@/document/schema';
import { Panel } from '@/features/editor/panels/Panel';
import { PhotoChooser } from '@/features/editor/panels/photo/PhotoChooser';
import { useEditor, useSelectedFrame } from '@/features/editor/useEditor';
import type { Editor } from '@/systems/editor';

function closeReplacePanel(editor: Editor): void {
  if (editor.activePanel$.peek() === 'replacePhoto') {
    editor.closePanel();
  }
}

export function ReplacePhotoPanel(): ReactNode {
  const editor = useEditor();
  const frameId = useValue(editor.selectedFrameId$);
  const isPhotoSelected = useSelectedFrame()?.kind === 'photo';

  useEffect(() => {
    if (!isPhotoSelected) {
      closeReplacePanel(editor);
    }
  }, [editor, isPhotoSelected]);

  function replaceSelectedPhoto(source: PhotoSource): void {
    editor.applyEdit((project) => {
      const frame = findFrame(project, frameId);
      return frame?.kind === 'photo' ? replacePhoto(project, frame, source) : project;
    });
    closeReplacePanel(editor);
  }

  return (
    <Panel title="Replace photo" variant="list">
      <PhotoChooser onChoose={replaceSelectedPhoto} />
    </Panel>
  );
}
