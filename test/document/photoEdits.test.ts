import {
  createPhotoFrame,
  createPhotoSource,
  createProject,
  createTextFrame,
} from '@test/builders';
import { dropPhoto } from '@/document/dropPhoto';
import {
  addPhoto,
  fillSlide,
  replacePhoto,
  spanAllSlides,
  swapPhotos,
} from '@/document/photoEdits';
import { createRange } from '@/utils/createRange';

const smallFrame = createPhotoFrame({
  id: 'small',
  width: 0.4,
  height: 0.4,
  rotation: 10,
  borderWidth: 6,
});

it('adds a photo uncropped in the middle of the given slide', () => {
  const source = createPhotoSource({ sourceWidth: 2000, sourceHeight: 1000 });

  const { frames } = addPhoto(createProject(), 'added', source, 1);

  expect(frames[0]).toMatchObject({ x: 1.5, y: 0.625, width: 0.7, height: 0.35, cropScale: 1 });
});

it('names slideIndex and slideCount when the slide does not exist', () => {
  expect(() => addPhoto(createProject(), 'added', createPhotoSource(), 7)).toThrow(
    'slideIndex 7 is out of range for slideCount 3'
  );
});

describe('replacePhoto', () => {
  const source = createPhotoSource({ assetRef: 'library://other.jpg' });

  it('keeps the geometry and style of the frame', () => {
    const { frames } = replacePhoto(createProject({ frames: [smallFrame] }), smallFrame, source);

    expect(frames[0]).toMatchObject({
      assetRef: 'library://other.jpg',
      width: 0.4,
      rotation: 10,
      borderWidth: 6,
    });
  });

  it.each([
    [false, 'library://other.jpg'],
    [true, 'library://travel-beach-cliff.jpg'],
  ])('with isBackgroundManual %s, leaves a backdrop of %s', (isBackgroundManual, expectedValue) => {
    const { assetRef: value, sourceWidth, sourceHeight } = smallFrame;
    const background = { type: 'photo', value, sourceWidth, sourceHeight, blur: 100 } as const;
    const project = createProject({ background, isBackgroundManual, frames: [smallFrame] });

    expect(replacePhoto(project, smallFrame, source).background.value).toBe(expectedValue);
  });

  it('discards the manual crop of the previous photo', () => {
    const frame = createPhotoFrame({ cropScale: 3, isCropManual: true });

    const { frames } = replacePhoto(createProject({ frames: [frame] }), frame, source);

    expect(frames[0]).toMatchObject({ cropScale: 1, isCropManual: false });
  });
});

it('swaps two photos with their adjustments and leaves the frames in position', () => {
  const other = createPhotoFrame({
    id: 'other',
    x: 1.5,
    assetRef: 'library://other.jpg',
    warmth: 20,
  });

  const { frames } = swapPhotos(createProject({ frames: [smallFrame, other] }), smallFrame, other);

  expect(frames).toMatchObject([
    { id: 'small', x: 0.5, assetRef: 'library://other.jpg', warmth: 20 },
    { id: 'other', x: 1.5, assetRef: 'library://travel-beach-cliff.jpg', warmth: 0 },
  ]);
});

it('fills a slide with an unrotated frame', () => {
  const { frames } = fillSlide(createProject({ frames: [smallFrame] }), smallFrame, 2);

  expect(frames[0]).toMatchObject({ x: 2.5, y: 0.625, width: 1, height: 1.25, rotation: 0 });
});

it('spans all slides behind every other frame', () => {
  const { frames } = spanAllSlides(
    createProject({ frames: [createTextFrame(), smallFrame] }),
    smallFrame
  );

  expect(frames[0]).toMatchObject({ id: 'small', x: 1.5, width: 3, height: 1.25 });
});

describe('dropPhoto', () => {
  const source = createPhotoSource({ sourceWidth: 1000, sourceHeight: 1000 });

  it('centers the frame on the point', () => {
    const project = dropPhoto(createProject(), 'dropped', source, { x: 2, y: 0.5 });

    expect(project.frames).toMatchObject([{ id: 'dropped', x: 2, y: 0.5 }]);
  });

  it('keeps a frame dropped in a corner inside the canvas', () => {
    const [frame] = dropPhoto(createProject(), 'dropped', source, { x: 3, y: 0 }).frames;

    expect(frame.x).toBeCloseTo(2.65);
    expect(frame.y).toBeCloseTo(0.35);
  });

  it('adds nothing at the limit', () => {
    const frames = createRange(12).map((index) => createPhotoFrame({ id: `photo-${index}` }));
    const project = createProject({ frames });

    expect(dropPhoto(project, 'dropped', source, { x: 2, y: 0.5 })).toBe(project);
  });
});
