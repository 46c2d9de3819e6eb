import { FORMATS, type FormatId, SLIDE_WIDTH_PX } from '@/document/formats';
import { getFrameBounds, intersectRects, type Rect } from '@/document/geometry';
import type { Frame } from '@/document/schema';
import { SHADOW_OVERFLOW_PX } from '@/rendering/photoDecorations';
import { expandRect, getPixelPlacement } from '@/rendering/pixelGeometry';
import type { SceneDocument, SlideRange } from '@/rendering/sceneTypes';
import { getTextOverflow } from '@/rendering/text/textLayout';

export function getSingleSlideRange(slideIndex: number): SlideRange {
  return { startIndex: slideIndex, endIndex: slideIndex };
}

export function getFullSlideRange({ slideCount }: SceneDocument): SlideRange {
  return { startIndex: 0, endIndex: slideCount - 1 };
}

/** In export pixels. */
export function getSlideRangeRect(format: FormatId, { startIndex, endIndex }: SlideRange): Rect {
  return {
    x: startIndex * SLIDE_WIDTH_PX,
    y: 0,
    width: (endIndex - startIndex + 1) * SLIDE_WIDTH_PX,
    height: FORMATS[format].heightPx,
  };
}

function getOverflowPx(frame: Frame): number {
  if (frame.kind === 'text') {
    return getTextOverflow(frame) * SLIDE_WIDTH_PX;
  }
  return frame.kind === 'photo' && frame.shadowIntensity > 0 ? SHADOW_OVERFLOW_PX : 0;
}

/** Returns the area that a frame can draw in, in export pixels. */
export function getDrawnBounds(frame: Frame): Rect {
  const overflow = getOverflowPx(frame);
  return expandRect(getFrameBounds(getPixelPlacement(frame)), overflow, overflow);
}

/** Returns the document with only the frames that can draw inside `range`. */
export function cullDocument(document: SceneDocument, range: SlideRange): SceneDocument {
  const { format, slideCount, background } = document;
  const viewRect = getSlideRangeRect(format, range);
  const frames = document.frames.filter((frame) => intersectRects(getDrawnBounds(frame), viewRect));
  return { format, slideCount, background, frames };
}
