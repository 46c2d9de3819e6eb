import { useValue } from '@legendapp/state/react';
import Play from 'lucide-react-native/icons/play';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { Notice, type NoticeProps } from '@/components/Notice';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ProjectTitle } from '@/features/editor/ProjectTitle';
import { SelectionBar } from '@/features/editor/toolbar/SelectionBar';
import { useEditor } from '@/features/editor/useEditor';
import { useEditorMetrics } from '@/features/editor/useEditorMetrics';

interface EditorHeaderProps {
  hint: NoticeProps | null;
  onPreview(): void;
}

export function EditorHeader({ hint, onPreview }: EditorHeaderProps): ReactNode {
  const editor = useEditor();
  const isCropping = useValue(() => editor.mode$.get() === 'crop');
  const canUndo = useValue(editor.canUndo$) && !isCropping;
  const canRedo = useValue(editor.canRedo$) && !isCropping;
  const hasSelection = useValue(() => editor.selectedFrameId$.get() !== null);
  const { dockRowCount, isHintInHeader } = useEditorMetrics();

  function openPreview(): void {
    editor.closePanel();
    onPreview();
  }

  return (
    <ScreenHeader
      trailing={
        <>
          <IconButton icon={Undo2} label="Undo" disabled={!canUndo} onPress={editor.undoEdit} />
          <IconButton icon={Redo2} label="Redo" disabled={!canRedo} onPress={editor.redoEdit} />
          <IconButton icon={Play} label="Preview" disabled={isCropping} onPress={openPreview} />
        </>
      }
    >
      <ProjectTitle disabled={isCropping} />
      {dockRowCount === 0 && <SelectionBar />}
      {isHintInHeader && hint && !hasSelection && <Notice {...hint} className="mr-2 max-w-[72%]" />}
    </ScreenHeader>
  );
}
