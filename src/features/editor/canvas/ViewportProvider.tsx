import { type ReactNode, useState } from 'react';
import { createViewportStore, ViewportContext } from '@/features/editor/canvas/useViewport';

export function ViewportProvider({ children }: { children: ReactNode }): ReactNode {
  const [viewportStore] = useState(createViewportStore);
  return <ViewportContext value={viewportStore}>{children}</ViewportContext>;
}
