import { expect, type Page } from '@playwright/test';
import { createPhotoFrame, createProject } from '@test/builders';
import {
  createOrientedJpeg,
  createQuadrantImage,
  createSolidImage,
  createStripeImage,
  getQuadrantError,
} from '@test/generatedPhotos';
import {
  decodePixels,
  getColorDistance,
  getPixelColor,
  joinPixels,
  type Pixels,
} from '@test/pixels';
import sharp from 'sharp';
import { createRange } from '@/utils/createRange';
import { grantPro } from './support/app';
import { test } from './support/fixtures';
import { openProjectWithPhotos, saveSlides } from './support/save';

/** Saves the photos as equal columns on blue, and returns the decoded slides joined. */
async function exportColumns(page: Page, photos: Buffer[], slideCount = 1): Promise<Pixels> {
  const files = photos.map((bytes, index) => ({ fileName: `photo-${index}`, bytes }));
  const width = slideCount / photos.length;
  const frames = await Promise.all(
    files.map(async ({ fileName, bytes }, index) => {
      const { autoOrient } = await sharp(bytes).metadata();
      return createPhotoFrame({
        id: fileName,
        assetRef: `library://${fileName}`,
        sourceWidth: autoOrient.width,
        sourceHeight: autoOrient.height,
        x: (index + 0.5) * width,
        width,
      });
    })
  );
  const background = { type: 'color', value: '#0000FF' } as const;
  await openProjectWithPhotos(page, createProject({ slideCount, background, frames }), files);
  await grantPro(page);
  return joinPixels(await Promise.all((await saveSlides(page)).map(decodePixels)));
}

test('all 8 EXIF orientations export upright', async ({ page }) => {
  const photos = await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map(createOrientedJpeg));

  const pixels = await exportColumns(page, photos);

  const errors = createRange(8).map((index) =>
    getQuadrantError(pixels, { x: index * 135, y: 0, width: 135, height: 1350 })
  );
  expect(Math.max(...errors), `errors ${errors}`).toBeLessThanOrEqual(4);
});

test('large and small Display P3 photos export in sRGB', async ({ page }) => {
  const photos = await Promise.all(
    [3000, 600].map((side) =>
      createQuadrantImage(side, side).withIccProfile('p3').jpeg().toBuffer()
    )
  );

  const pixels = await exportColumns(page, photos);

  const errors = [0, 540].map((x) =>
    getQuadrantError(pixels, { x, y: 0, width: 540, height: 1350 })
  );
  expect(Math.max(...errors), `errors ${errors}`).toBeLessThanOrEqual(6);
});

test('a Samsung panorama, which has a trailer and no end marker, exports whole', async ({
  page,
}) => {
  const jpeg = await createQuadrantImage(3000, 3000).jpeg().toBuffer();
  const photo = Buffer.concat([jpeg.subarray(0, -2), Buffer.alloc(200), Buffer.from('SEFT')]);

  const pixels = await exportColumns(page, [photo]);

  expect(getQuadrantError(pixels, { x: 0, y: 0, width: 1080, height: 1350 })).toBeLessThan(5);
});

test('a grayscale photo keeps its gray level', async ({ page }) => {
  const photo = await createSolidImage(800, 1000, '#606060').toColorspace('b-w').jpeg().toBuffer();

  const pixels = await exportColumns(page, [photo]);

  expect(getColorDistance(getPixelColor(pixels, 540, 675), [96, 96, 96])).toBeLessThanOrEqual(2);
});

test('a translucent photo blends with the background', async ({ page }) => {
  const photo = await createSolidImage(800, 1000, '#FF000080').png().toBuffer();

  const pixels = await exportColumns(page, [photo]);

  expect(getColorDistance(getPixelColor(pixels, 540, 675), [128, 0, 127])).toBeLessThanOrEqual(3);
});

test('a 15000×3000 panorama exports upright across four slides', async ({ page }) => {
  const photo = await createQuadrantImage(15_000, 3000).jpeg().toBuffer();

  const pixels = await exportColumns(page, [photo], 4);

  expect(getQuadrantError(pixels, { x: 0, y: 0, width: 4320, height: 1350 })).toBeLessThanOrEqual(
    4
  );
});

test('1 px stripes reduce to even gray', async ({ page }) => {
  const jpeg = await createStripeImage(3000, 4000).jpeg({ quality: 95 }).toBuffer();
  const png = await createStripeImage(3000, 4000).png().toBuffer();

  const pixels = await exportColumns(page, [jpeg, png]);

  const errors = createRange(1080).map((x) =>
    getColorDistance(getPixelColor(pixels, x, 675), [128, 128, 128])
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(8);
});
