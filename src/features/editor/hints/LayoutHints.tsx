import type { ReactNode } from 'react';

export function LayoutHints(_props: { isVisible: boolean }): ReactNode {
  return null;
}
