import type { FaceModelOutput, ScoredRect } from '@/detection/faceModel';
import type { RgbaImage } from '@/detection/pixels';
import type { Rect, Size } from '@/document/geometry';
import type { Box } from '@/document/schema';

const ANCHOR_COUNT = 2304;

export function fillImageRect(image: RgbaImage, rect: Rect, color: number[]): void {
  for (let y = rect.y; y < rect.y + rect.height; y += 1) {
    for (let x = rect.x; x < rect.x + rect.width; x += 1) {
      image.data.set([...color, 255], (y * image.width + x) * 4);
    }
  }
}

export function createImage(size: Size, color: number[]): RgbaImage {
  const image = { ...size, data: new Uint8Array(size.width * size.height * 4) };
  fillImageRect(image, { x: 0, y: 0, ...size }, color);
  return image;
}

/** Encodes `faces`, in input pixels, on the anchors of the first row. */
export function createModelOutput(faces: ScoredRect[]): FaceModelOutput {
  const regressors = new Float32Array(ANCHOR_COUNT * 16);
  const scores = new Float32Array(ANCHOR_COUNT).fill(-10);
  faces.forEach(({ x, y, width, height, score }, index) => {
    const anchor = { x: index * 4 + 2, y: 2 };
    regressors.set(
      [x + width / 2 - anchor.x, y + height / 2 - anchor.y, width, height],
      index * 16
    );
    scores[index] = Math.log(score / (1 - score));
  });
  return { regressors, scores };
}

/** Rounds to two decimals. */
export function roundBox(box: Box | null): Box | null {
  const roundValue = (value: number): number => Math.round(value * 100) / 100;
  return (
    box && {
      x: roundValue(box.x),
      y: roundValue(box.y),
      w: roundValue(box.w),
      h: roundValue(box.h),
    }
  );
}
