import isEqual from 'fast-deep-equal';
import { intersectRects, type Rect } from '@/document/geometry';
import {
  type BoardLayout,
  getVisibleRect,
  type Viewport,
} from '@/features/editor/canvas/viewport/coordinates';
import {
  fitCanvas,
  fitCrop,
  fitSlide,
  fitText,
  revealRect,
} from '@/features/editor/canvas/viewport/framing';

/** What the open panel or mode edits. */
export type Focus = 'none' | 'slide' | 'selection' | 'text' | 'crop';

export interface FramingState {
  layout: BoardLayout;
  focus: Focus;
  selectionBounds: Rect | null;
  scrollRequestCount: number;
  overviewRequestCount: number;
}

function isRectVisible(bounds: Rect, viewport: Viewport, layout: BoardLayout): boolean {
  return intersectRects(bounds, getVisibleRect(viewport, layout.freeSize)) !== null;
}

function fitFocus(slideIndex: number, { layout, focus, selectionBounds }: FramingState): Viewport {
  if (!selectionBounds || focus === 'none' || focus === 'slide') {
    return fitSlide(slideIndex, layout);
  }
  if (focus === 'crop') {
    return fitCrop(slideIndex, selectionBounds, layout);
  }
  return focus === 'text'
    ? fitText(slideIndex, selectionBounds, layout)
    : revealRect(fitSlide(slideIndex, layout), selectionBounds, layout);
}

/** Returns where the view goes when the editor's state changes from `previous` to `next`. */
export function getNextViewport(
  viewport: Viewport,
  slideIndex: number,
  previous: FramingState,
  next: FramingState
): Viewport {
  const { layout, focus, selectionBounds: bounds } = next;
  if (next.overviewRequestCount !== previous.overviewRequestCount) {
    return fitCanvas(layout);
  }
  if (next.scrollRequestCount !== previous.scrollRequestCount) {
    return fitSlide(slideIndex, layout);
  }
  if (focus !== previous.focus || !isEqual(layout, previous.layout)) {
    const fitted = fitFocus(slideIndex, next);
    const hidesSelection =
      bounds &&
      isRectVisible(bounds, viewport, previous.layout) &&
      !isRectVisible(bounds, fitted, layout);
    return hidesSelection && focus === 'none' ? revealRect(fitted, bounds, layout) : fitted;
  }
  // Text grows while it is typed. Another selection only has to be partly in view.
  return bounds && (focus === 'text' || !isRectVisible(bounds, viewport, layout))
    ? revealRect(viewport, bounds, layout)
    : viewport;
}
