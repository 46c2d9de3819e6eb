import type { ReactNode } from 'react';
import type { BoardInsets } from '@/features/editor/useEditorMetrics';

export function EditorCanvas(_props: { insets: BoardInsets }): ReactNode {
  return null;
}
