import {
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
  Skia,
  type SkPaint,
  type SkPicture,
  type SkRRect,
} from '@shopify/react-native-skia';
import type { Rect, Size } from '@/document/geometry';
import { expandRect, type Placement } from '@/rendering/pixelGeometry';
import type { Bitmap, ImageRegion } from '@/rendering/sceneTypes';

const CATMULL_ROM = { B: 0, C: 0.5 };

/** The caller disposes the paint. */
export function createPaint(color: string): SkPaint {
  'worklet';
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

export function createRoundedRect(rect: Rect, radius: number): SkRRect {
  'worklet';
  return { rect, rx: radius, ry: radius };
}

/** Moves the canvas into the frame's local coordinates. */
export function applyPlacement(canvas: SkCanvas, placement: Placement): void {
  'worklet';
  canvas.translate(placement.x, placement.y);
  canvas.rotate(placement.rotation, 0, 0);
  canvas.scale(placement.mirrored ? -1 : 1, 1);
}

function getRegionRect(region: ImageRegion, imageRect: Rect): Rect {
  'worklet';
  const scaleX = imageRect.width / region.scaledSize.width;
  const scaleY = imageRect.height / region.scaledSize.height;
  return {
    x: imageRect.x + region.clipRect.x * scaleX,
    y: imageRect.y + region.clipRect.y * scaleY,
    width: region.clipRect.width * scaleX,
    height: region.clipRect.height * scaleY,
  };
}

/** Draws parts of one image, whose whole extent is `imageRect`. */
export function drawBitmaps(
  canvas: SkCanvas,
  bitmaps: readonly Bitmap[],
  imageRect: Rect,
  paint: SkPaint
): void {
  'worklet';
  bitmaps.forEach(({ image, region, sampling }, index) => {
    const rect = getRegionRect(region, imageRect);
    canvas.save();
    // A translucent image must not show through its own sharper part.
    for (const sharperBitmap of bitmaps.slice(index + 1)) {
      const coveredRect = expandRect(getRegionRect(sharperBitmap.region, imageRect), -2, -2);
      canvas.clipRect(coveredRect, ClipOp.Difference, false);
    }
    // drawImageRect ignores mipmaps on iOS and Android; drawImage under a transform uses them.
    canvas.translate(rect.x, rect.y);
    canvas.scale(rect.width / region.clipRect.width, rect.height / region.clipRect.height);
    if (sampling === 'cubic') {
      canvas.drawImageCubic(image, 0, 0, CATMULL_ROM.B, CATMULL_ROM.C, paint);
    } else {
      canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest, paint);
    }
    canvas.restore();
  });
}

/** Unlike Skia's `createPicture`, this disposes its recorder. */
export function recordPicture(drawContent: (canvas: SkCanvas) => void, bounds?: Rect): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  drawContent(recorder.beginRecording(bounds));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Draws on the CPU, so it needs no GPU context. The caller disposes the image. */
export function rasterizeImage(size: Size, drawContent: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) {
    throw new Error(`cannot allocate a surface of size ${size.width}x${size.height}`);
  }
  try {
    drawContent(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
