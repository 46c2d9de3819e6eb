import { SLIDE_WIDTH_PX } from '@/document/formats';
import { getFrameBounds, intersectRects, type Rect } from '@/document/geometry';
import {
  getImageLayers,
  getScaledLongSide,
  getTotalByteCount,
  getVisibleRegion,
  getWholeRegion,
  type ImageLayer,
} from '@/rendering/imageLayers';
import { expandRect } from '@/rendering/pixelGeometry';
import type { ImageRegion, SceneDocument, SlideRange } from '@/rendering/sceneTypes';
import { getFullSlideRange, getSlideRangeRect } from '@/rendering/slideRange';

const MAX_WHOLE_SIDE = 2048;
/** Whole images come in few sizes, so that views share them and small edits decode nothing. */
const WHOLE_SIDES = [256, 512, 1024, 1448, MAX_WHOLE_SIDE];
const DETAIL_SIDE_STEP = 512;
const MAX_TEXTURE_SIDE = 4096;
/** A bitmap is drawn this much larger before the next size is decoded. */
const MAX_ENLARGEMENT = 1.1;
const MAX_SCENE_BYTE_COUNT = 128_000_000;

/** In bitmap pixels for each export pixel. */
const MAX_SCALE = 2;
const MIN_SCALE = 0.1;
const OFFSCREEN_SCALE = 0.25;

export interface BitmapRequest {
  layerId: string;
  region: ImageRegion;
  /** A sharper part of an image that is too large to hold whole at the drawn size. */
  isDetail: boolean;
}

export interface ScreenResolution {
  /** In device pixels. */
  pixelsPerSlide: number;
  /** The default is every slide. */
  visibleSlideRange?: SlideRange;
}

function getDetailRegion(layer: ImageLayer, viewRect: Rect, longSide: number): ImageRegion | null {
  const region = getVisibleRegion(layer, viewRect, getWholeRegion(layer, longSide).scaledSize);
  return region && Math.max(region.clipRect.width, region.clipRect.height) > MAX_TEXTURE_SIDE
    ? getDetailRegion(layer, viewRect, longSide * 0.9)
    : region;
}

function getLayerRequests(layer: ImageLayer, viewRect: Rect, scale: number): BitmapRequest[] {
  const isVisible = intersectRects(getFrameBounds(layer.placement), viewRect) !== null;
  const layerScale = isVisible ? scale : Math.min(scale, OFFSCREEN_SCALE);
  const longSide = getScaledLongSide(layer, layerScale) / MAX_ENLARGEMENT;
  const wholeSide = WHOLE_SIDES.find((side) => side >= longSide) ?? MAX_WHOLE_SIDE;
  const whole = { layerId: layer.id, region: getWholeRegion(layer, wholeSide), isDetail: false };
  const isReduced = whole.region.scaledSize.width < layer.sourceSize.width;
  if (longSide <= wholeSide || !isReduced || layer.isTile || layer.blurSigma > 0) {
    return [whole];
  }
  const detailSide = Math.ceil(longSide / DETAIL_SIDE_STEP) * DETAIL_SIDE_STEP;
  const region = getDetailRegion(layer, viewRect, detailSide);
  return region ? [whole, { layerId: layer.id, region, isDetail: true }] : [whole];
}

/** Returns the horizontal gap between a layer and `rect`, or 0 when they overlap. */
function getLayerDistance(layer: ImageLayer, rect: Rect): number {
  const { x, width } = getFrameBounds(layer.placement);
  return Math.max(x - (rect.x + rect.width), rect.x - (x + width), 0);
}

/**
 * Returns the bitmaps that show `document` as sharply as the screen and the memory limit allow,
 * nearest to the visible slides first.
 */
export function getBitmapRequests(
  document: SceneDocument,
  { pixelsPerSlide, visibleSlideRange = getFullSlideRange(document) }: ScreenResolution
): BitmapRequest[] {
  const visibleRect = getSlideRangeRect(document.format, visibleSlideRange);
  const layers = getImageLayers(document).sort(
    (first, second) => getLayerDistance(first, visibleRect) - getLayerDistance(second, visibleRect)
  );
  // Half a slide on each side is already sharp when a pan starts.
  const viewRect = expandRect(visibleRect, SLIDE_WIDTH_PX / 2, 0);

  function fitRequests(scale: number): BitmapRequest[] {
    const requests = layers.flatMap((layer) => getLayerRequests(layer, viewRect, scale));
    const isTooLarge = getTotalByteCount(requests) > MAX_SCENE_BYTE_COUNT;
    return isTooLarge && scale > MIN_SCALE ? fitRequests(scale * 0.8) : requests;
  }

  return fitRequests(Math.min(pixelsPerSlide / SLIDE_WIDTH_PX, MAX_SCALE));
}
