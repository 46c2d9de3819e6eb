import { createPhotoFrame } from '@test/builders';
import { createSampleProject } from '@test/sampleProject';
import { createRange } from '@/utils/createRange';
import { getButton, launchApp, openProject, seedProjects } from '../e2e/support/app';
import { getFramePoint, selectFrame } from '../e2e/support/canvas';
import {
  addLibraryPhotos,
  clickLibraryPhoto,
  getLibraryPhoto,
  selectLibraryPhotos,
  startPhotoDrag,
} from '../e2e/support/picker';
import { shareSamplePhotos } from '../e2e/support/shelf';
import { defineScreenshotFlow } from './support/captureScreen';

const SHELF_FILE_NAMES = ['food-coffee.jpg', 'travel-lake.jpg', 'nature-dahlia.jpg'];

defineScreenshotFlow('picker', { isMain: true }, async (page, captureScreen) => {
  await seedProjects(page, [createSampleProject()]);
  await launchApp(page);
  await shareSamplePhotos(page, SHELF_FILE_NAMES);
  await selectLibraryPhotos(page, [0, 1, 6, 4, 2]);
  await page.getByRole('status').waitFor({ state: 'detached' });
  await getButton(page, 'See all').scrollIntoViewIfNeeded();
  await captureScreen('picker');
  await getButton(page, 'Build').click();
  await captureScreen('picker-replace');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').click();
  await page.evaluate(() => devControls.setPhotoAccess('denied'));
  await getButton(page, 'New project').click();
  await captureScreen('picker-denied-with-shelf');
});

defineScreenshotFlow('picker library states', { isMain: false }, async (page, captureScreen) => {
  await launchApp(page);
  await getButton(page, 'New project').click();
  for (const access of ['undetermined', 'denied', 'limited', 'full'] as const) {
    await page.evaluate((value) => devControls.setPhotoAccess(value), access);
    await captureScreen(`picker-access-${access}`);
  }
  await getButton(page, 'Album: Recents').click();
  await captureScreen('picker-albums');
  await page.evaluate(() => {
    devControls.services.photoLibrary.getPhotos = () => Promise.reject(new Error('no cursor'));
  });
  await page.getByRole('menuitem', { name: 'Recents' }).click();
  await captureScreen('picker-error');
  await page.evaluate(() => {
    devControls.services.photoLibrary.getPhotos = async () => ({ photos: [], nextCursor: null });
  });
  await getButton(page, 'Try again').click();
  await captureScreen('picker-empty');
  await getButton(page, 'Close').click();
  await page.evaluate(() => {
    devControls.services.photoLibrary.getPhotos = () => new Promise(() => {});
  });
  await getButton(page, 'New project').click();
  await captureScreen('picker-loading');
});

defineScreenshotFlow('picker page error', { isMain: false }, async (page, captureScreen) => {
  await launchApp(page);
  await page.evaluate(() => {
    const { photoLibrary } = devControls.services;
    const { getPhotos } = photoLibrary;
    photoLibrary.getPhotos = async (query) => {
      photoLibrary.getPhotos = () => Promise.reject(new Error('no cursor'));
      return { photos: (await getPhotos(query)).photos.slice(0, 9), nextCursor: '9' };
    };
  });
  await getButton(page, 'New project').click();
  await page.getByRole('alert').waitFor();
  await captureScreen('picker-page-error');
});

defineScreenshotFlow('picker selection states', { isMain: false }, async (page, captureScreen) => {
  await launchApp(page);
  await addLibraryPhotos(page, [{ fileName: 'IMG_2041.jpg', bytes: new Uint8Array(8) }]);
  await page.evaluate(() => {
    devControls.services.subjectDetector.detectSubjects = () => new Promise(() => {});
  });
  await selectLibraryPhotos(page, [0]);
  await captureScreen('picker-corrupt-file');
  for (const index of createRange(13)) {
    await clickLibraryPhoto(page, index + 1);
  }
  await captureScreen('picker-limit');
  await getButton(page, 'Build').click();
  await captureScreen('picker-building');
});

defineScreenshotFlow('photo panels', { isMain: true }, async (page, captureScreen) => {
  await openProject(page, createSampleProject());
  await shareSamplePhotos(page, SHELF_FILE_NAMES);
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Shelf photo 3').waitFor();
  await page.getByRole('status').waitFor({ state: 'detached' });
  await captureScreen('panel-add-photo');
  const gesture = await startPhotoDrag(page, getLibraryPhoto(page, 2));
  await gesture.moveFingers([await getFramePoint(page, 'cliff', { x: 0.7, y: 0.7 })]);
  await captureScreen('panel-add-photo-drag');
  await gesture.cancelTouch();
  await getButton(page, 'Done').click();
  await page.getByText('Shelf · 3').waitFor({ state: 'detached' });
  await selectFrame(page, 'cliff', { x: 0.5, y: 0.8 });
  await getButton(page, 'Replace').click();
  await captureScreen('panel-replace-photo');
});

defineScreenshotFlow('photo limit', { isMain: false }, async (page, captureScreen) => {
  const frames = createRange(12).map((index) => createPhotoFrame({ id: `photo-${index}` }));
  await openProject(page, createSampleProject({ frames }));
  await getButton(page, 'Add photo').click();
  await captureScreen('panel-add-photo-limit');
});
