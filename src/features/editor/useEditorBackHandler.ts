import { useValue } from '@legendapp/state/react';
import { useIsFocused } from '@react-navigation/native';
import { useEditor } from '@/features/editor/useEditor';
import { useBackHandler } from '@/hooks/useBackHandler';

/** Android Back closes the innermost thing: a mode, then a panel, then the selection. */
export function useEditorBackHandler(): void {
  const editor = useEditor();
  const isInMode = useValue(() => editor.mode$.get() !== 'arrange');
  const hasPanel = useValue(() => editor.activePanel$.get() !== null);
  const hasSelection = useValue(() => editor.selectedFrameId$.get() !== null);

  useBackHandler(useIsFocused() && (hasPanel || hasSelection), () => {
    if (isInMode) {
      editor.cancelPreview();
      editor.mode$.set('arrange');
    } else if (hasPanel) {
      editor.closePanel();
    } else {
      editor.selectFrame(null);
    }
  });
}
