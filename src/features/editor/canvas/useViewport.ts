import { createContext } from 'react';
import type { Point, Rect } from '@/document/geometry';
import { isWithinSize } from '@/document/hitTest';
import { addVectors, subtractVectors } from '@/document/vectors';
import {
  type BoardLayout,
  convertToBoardRect,
  convertToCanvasPoint,
  type Viewport,
} from '@/features/editor/canvas/viewport/coordinates';
import { useRequiredContext } from '@/hooks/useRequiredContext';

interface CanvasPlacement {
  /** The board's top left corner, in window points. */
  boardOrigin: Point;
  layout: BoardLayout;
  viewport: Viewport;
}

interface ViewportStore {
  /** Converts window points to canvas units. Returns null off the canvas or over a control. */
  convertWindowPoint(windowPoint: Point): Point | null;
  /** In window points, at the current zoom. */
  getSlideWindowRect(slideIndex: number): Rect;
  setPlacement(placement: CanvasPlacement): void;
}

export function createViewportStore(): ViewportStore {
  let placement: CanvasPlacement | null = null;

  function getPlacement(): CanvasPlacement {
    if (!placement) {
      throw new Error('placement is null because EditorCanvas has not mounted');
    }
    return placement;
  }

  return {
    convertWindowPoint(windowPoint) {
      const { boardOrigin, layout, viewport } = getPlacement();
      const boardPoint = subtractVectors(windowPoint, boardOrigin);
      const point = convertToCanvasPoint(viewport, boardPoint);
      return isWithinSize(boardPoint, layout.freeSize) && isWithinSize(point, layout.canvasSize)
        ? point
        : null;
    },
    getSlideWindowRect(slideIndex) {
      const { boardOrigin, layout, viewport } = getPlacement();
      const slideRect = { x: slideIndex, y: 0, width: 1, height: layout.canvasSize.height };
      return convertToBoardRect({ ...viewport, ...addVectors(viewport, boardOrigin) }, slideRect);
    },
    setPlacement(nextPlacement) {
      placement = nextPlacement;
    },
  };
}

export const ViewportContext = createContext<ViewportStore | null>(null);

export function useViewport(): ViewportStore {
  return useRequiredContext(ViewportContext, 'ViewportContext');
}
