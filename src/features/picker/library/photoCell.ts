import type { ReactNode } from 'react';

export interface PhotoCellProps {
  assetRef: string;
  size: number;
  /** Read by screen readers. */
  label: string;
  testID: string;
}

/** Keep its identity stable: a new function re-renders every visible cell. */
export type RenderPhotoCell = (props: PhotoCellProps) => ReactNode;

export const CELL_GAP = 6;
export const GUTTER = 16;
