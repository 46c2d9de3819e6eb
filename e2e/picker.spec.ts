import { expect } from '@playwright/test';
import { createProject } from '@test/builders';
import { createSolidImage } from '@test/generatedPhotos';
import { decodePixels, getColorDistance, getPixelColor, joinPixels } from '@test/pixels';
import { readSamplePhoto } from '@test/samplePhotos';
import sharp from 'sharp';
import { getPhotoFrames } from '@/document/photoFrame';
import { createRange } from '@/utils/createRange';
import {
  getButton,
  grantPro,
  launchApp,
  readStoredProject,
  readStoredProjects,
  seedProjects,
} from './support/app';
import { test } from './support/fixtures';
import {
  addLibraryPhotos,
  buildFromLibrary,
  clickLibraryPhoto,
  expandLibrary,
  getLibraryPhoto,
  selectLibraryPhotos,
} from './support/picker';
import { saveSlides } from './support/save';
import { shareSamplePhotos } from './support/shelf';

/** Three carousel slides wide. The gray level rises by one every 13 pixels. */
function createRampPhoto(): Promise<Buffer> {
  const row = Uint8Array.from(createRange(3240), (x) => x / 13);
  const raw = { width: 3240, height: 1350, channels: 1 } as const;
  return sharp(Buffer.alloc(3240 * 1350, row), { raw })
    .png()
    .toBuffer();
}

test('Start offers Continue project only after a project is built', async ({ page }) => {
  await launchApp(page);
  await expect(getButton(page, 'Continue project')).toBeHidden();

  await buildFromLibrary(page, [0]);
  await getButton(page, 'Back').click();

  const box = await getButton(page, 'Continue project').boundingBox();
  expect(box?.x).toBeGreaterThan(160);
  expect(box?.y).toBeLessThan(60);
});

test('denied access shows an explanation and Open settings', async ({ page }) => {
  await launchApp(page);
  await page.evaluate(() => devControls.setPhotoAccess('denied'));

  await getButton(page, 'New project').click();

  await expect(page.getByText('Allow photo access to lay them out.')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
});

test('one photo runs without a break across three saved slides', async ({ page }) => {
  await launchApp(page);
  await grantPro(page);
  await addLibraryPhotos(page, [{ fileName: 'ramp.png', bytes: await createRampPhoto() }]);

  await buildFromLibrary(page, [0]);
  await expect(page.getByText('3 slides · 4:5')).toBeVisible();
  const strip = joinPixels(await Promise.all((await saveSlides(page)).map(decodePixels)));

  expect([strip.width, strip.height]).toEqual([3240, 1350]);
  const errors = createRange(3240).map((x) =>
    Math.abs(getPixelColor(strip, x, 675)[0] - Math.floor(x / 13))
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
});

test('twelve photos all appear on four saved slides', async ({ page }) => {
  const files = await Promise.all(
    createRange(12).map(async (index) => ({
      fileName: `${index * 20}.png`,
      bytes: await createSolidImage(400, 300, `rgb(${index * 20},90,160)`)
        .png()
        .toBuffer(),
    }))
  );
  await launchApp(page);
  await grantPro(page);
  await addLibraryPhotos(page, files);

  await buildFromLibrary(page, createRange(12));
  const strip = joinPixels(await Promise.all((await saveSlides(page)).map(decodePixels)));

  const frames = getPhotoFrames(await readStoredProject(page));
  expect([strip.width, strip.height]).toEqual([4320, 1350]);
  expect(new Set(frames.map((frame) => frame.assetRef)).size).toBe(12);
  const errors = frames.map(({ x, y, assetRef }) => {
    const savedColor = getPixelColor(strip, Math.round(x * 1080), Math.round(y * 1080));
    return getColorDistance(savedColor, [Number(assetRef.replace(/\D/g, '')), 90, 160]);
  });
  expect(Math.max(...errors)).toBeLessThanOrEqual(3);
});

test('a 13th photo is blocked with a counter message', async ({ page }) => {
  await launchApp(page);

  await selectLibraryPhotos(page, createRange(13));

  await expect(page.getByRole('status')).toContainText('That’s 12 photos');
  await expect(page.getByText('12 of 12')).toBeVisible();
  await expect(getLibraryPhoto(page, 12)).not.toBeChecked();
});

test('a free user confirms before a second project replaces the first', async ({ page }) => {
  await seedProjects(page, [createProject({ slideCount: 7 })]);
  await launchApp(page);
  await selectLibraryPhotos(page, [0]);

  await getButton(page, 'Build').click();
  const dialog = page.getByRole('dialog', { name: 'Your last project will be replaced' });
  await getButton(dialog, 'Replace').click();

  await expect.poll(() => readStoredProjects(page)).toMatchObject([{ slideCount: 3 }]);
});

test('a truncated file is named and the rest are laid out', async ({ page }) => {
  const bytes = readSamplePhoto('travel-bridge.jpg').bytes.subarray(0, 20_000);
  await launchApp(page);
  await addLibraryPhotos(page, [{ fileName: 'truncated.jpg', bytes }]);

  await buildFromLibrary(page, [0, 1]);

  await expect(page.getByRole('status')).toContainText('“truncated.jpg” is damaged');
  expect((await readStoredProject(page)).frames).toMatchObject([
    { assetRef: 'library://travel-beach-cliff.jpg' },
  ]);
});

test('the model finds every face of a group, out to the corners', async ({ page }) => {
  const head = await sharp(readSamplePhoto('people-astronaut.jpg').bytes)
    .extract({ left: 160, top: 40, width: 130, height: 160 })
    .toBuffer();
  // Each face is 4% of the photo's width.
  const heads = [0, 760, 1135, 2270].flatMap((left) =>
    [0, 820, 1640].map((top) => ({ input: head, left, top }))
  );
  const bytes = await createSolidImage(2400, 1800, '#c8beb4').composite(heads).jpeg().toBuffer();
  await launchApp(page);
  await addLibraryPhotos(page, [{ fileName: 'group.jpg', bytes }]);

  await buildFromLibrary(page, [0]);

  expect(getPhotoFrames(await readStoredProject(page))[0].faceBoxes).toHaveLength(12);
});

test('a large library pages in, recycles cells and keeps its position', async ({ page }) => {
  await launchApp(page);
  await expandLibrary(page, 50_000);
  await selectLibraryPhotos(page, [150]);

  await addLibraryPhotos(page, [readSamplePhoto('food-coffee.jpg')]);

  await expect(getLibraryPhoto(page, 150)).toBeInViewport();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});

test('photos chosen on the Shelf screen join the selection', async ({ page }) => {
  await launchApp(page);
  await shareSamplePhotos(page, ['food-coffee.jpg']);
  await getButton(page, 'New project').click();
  await clickLibraryPhoto(page, 3);

  await getButton(page, 'See all').click();
  await page.getByRole('checkbox', { name: 'Shelf photo 1' }).click();
  await getButton(page, /^Use /).click();

  await expect(page.getByText('2 of 12')).toBeVisible();
});
