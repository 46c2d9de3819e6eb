import type { ReactNode } from 'react';

export function ViewportProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
