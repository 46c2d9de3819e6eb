import { createContext } from 'react';
import type { Size } from '@/document/geometry';
import { useRequiredContext } from '@/hooks/useRequiredContext';

type WidthClass = 'compact' | 'medium' | 'expanded';

interface WindowLayout extends Size {
  widthClass: WidthClass;
  /** True on a sideways phone. */
  isShort: boolean;
  /** False on a sideways or small phone. */
  isTall: boolean;
}

export const WindowSizeContext = createContext<Size | null>(null);

function getWidthClass(width: number): WidthClass {
  if (width < 600) {
    return 'compact';
  }
  return width < 840 ? 'medium' : 'expanded';
}

export function useWindowLayout(): WindowLayout {
  const size = useRequiredContext(WindowSizeContext, 'WindowSizeContext');
  return {
    ...size,
    widthClass: getWidthClass(size.width),
    isShort: size.height < 500,
    isTall: size.height >= 700,
  };
}
