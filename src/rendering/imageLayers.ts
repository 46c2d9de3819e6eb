import { getCanvasSize } from '@/document/canvas';
import {
  getFrameBounds,
  intersectRects,
  type Rect,
  rotateVector,
  type Size,
} from '@/document/geometry';
import type { PhotoFrame, StickerFrame } from '@/document/schema';
import {
  getCenteredRect,
  getPhotoRect,
  getPixelPlacement,
  type Placement,
} from '@/rendering/pixelGeometry';
import type { ImageRegion, SceneDocument } from '@/rendering/sceneTypes';

export const BACKGROUND_LAYER_ID = 'background';

/** A blurred image is decoded at the scale that gives its blur this sigma, in bitmap pixels. */
const BITMAP_BLUR_SIGMA = 3;
const BLUR_SIGMA_PER_PERCENT = 0.6;
/** Bitmap pixels around a region, so that resampling and blur agree across a slide divider. */
const REGION_OVERLAP = 12;

/** An image that the scene draws: a photo, a sticker or the background. In export pixels. */
export interface ImageLayer {
  /** The frame's id, or `BACKGROUND_LAYER_ID`. */
  id: string;
  assetRef: string;
  sourceSize: Size;
  placement: Placement;
  /** The whole image, or the first tile, in local coordinates. */
  imageRect: Rect;
  isTile: boolean;
  blurSigma: number;
}

export function getFrameLayer(frame: PhotoFrame | StickerFrame): ImageLayer {
  const placement = getPixelPlacement(frame);
  const layer = { id: frame.id, placement, isTile: false, blurSigma: 0 };
  if (frame.kind === 'photo') {
    const sourceSize = { width: frame.sourceWidth, height: frame.sourceHeight };
    return { ...layer, assetRef: frame.assetRef, sourceSize, imageRect: getPhotoRect(frame) };
  }
  const sourceSize = { width: frame.naturalWidth, height: frame.naturalHeight };
  return { ...layer, assetRef: frame.localPath, sourceSize, imageRect: getCenteredRect(placement) };
}

/** Returns null for a plain color. */
export function getBackgroundLayer(document: Omit<SceneDocument, 'frames'>): ImageLayer | null {
  const { background } = document;
  if (background.type === 'ink' || background.type === 'color') {
    return null;
  }
  const { width, height } = getCanvasSize(document);
  const frame = { x: width / 2, y: height / 2, width, height, rotation: 0, mirrored: false };
  const placement = getPixelPlacement(frame);
  const sourceSize = { width: background.sourceWidth, height: background.sourceHeight };
  const isTile = background.type === 'search' && background.isTile;
  const blur = background.type === 'photo' ? background.blur : 0;
  return {
    id: BACKGROUND_LAYER_ID,
    assetRef: background.value,
    sourceSize,
    placement,
    imageRect: isTile
      ? { ...getCenteredRect(placement), ...sourceSize }
      : getPhotoRect({ ...frame, ...background, cropX: 0.5, cropY: 0.5, cropScale: 1 }),
    isTile,
    blurSigma: blur > 0 ? BITMAP_BLUR_SIGMA + blur * BLUR_SIGMA_PER_PERCENT : 0,
  };
}

/** Back to front. */
export function getImageLayers(document: SceneDocument): ImageLayer[] {
  const backgroundLayer = getBackgroundLayer(document);
  const frameLayers = document.frames.filter((frame) => frame.kind !== 'text').map(getFrameLayer);
  return backgroundLayer ? [backgroundLayer, ...frameLayers] : frameLayers;
}

/** Returns the long side of the whole image at `scale` bitmap pixels for each export pixel. */
export function getScaledLongSide({ imageRect, blurSigma }: ImageLayer, scale: number): number {
  const usefulScale = blurSigma > 0 ? Math.min(scale, BITMAP_BLUR_SIGMA / blurSigma) : scale;
  return Math.max(imageRect.width, imageRect.height) * usefulScale;
}

/** Returns the whole image with a long side of `longSide`, or at its source size if smaller. */
export function getWholeRegion(layer: ImageLayer, longSide: number): ImageRegion {
  const { assetRef, sourceSize } = layer;
  const scale = Math.min(longSide / Math.max(sourceSize.width, sourceSize.height), 1);
  const scaledSize = {
    width: Math.max(Math.round(sourceSize.width * scale), 1),
    height: Math.max(Math.round(sourceSize.height * scale), 1),
  };
  return { assetRef, sourceSize, scaledSize, clipRect: { x: 0, y: 0, ...scaledSize } };
}

/** Returns the local bounds of the part of a frame that lies inside `viewRect`. */
function getVisibleLocalRect(placement: Placement, viewRect: Rect): Rect | null {
  const overlap = intersectRects(getFrameBounds(placement), viewRect);
  if (!overlap) {
    return null;
  }
  const offset = {
    x: overlap.x + overlap.width / 2 - placement.x,
    y: overlap.y + overlap.height / 2 - placement.y,
  };
  const rotation = -placement.rotation;
  const { x, y } = rotateVector(offset, rotation);
  const bounds = getFrameBounds({ ...overlap, x: placement.mirrored ? -x : x, y, rotation });
  return intersectRects(bounds, getCenteredRect(placement));
}

/** Returns the part of the image that shows inside `viewRect`, or null when none does. */
export function getVisibleRegion(
  layer: ImageLayer,
  viewRect: Rect,
  scaledSize: Size
): ImageRegion | null {
  const { assetRef, sourceSize, imageRect } = layer;
  const visibleRect = layer.isTile ? imageRect : getVisibleLocalRect(layer.placement, viewRect);
  if (!visibleRect) {
    return null;
  }
  const scaleX = scaledSize.width / imageRect.width;
  const scaleY = scaledSize.height / imageRect.height;
  const paddedRect = {
    x: Math.floor((visibleRect.x - imageRect.x) * scaleX) - REGION_OVERLAP,
    y: Math.floor((visibleRect.y - imageRect.y) * scaleY) - REGION_OVERLAP,
    width: Math.ceil(visibleRect.width * scaleX) + 2 * REGION_OVERLAP,
    height: Math.ceil(visibleRect.height * scaleY) + 2 * REGION_OVERLAP,
  };
  const clipRect = intersectRects(paddedRect, { x: 0, y: 0, ...scaledSize });
  return clipRect && { assetRef, sourceSize, scaledSize, clipRect };
}

export function getRegionByteCount(region: ImageRegion): number {
  return region.clipRect.width * region.clipRect.height * 4;
}

export function getTotalByteCount(items: { region: ImageRegion }[]): number {
  return items.reduce((total, { region }) => total + getRegionByteCount(region), 0);
}
