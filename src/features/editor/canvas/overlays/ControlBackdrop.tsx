import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useEditor } from '@/features/editor/useEditor';
import {
  type BoardInsets,
  DOCK_ROW_HEIGHT,
  useEditorMetrics,
} from '@/features/editor/useEditorMetrics';

/** Hides the canvas where it would show around a side panel or between the strip's thumbnails. */
export function ControlBackdrop({ insets }: { insets: BoardInsets }): ReactNode {
  const { mode$, activePanel$ } = useEditor();
  const isStripHidden = useValue(() => mode$.get() === 'crop' || activePanel$.get() !== null);
  const { dockRowCount, dockHeight } = useEditorMetrics();
  if (insets.right > 0) {
    return (
      <View className="absolute inset-y-0 right-0 bg-surface" style={{ width: insets.right }} />
    );
  }
  if (isStripHidden || dockRowCount === 0) {
    return null;
  }
  return (
    <View
      className="absolute inset-x-0 bottom-0 bg-surface"
      style={{ height: dockHeight - (dockRowCount - 1) * DOCK_ROW_HEIGHT }}
    />
  );
}
