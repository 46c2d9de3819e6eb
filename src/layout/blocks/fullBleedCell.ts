import type { LayoutPhoto } from '@/layout/layoutPhoto';
import type { Cell, LayoutContext } from '@/layout/Template';

export function createFullBleedCell(
  { slideHeight }: LayoutContext,
  photo: LayoutPhoto,
  left: number,
  right: number
): Cell {
  const rect = { x: left, y: 0, width: right - left, height: slideHeight };
  return { photo, rect, isFullBleed: true };
}
