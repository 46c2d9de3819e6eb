import { createSampleProject } from '@test/sampleProject';
import { getButton, grantPro, openProject } from '../e2e/support/app';
import { getSavedSheet, openSaveSheet } from '../e2e/support/save';
import { defineScreenshotFlow } from './support/captureScreen';

defineScreenshotFlow('save as a free user', { isMain: true }, async (page, captureScreen) => {
  await openProject(page, createSampleProject());
  const sheet = await openSaveSheet(page);
  await sheet.locator('img').nth(3).waitFor();
  await captureScreen('save-free');
  await getButton(sheet, 'Save to library').click();
  await getSavedSheet(page).waitFor();
  await captureScreen('save-free-done');
});

defineScreenshotFlow('save as a paid user', { isMain: false }, async (page, captureScreen) => {
  const { frames } = createSampleProject();
  const zoomedFrames = frames.map((frame) =>
    frame.id === 'pier' ? { ...frame, cropScale: 3 } : frame
  );
  await openProject(page, createSampleProject({ slideCount: 5, frames: zoomedFrames }));
  await grantPro(page);
  const sheet = await openSaveSheet(page);
  await sheet.locator('img').nth(4).waitFor();
  await sheet.getByRole('checkbox', { name: 'Slide 2' }).click();
  await captureScreen('save-notes');

  await getButton(sheet, 'Select all').click();
  await page.evaluate(() => devControls.setRemainingSaveCount(2));
  await getButton(sheet, 'Save to library').click();
  await sheet.getByRole('alert').waitFor();
  await captureScreen('save-storage-full');

  const pendingWrite = await page.evaluateHandle(() => {
    const write = Promise.withResolvers<void>();
    devControls.services.photoLibrary.savePhoto = () => write.promise;
    return write;
  });
  await getButton(sheet, 'Save the rest').click();
  await captureScreen('save-progress');
  await pendingWrite.evaluate((write) => write.resolve());
  await getSavedSheet(page).waitFor();
  await captureScreen('save-done');
});

defineScreenshotFlow('save errors', { isMain: false }, async (page, captureScreen) => {
  await openProject(page, createSampleProject());
  await grantPro(page);
  await page.evaluate(() => devControls.removeLibraryPhoto('travel-bridge.jpg'));
  const sheet = await openSaveSheet(page);
  await getButton(sheet, 'Save to library').click();
  await sheet.locator('img').nth(3).waitFor();
  await captureScreen('save-missing-photo');
  await page.evaluate(() => devControls.setPhotoAccess('denied'));
  await getButton(sheet, 'Save to library').click();
  await getButton(sheet, 'Open settings').waitFor();
  await captureScreen('save-access-denied');
});
