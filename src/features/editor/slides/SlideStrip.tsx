import type { ReactNode } from 'react';

export function SlideStrip(): ReactNode {
  return null;
}
