import { createPhotoSource } from '@test/builders';
import { isCutByDivider, isCutByFrame } from '@test/layout/faceChecks';
import { addFaces, buildFromSources, buildLandscapes } from '@test/layout/layoutBuilders';
import { countDividers } from '@/document/faces';
import { FORMAT_IDS } from '@/document/formats';
import { getFrameBounds } from '@/document/geometry';
import { getPhotoFrames } from '@/document/photoFrame';

const LANDSCAPE = createPhotoSource();
const PORTRAIT = createPhotoSource({ sourceWidth: 3000, sourceHeight: 4000 });
const LARGE_FACE = { x: 0.2, y: 0.25, w: 0.6, h: 0.45 };
const CLOSE_UP = addFaces(PORTRAIT, [LARGE_FACE]);

it.each([
  [1, 'strip', 3],
  [2, 'strip', 3],
  [3, 'strip', 4],
  [4, 'wall', 2],
  [7, 'wall', 3],
  [12, 'wall', 4],
])('lays out %i photos as a %s of %i slides', (photoCount, templateId, slideCount) => {
  expect(buildLandscapes(photoCount)).toMatchObject({ templateId, slideCount });
});

it.each([0, 13])('refuses %i photos', (photoCount) => {
  expect(() => buildLandscapes(photoCount)).toThrow(`photos.length ${photoCount} is outside 1..12`);
});

it('spans three slides edge to edge with one faceless photo', () => {
  expect(buildFromSources([PORTRAIT]).frames).toMatchObject([
    { x: 1.5, y: 0.625, width: 3, height: 1.25 },
  ]);
});

it('spans three slides with one photo whose face fits a covering crop', () => {
  const project = buildFromSources([addFaces(PORTRAIT, [{ x: 0, y: 0.1, w: 0.2, h: 0.15 }])]);

  expect(project.frames).toMatchObject([{ width: 3, height: 1.25 }]);
});

it('zooms a photo that spans three slides to move a face off a divider', () => {
  const face = { x: 0.3, y: 0.3, w: 0.08, h: 0.12 };

  const [frame] = getPhotoFrames(buildFromSources([addFaces(LANDSCAPE, [face])]));

  expect(isCutByDivider(frame, face)).toBe(false);
});

describe('one close-up that no covering crop holds', () => {
  it('keeps the face inside its frame', () => {
    const [frame] = getPhotoFrames(buildFromSources([CLOSE_UP]));

    expect(isCutByFrame(frame, LARGE_FACE)).toBe(false);
  });

  it.each(FORMAT_IDS)('keeps the face on one %s slide', (format) => {
    const [frame] = getPhotoFrames(buildFromSources([CLOSE_UP], format));

    expect(isCutByDivider(frame, LARGE_FACE)).toBe(false);
  });

  it('lies on a blurred copy of itself', () => {
    const { background } = buildFromSources([CLOSE_UP]);

    expect(background).toMatchObject({ type: 'photo', value: CLOSE_UP.assetRef, blur: 100 });
  });
});

it('gives a landscape photo more of a strip than a portrait one', () => {
  const [landscape, portrait] = buildFromSources([LANDSCAPE, PORTRAIT]).frames;

  expect(landscape.width).toBeGreaterThan(1.5 * portrait.width);
});

it('leaves no gap between the photos of a strip', () => {
  const [first, second] = buildFromSources([LANDSCAPE, PORTRAIT]).frames.map(getFrameBounds);

  expect(second.x - first.x - first.width).toBeCloseTo(0, 9);
});

it('sizes a strip so that a face misses the dividers', () => {
  const [, frame] = getPhotoFrames(buildFromSources([LANDSCAPE, CLOSE_UP, LANDSCAPE]));

  expect(isCutByDivider(frame, LARGE_FACE)).toBe(false);
});

it('keeps each photo of a wall within one slide', () => {
  const bounds = buildLandscapes(12).frames.map(getFrameBounds);

  expect(bounds.filter(({ x, width }) => countDividers(x, x + width) > 0)).toEqual([]);
});

it('fills the slides of a wall in pick order', () => {
  const slideIndexes = buildLandscapes(12).frames.map(({ x }) => Math.floor(x));

  expect(slideIndexes.join('')).toMatch(/^0+1+2+3+$/);
});

it('varies a wall of equal photos from one slide to the next', () => {
  const { frames } = buildLandscapes(6);

  const [first, second] = [0, 1].map((slideIndex) =>
    frames.filter(({ x }) => Math.floor(x) === slideIndex).map(({ y }) => y)
  );

  expect(second).not.toEqual(first);
});

it('gives the first photo of a wall more than half of slide 1', () => {
  const [cover] = buildLandscapes(12).frames;

  expect((cover.width * cover.height) / 1.25).toBeGreaterThan(0.5);
});
