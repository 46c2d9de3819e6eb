import { useValue } from '@legendapp/state/react';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { LayoutHints } from '@/features/editor/hints/LayoutHints';
import { useEditor } from '@/features/editor/useEditor';

export function EditorNotices(): ReactNode {
  const editor = useEditor();
  const hasSaveError = useValue(editor.hasSaveError$);
  const isArranging = useValue(
    () => editor.activePanel$.get() === null && editor.mode$.get() === 'arrange'
  );
  return (
    <View pointerEvents="box-none" className="absolute top-0 w-full max-w-[480px] self-center px-4">
      {hasSaveError && (
        <Notice
          icon={TriangleAlert}
          isError
          message="Your latest changes aren’t stored yet. Your device may be out of space."
          action={{ label: 'Retry', onPress: editor.flushAutosave }}
        />
      )}
      <LayoutHints isVisible={isArranging && !hasSaveError} />
    </View>
  );
}
