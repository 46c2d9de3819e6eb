import { RGB_CHANNEL_COUNT, RGBA_CHANNEL_COUNT, type RgbaImage } from '@/detection/pixels';
import type { Point, Rect } from '@/document/geometry';

/** Side of the square input of BlazeFace (full range), in pixels. */
export const INPUT_SIZE = 192;

/** The model has one anchor at the center of each cell of a square grid. */
const ANCHOR_GRID_SIZE = 48;
const ANCHOR_STRIDE = INPUT_SIZE / ANCHOR_GRID_SIZE;
/** X offset, y offset, width and height in input pixels, then six keypoints. */
const VALUES_PER_ANCHOR = 16;

export interface FaceModelOutput {
  /** 2304×16. */
  regressors: Float32Array;
  /** 2304 logits. */
  scores: Float32Array;
}

/** Runs the model on 192×192×3 RGB values in -1..1. */
export type RunFaceModel = (input: Float32Array) => Promise<FaceModelOutput>;

export interface ScoredRect extends Rect {
  /** From 0 to 1. */
  score: number;
}

/** Returns the model input for the tile at `origin`. Pixels outside `image` are black. */
export function createInputTensor(image: RgbaImage, origin: Point): Float32Array {
  const { width, height, data } = image;
  const tensor = new Float32Array(INPUT_SIZE * INPUT_SIZE * RGB_CHANNEL_COUNT).fill(-1);
  const left = Math.max(origin.x, 0);
  const right = Math.min(origin.x + INPUT_SIZE, width);
  const bottom = Math.min(origin.y + INPUT_SIZE, height);
  for (let y = Math.max(origin.y, 0); y < bottom; y += 1) {
    const startIndex = (y * width + left) * RGBA_CHANNEL_COUNT;
    const endIndex = (y * width + right) * RGBA_CHANNEL_COUNT;
    let tensorIndex = ((y - origin.y) * INPUT_SIZE + left - origin.x) * RGB_CHANNEL_COUNT;
    for (let index = startIndex; index < endIndex; index += RGBA_CHANNEL_COUNT) {
      tensor[tensorIndex] = data[index] / 127.5 - 1;
      tensor[tensorIndex + 1] = data[index + 1] / 127.5 - 1;
      tensor[tensorIndex + 2] = data[index + 2] / 127.5 - 1;
      tensorIndex += RGB_CHANNEL_COUNT;
    }
  }
  return tensor;
}

/** Returns the box of each anchor that scores at least `minScore`, in input pixels. */
export function decodeModelOutput(
  { regressors, scores }: FaceModelOutput,
  minScore: number
): ScoredRect[] {
  const minLogit = Math.log(minScore / (1 - minScore));
  const rects: ScoredRect[] = [];
  for (let anchorIndex = 0; anchorIndex < scores.length; anchorIndex += 1) {
    if (scores[anchorIndex] >= minLogit) {
      const [offsetX, offsetY, width, height] = regressors.subarray(
        anchorIndex * VALUES_PER_ANCHOR
      );
      const anchorX = ((anchorIndex % ANCHOR_GRID_SIZE) + 0.5) * ANCHOR_STRIDE;
      const anchorY = (Math.floor(anchorIndex / ANCHOR_GRID_SIZE) + 0.5) * ANCHOR_STRIDE;
      rects.push({
        x: anchorX + offsetX - width / 2,
        y: anchorY + offsetY - height / 2,
        width,
        height,
        score: 1 / (1 + Math.exp(-scores[anchorIndex])),
      });
    }
  }
  return rects;
}
