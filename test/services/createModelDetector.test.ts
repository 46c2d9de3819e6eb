import { createImage, createModelOutput, fillImageRect, roundBox } from '@test/detection/builders';
import { createFakePhotoDecoder } from '@test/fakes/FakePhotoDecoder';
import sharp from 'sharp';
import type { FaceModelOutput } from '@/detection/faceModel';
import type { Rect, Size } from '@/document/geometry';
import { createModelDetector } from '@/services/createModelDetector';

const NO_FACE = { x: 0, y: 0, width: 0, height: 0 };

/** Reports the input's white rectangle as a face, with a low score when it is under 12 pixels. */
async function detectWhiteRect(input: Float32Array): Promise<FaceModelOutput> {
  const firstIndex = Math.floor(input.findIndex((value) => value > 0) / 3);
  const lastIndex = Math.floor(input.findLastIndex((value) => value > 0) / 3);
  const x = firstIndex % 192;
  const y = Math.floor(firstIndex / 192);
  const width = (lastIndex % 192) + 1 - x;
  const height = Math.floor(lastIndex / 192) + 1 - y;
  const score = Math.min(width, height) < 12 ? 0.4 : 0.9;
  return createModelOutput(firstIndex < 0 ? [] : [{ x, y, width, height, score }]);
}

async function detectInPhoto(size: Size, faceRect: Rect) {
  const image = createImage(size, [0, 0, 0]);
  fillImageRect(image, faceRect, [255, 255, 255]);
  const bytes = await sharp(image.data, { raw: { ...size, channels: 4 } })
    .png()
    .toBuffer();
  const photoDecoder = createFakePhotoDecoder({ readUri: async () => bytes });
  const decodeRegion = jest.spyOn(photoDecoder, 'decodeRegion');
  const runFaceModel = jest.fn(detectWhiteRect);
  const detector = createModelDetector({ photoDecoder, runFaceModel });
  const subjects = await detector.detectSubjects('file:///photo.png', size);
  return { ...subjects, decodeRegion, runFaceModel };
}

it('returns one normalized box for a face that several tiles hold', async () => {
  const { faceBoxes } = await detectInPhoto(
    { width: 800, height: 600 },
    { x: 0, y: 240, width: 120, height: 120 }
  );

  expect(faceBoxes.map(roundBox)).toEqual([{ x: 0, y: 0.4, w: 0.15, h: 0.2 }]);
});

it('finds a small face at twice the resolution', async () => {
  const { faceBoxes } = await detectInPhoto(
    { width: 1000, height: 1000 },
    { x: 900, y: 100, width: 30, height: 30 }
  );

  expect(faceBoxes.map(roundBox)).toEqual([{ x: 0.9, y: 0.1, w: 0.03, h: 0.03 }]);
});

it('finds a face at the far end of a panorama', async () => {
  const { faceBoxes } = await detectInPhoto(
    { width: 2000, height: 400 },
    { x: 1900, y: 100, width: 100, height: 100 }
  );

  expect(faceBoxes.map(roundBox)).toEqual([{ x: 0.95, y: 0.25, w: 0.05, h: 0.25 }]);
});

it('decodes a photo without small faces once, for five model runs', async () => {
  const { decodeRegion, runFaceModel } = await detectInPhoto({ width: 800, height: 600 }, NO_FACE);

  expect(decodeRegion).toHaveBeenCalledTimes(1);
  expect(runFaceModel).toHaveBeenCalledTimes(5);
});

it('returns the salient region', async () => {
  const { salientBox } = await detectInPhoto(
    { width: 800, height: 600 },
    { x: 560, y: 120, width: 160, height: 120 }
  );

  expect(salientBox).toEqual({ x: 0.7, y: 0.2, w: 0.2, h: 0.2 });
});

it('finds nothing in a photo of one pixel', async () => {
  const subjects = await detectInPhoto({ width: 1, height: 1 }, NO_FACE);

  expect(subjects).toMatchObject({ faceBoxes: [], salientBox: null });
});
