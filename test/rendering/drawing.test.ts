import { createPhotoFrame, createProject, createStickerFrame } from '@test/builders';
import { createFakeServices } from '@test/fakes/FakeServices';
import {
  addGeneratedPhoto,
  createQuadrantImage,
  createSolidImage,
  createStripeImage,
  getQuadrantError,
} from '@test/generatedPhotos';
import { getColorDistance, getMismatchRatio, getPixelColor, type Pixels } from '@test/pixels';
import { renderScene } from '@test/renderScene';
import type { Background, PhotoFrame, PhotoSource, Project } from '@/document/schema';
import { createRange } from '@/utils/createRange';

const RED = [230, 30, 40];
const GREEN = [30, 200, 60];
const BLUE = [40, 60, 220];
const YELLOW = [240, 220, 30];
const WHITE = [255, 255, 255];
const BLACK = [0, 0, 0];
/** Covers x 270..810 and y 405..945. */
const SQUARE = { width: 0.5, height: 0.5 };

const services = createFakeServices();
let quadrants: PhotoSource;

beforeAll(async () => {
  quadrants = await addGeneratedPhoto(services, 'quadrants.png', createQuadrantImage(1080, 1350));
  const sticker = await createQuadrantImage(270, 270).png().toBuffer();
  await services.fileStorage.writeFile('downloads/st_104.png', sticker);
});

function renderSlide(overrides: Partial<Project>): Promise<Pixels> {
  return renderScene(createProject({ slideCount: 1, ...overrides }), services);
}

function renderPhoto(overrides: Partial<PhotoFrame>): Promise<Pixels> {
  return renderSlide({ frames: [createPhotoFrame({ ...quadrants, ...overrides })] });
}

describe('a photo', () => {
  it('is copied pixel for pixel at its own size', async () => {
    const stripes = await addGeneratedPhoto(services, 'stripes.png', createStripeImage(540, 540));

    const pixels = await renderPhoto({ ...stripes, ...SQUARE, x: 0.5003 });

    const colors = [269, 270, 271, 272].map((x) => getPixelColor(pixels, x, 675));
    expect(colors).toEqual([WHITE, BLACK, WHITE, BLACK]);
  });

  it('shows the cropped part', async () => {
    const pixels = await renderPhoto({ ...SQUARE, cropScale: 3, cropX: 0.75, cropY: 0.75 });

    expect(getPixelColor(pixels, 275, 410)).toEqual(YELLOW);
  });

  it('is mirrored left to right', async () => {
    expect(getPixelColor(await renderPhoto({ mirrored: true }), 100, 100)).toEqual(GREEN);
  });

  it('rotates clockwise', async () => {
    expect(getPixelColor(await renderPhoto({ ...SQUARE, rotation: 90 }), 300, 430)).toEqual(BLUE);
  });

  it('blends with the background where it is translucent', async () => {
    const image = createSolidImage(1080, 1350, '#FF000080');

    const pixels = await renderPhoto(await addGeneratedPhoto(services, 'alpha.png', image));

    expect(getPixelColor(pixels, 540, 675)).toEqual([255, 127, 127]);
  });

  it('has its border inside the frame', async () => {
    const pixels = await renderPhoto({ ...SQUARE, borderWidth: 10, borderColor: '#000000' });

    const colors = [269, 270, 299, 300].map((x) => getPixelColor(pixels, x, 500));
    expect(colors).toEqual([WHITE, BLACK, BLACK, RED]);
  });

  it('keeps its border color under an adjustment', async () => {
    const pixels = await renderPhoto({ borderWidth: 10, borderColor: '#808080', warmth: 50 });

    expect(getPixelColor(pixels, 10, 500)).toEqual([128, 128, 128]);
  });

  it('has sprocket holes along a film border', async () => {
    const pixels = await renderPhoto({
      borderWidth: 20,
      borderColor: '#000000',
      borderStyle: 'film',
    });

    const isHole = (x: number): boolean => getPixelColor(pixels, x, 30)[0] > 128;
    expect(createRange(1079).filter((x) => !isHole(x) && isHole(x + 1))).toHaveLength(25);
  });

  it('leaves a rounded corner to the background', async () => {
    const pixels = await renderPhoto({ cornerRadius: 30 });

    expect([getPixelColor(pixels, 20, 20), getPixelColor(pixels, 30, 30)]).toEqual([WHITE, RED]);
  });

  it('casts its shadow downward even when upside down', async () => {
    const pixels = await renderPhoto({ ...SQUARE, shadowIntensity: 100, rotation: 180 });

    const [above] = getPixelColor(pixels, 540, 395);
    const [below] = getPixelColor(pixels, 540, 955);
    expect(above - below).toBeGreaterThan(40);
  });

  it('is not distorted after it is cropped in the library', async () => {
    const image = createSolidImage(540, 540, 'black').extend({
      left: 270,
      right: 270,
      background: 'red',
    });
    const { assetRef } = await addGeneratedPhoto(services, 'edited.png', image);

    const pixels = await renderPhoto({
      ...SQUARE,
      assetRef,
      sourceWidth: 1080,
      sourceHeight: 1080,
    });

    expect([270, 809].map((x) => getPixelColor(pixels, x, 675))).toEqual([BLACK, BLACK]);
  });
});

it('leaves no line between frames that abut inside a pixel', async () => {
  const black = await addGeneratedPhoto(services, 'black.png', createSolidImage(800, 800, 'black'));
  const frames = createRange(28).map((index) =>
    createPhotoFrame({
      ...black,
      id: `photo-${index}`,
      x: ((index % 7) + 0.5) / 7,
      y: ((Math.floor(index / 7) + 0.5) * 1.25) / 4,
      width: 1 / 7,
      height: 1.25 / 4,
    })
  );

  const pixels = await renderSlide({ frames });

  const blackSlide = await renderSlide({ background: { type: 'color', value: '#000000' } });
  expect(getMismatchRatio(pixels, blackSlide, 0)).toBe(0);
});

it('draws a sticker over an earlier frame', async () => {
  const frames = [createPhotoFrame({ ...quadrants, mirrored: true }), createStickerFrame()];

  const pixels = await renderSlide({ frames });

  expect(getQuadrantError(pixels, { x: 405, y: 540, width: 270, height: 270 })).toBe(0);
});

describe('the background', () => {
  function createPhotoBackground(blur: number): Background {
    return { ...quadrants, type: 'photo', value: quadrants.assetRef, blur };
  }

  it('is the color of its ink', async () => {
    const pixels = await renderSlide({ background: { type: 'ink', value: 'navy' } });

    expect(getPixelColor(pixels, 0, 0)).toEqual([0x27, 0x40, 0x5f]);
  });

  it('covers every slide with one photo', async () => {
    const pixels = await renderSlide({ slideCount: 2, background: createPhotoBackground(0) });

    expect(getQuadrantError(pixels, { x: 0, y: 0, width: 2160, height: 1350 })).toBe(0);
  });

  it('mixes adjacent colors when blurred', async () => {
    const pixels = await renderSlide({ background: createPhotoBackground(60) });

    expect(getColorDistance(getPixelColor(pixels, 540, 200), [130, 115, 50])).toBeLessThan(16);
  });

  it('does not fade at its edge when blurred', async () => {
    const pixels = await renderSlide({ background: createPhotoBackground(60) });

    expect(getColorDistance(getPixelColor(pixels, 0, 0), RED)).toBeLessThan(2);
  });

  it('repeats a tile at its own size', async () => {
    const tile = { value: 'downloads/st_104.png', sourceWidth: 270, sourceHeight: 270 };

    const pixels = await renderSlide({ background: { type: 'search', isTile: true, ...tile } });

    expect(getQuadrantError(pixels, { x: 810, y: 540, width: 270, height: 270 })).toBe(0);
  });
});
