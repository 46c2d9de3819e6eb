import {
  createPhotoFrame,
  createProject,
  createStickerFrame,
  createTextFrame,
} from '@test/builders';
import { changeFormat } from '@/document/formatEdits';
import { getFrameBounds } from '@/document/geometry';
import type { Frame } from '@/document/schema';

function convertToStory(frame: Frame): Frame {
  return changeFormat(createProject({ frames: [frame] }), 'story').frames[0];
}

function convertToCarousel(frame: Frame): Frame {
  return changeFormat(createProject({ format: 'story', frames: [frame] }), 'carousel').frames[0];
}

it('keeps x unchanged when the format changes', () => {
  expect(convertToStory(createTextFrame({ x: 1.3 })).x).toBe(1.3);
});

it('scales y by the height ratio', () => {
  expect(convertToStory(createTextFrame({ y: 0.45 })).y).toBeCloseTo(0.64);
});

it('keeps a full-bleed strip full-bleed', () => {
  const bounds = getFrameBounds(convertToStory(createPhotoFrame({ x: 1.5, width: 3 })));

  expect(bounds).toEqual({ x: 0, y: 0, width: 3, height: expect.closeTo(16 / 9, 9) });
});

it('keeps the focal point of a manual crop', () => {
  const crop = { cropX: 0.3, cropY: 0.6, cropScale: 2, isCropManual: true };

  expect(convertToStory(createPhotoFrame(crop))).toMatchObject(crop);
});

it('recomputes an automatic crop', () => {
  expect(convertToStory(createPhotoFrame({ cropX: 0.3 }))).toMatchObject({ cropX: 0.5 });
});

it('keeps the shape of a rotated photo', () => {
  const shape = { width: 0.5, height: 0.6, rotation: 8 };

  expect(convertToStory(createPhotoFrame(shape))).toMatchObject(shape);
});

it('clamps a frame that is pushed off the slide by its rotated bounds', () => {
  const frame = createStickerFrame({ y: 0.36, width: 0.5, height: 0.5, rotation: 45 });

  expect(getFrameBounds(convertToCarousel(frame)).y).toBeCloseTo(0, 9);
});

it('shrinks a frame that is taller than the new slide, in proportion', () => {
  const frame = createStickerFrame({ y: 0.85, width: 0.8, height: 1.6 });

  expect(convertToCarousel(frame)).toMatchObject({ y: 0.625, width: 0.625, height: 1.25 });
});

it('keeps a deliberate bleed', () => {
  expect(convertToStory(createStickerFrame({ y: 0 })).y).toBe(0);
});
