import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useEditor } from '@/features/editor/useEditor';
import {
  DOCK_ROW_HEIGHT,
  TOOLBAR_HEIGHT,
  useEditorMetrics,
} from '@/features/editor/useEditorMetrics';

/** Hides a zoomed canvas behind the slide strip, which has no background of its own. */
export function SlideStripBackdrop(): ReactNode {
  const { mode$, activePanel$ } = useEditor();
  const isCovered = useValue(() => mode$.get() === 'crop' || activePanel$.get() !== null);
  const { dockRowCount, toolbarBottom } = useEditorMetrics();
  if (isCovered || dockRowCount === 0) {
    return null;
  }
  return (
    <View
      className="absolute inset-x-0 bottom-0 bg-surface"
      style={{ height: toolbarBottom + TOOLBAR_HEIGHT + DOCK_ROW_HEIGHT }}
    />
  );
}
