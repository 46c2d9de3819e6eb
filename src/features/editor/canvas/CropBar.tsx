import type { ReactNode } from 'react';

export function CropBar(): ReactNode {
  return null;
}
