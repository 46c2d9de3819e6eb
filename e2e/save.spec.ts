import { expect, type Page } from '@playwright/test';
import { createPhotoFrame, createProject } from '@test/builders';
import { createSolidImage } from '@test/generatedPhotos';
import { decodePixels, getColorDistance, getMismatchRatio, getPixelColor } from '@test/pixels';
import { createSampleProject } from '@test/sampleProject';
import type { Point } from '@/document/geometry';
import { grantPro, openProject } from './support/app';
import { getFrameElement } from './support/canvas';
import { test } from './support/fixtures';
import { openProjectWithPhotos, saveSlides } from './support/save';
import { dragFingers } from './support/touch';

const SLIDE_COLORS = [
  [200, 40, 40],
  [40, 200, 40],
  [40, 40, 200],
];

/** Opens three slides, each filled by a photo of one of `SLIDE_COLORS`. */
async function openColorProject(page: Page): Promise<void> {
  const files = await Promise.all(
    SLIDE_COLORS.map(async (color, index) => ({
      fileName: `${index}.png`,
      bytes: await createSolidImage(1200, 1500, `rgb(${color})`).png().toBuffer(),
    }))
  );
  const frames = files.map(({ fileName }, index) =>
    createPhotoFrame({
      id: fileName,
      assetRef: `library://${fileName}`,
      sourceWidth: 1200,
      sourceHeight: 1500,
      x: index + 0.5,
    })
  );
  await openProjectWithPhotos(page, createProject({ frames }), files);
}

test('a free user saves only slide 1, at 1080×1350 with no watermark', async ({ page }) => {
  await openColorProject(page);

  const slides = await Promise.all((await saveSlides(page)).map(decodePixels));

  const unmarkedSlide = await createSolidImage(1080, 1350, 'rgb(200,40,40)').png().toBuffer();
  expect(slides.map(({ width, height }) => [width, height])).toEqual([[1080, 1350]]);
  expect(getMismatchRatio(slides[0], await decodePixels(unmarkedSlide), 2)).toBe(0);
});

test('a paid user saves every slide in order at full resolution', async ({ page }) => {
  await openColorProject(page);
  await grantPro(page);

  const slides = await Promise.all((await saveSlides(page)).map(decodePixels));

  expect(slides.map(({ width, height }) => [width, height])).toEqual(Array(3).fill([1080, 1350]));
  const colorErrors = slides.map((slide, index) =>
    getColorDistance(getPixelColor(slide, 540, 675), SLIDE_COLORS[index])
  );
  expect(Math.max(...colorErrors)).toBeLessThanOrEqual(2);
});

test('the saved file is the same at any screen density', async ({ page, browser }) => {
  const densePage = await browser.newPage({
    deviceScaleFactor: 3,
    viewport: { width: 320, height: 568 },
  });
  await openProject(densePage, createSampleProject());
  const [denseSlide] = await saveSlides(densePage);
  await densePage.close();
  await openProject(page, createSampleProject());

  const [slide] = await saveSlides(page);

  expect(getMismatchRatio(await decodePixels(slide), await decodePixels(denseSlide), 0)).toBe(0);
});

test('the saved file is the same at any zoom', async ({ page }) => {
  await openProject(page, createSampleProject());
  const [slide] = await saveSlides(page);
  const createFingers = (spread: number): Point[] =>
    [195 - spread, 195 + spread].map((x) => ({ x, y: 400 }));
  await dragFingers(page, createFingers(150), createFingers(40));
  await expect(getFrameElement(page, 'portrait')).toBeInViewport();

  const [zoomedSlide] = await saveSlides(page);

  expect(getMismatchRatio(await decodePixels(slide), await decodePixels(zoomedSlide), 0)).toBe(0);
});
