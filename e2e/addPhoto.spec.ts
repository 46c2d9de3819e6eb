import { expect, type Page } from '@playwright/test';
import { createPhotoFrame, createProject } from '@test/builders';
import { getButton, openProject, readStoredProject } from './support/app';
import { getFramePoint, waitForViewToRest } from './support/canvas';
import { test } from './support/fixtures';
import { getLibraryPhoto, startPhotoDrag } from './support/picker';
import { shareSamplePhotos } from './support/shelf';

/** A small frame on slide 2 that marks where the tests drop a photo. */
const TARGET_FRAME = createPhotoFrame({ id: 'target', x: 1.4, y: 0.4, width: 0.2, height: 0.2 });

function expectPhotoOnTarget(page: Page, assetRefPattern: RegExp): Promise<void> {
  return expect
    .poll(async () => (await readStoredProject(page)).frames.at(-1))
    .toMatchObject({
      assetRef: expect.stringMatching(assetRefPattern),
      x: expect.closeTo(1.4, 1),
      y: expect.closeTo(0.4, 1),
    });
}

test.beforeEach(async ({ page }) => {
  await openProject(page, createProject({ frames: [TARGET_FRAME] }));
  await getButton(page, 'Add photo').click();
});

test('a library photo lands where it is dropped and stays in view', async ({ page }) => {
  const gesture = await startPhotoDrag(page, getLibraryPhoto(page, 1));

  await gesture.moveFingers([await getFramePoint(page, 'target')]);
  await gesture.releaseFingers();

  await expectPhotoOnTarget(page, /travel-bridge/);
  await waitForViewToRest(page);
  await expect(page.getByRole('button', { name: 'Photo 1, slide 2' })).toBeInViewport();
});

test('a shelf photo lands where it is dropped', async ({ page }) => {
  await shareSamplePhotos(page, ['food-coffee.jpg']);
  const gesture = await startPhotoDrag(page, getButton(page, 'Shelf photo 1'));

  await gesture.moveFingers([await getFramePoint(page, 'target')]);
  await gesture.releaseFingers();

  await expectPhotoOnTarget(page, /^shelf\//);
});

test('a cancelled drag adds nothing', async ({ page }) => {
  const gesture = await startPhotoDrag(page, getLibraryPhoto(page, 1));
  await gesture.moveFingers([await getFramePoint(page, 'target')]);

  await gesture.cancelTouch();

  await expect(page.getByTestId('drag-preview')).toBeHidden();
  await expect(getLibraryPhoto(page, 1)).toHaveAttribute('aria-busy', 'false');
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a tap adds the photo to the middle of the slide', async ({ page }) => {
  await getLibraryPhoto(page, 1).tap();

  await expect
    .poll(async () => (await readStoredProject(page)).frames)
    .toMatchObject([{ id: 'target' }, { x: 0.5, y: 0.625 }]);
});
