import type { ReactNode } from 'react';

export function SwipePreview(_props: { onClose(): void }): ReactNode {
  return null;
}
