import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Project } from '@/document/schema';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useSystems } from '@/hooks/useSystems';
import { createEditor, type Editor } from '@/systems/editor';
import { startEditSession } from '@/systems/editSession';
import type { FeedbackStore } from '@/systems/feedback';

/** Resolves with true once the project is stored, or the user gives up its unsaved changes. */
async function confirmLeaving(editor: Editor, feedback: FeedbackStore): Promise<boolean> {
  while (!(await editor.flushAutosave())) {
    const actionId = await feedback.showDialog({
      title: 'Your latest changes aren’t stored',
      message: 'Your device may be out of space. Free some up and try again to keep them.',
      actions: [
        { id: 'retry', label: 'Try again' },
        { id: 'discard', label: 'Leave without them', variant: 'danger' },
      ],
      cancelLabel: 'Keep editing',
    });
    if (actionId !== 'retry') {
      return actionId === 'discard';
    }
  }
  return true;
}

/** Opens an editor on `project` and stores it when the app is backgrounded or the screen closes. */
export function useEditorLifecycle(project: Project): Editor {
  const systems = useSystems();
  const navigation = useNavigation();
  const [editor] = useState(() => createEditor(project, systems.projects.saveProject));
  const { runTask } = useExclusiveTask();

  useEffect(() => {
    const session = startEditSession(systems, editor);
    // `inactive` counts, because iOS can end the app from the app switcher in that state.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') {
        void session.storeProgress();
      }
    });
    return () => {
      subscription.remove();
      void session.closeSession();
    };
  }, [systems, editor]);

  usePreventRemove(true, ({ data }) =>
    runTask(async () => {
      editor.closePanel();
      if (await confirmLeaving(editor, systems.feedback)) {
        navigation.dispatch(data.action);
      }
    })
  );

  return editor;
}
