import { createSampleProject } from '@test/sampleProject';
import { changeFormat } from '@/document/formatEdits';
import { getButton, grantPro, launchApp, openProject } from '../e2e/support/app';
import { selectFrame } from '../e2e/support/canvas';
import { test } from '../e2e/support/fixtures';
import { defineScreenshotFlow } from './support/captureScreen';

defineScreenshotFlow('start', { isMain: true }, async (page, captureScreen) => {
  await launchApp(page);
  await captureScreen('start-fresh');
  await openProject(page, createSampleProject());
  await grantPro(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Continue project').locator('img').first().waitFor();
  await captureScreen('start');
});

defineScreenshotFlow('editor', { isMain: true }, async (page, captureScreen) => {
  await openProject(page, createSampleProject());
  await captureScreen('editor');
  await getButton(page, 'Format').click();
  await captureScreen('panel-format');
  await getButton(page, 'Done').click();
  await getButton(page, 'Slides').click();
  await page.getByRole('radio', { name: 'Slide 2' }).click();
  await captureScreen('panel-slides');
  await getButton(page, 'Done').click();
  await selectFrame(page, 'bridge');
  await getButton(page, 'More').click();
  await captureScreen('editor-more-menu');
  await page.getByRole('menuitem', { name: 'Swap with another photo' }).click();
  await captureScreen('editor-swap');
  await getButton(page, 'Preview').click();
  await captureScreen('preview-post');
  await page.getByRole('radio', { name: 'Profile' }).click();
  await captureScreen('preview-profile');
});

defineScreenshotFlow('long story', { isMain: false }, async (page, captureScreen) => {
  const name = 'Two weeks on the coast, from the cliffs to the old pier';
  await openProject(page, changeFormat(createSampleProject({ name, slideCount: 20 }), 'story'));
  await captureScreen('editor-story');
  await getButton(page, 'Slides').click();
  await captureScreen('panel-slides-full');
  await getButton(page, 'Preview').click();
  await captureScreen('preview-story');
  await getButton(page, 'Close').click();
  await page.getByTestId('project-title').click();
  await captureScreen('editor-title-menu');
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await captureScreen('editor-rename');
});

test.describe(() => {
  test.use({ expectedErrorPattern: /getUri/ });

  defineScreenshotFlow('editor errors', { isMain: false }, async (page, captureScreen) => {
    await openProject(page, createSampleProject());
    await page.evaluate(() => {
      devControls.services.keyValueStorage.setItem = () => Promise.reject(new Error('disk full'));
    });
    await getButton(page, 'Add slide').click();
    await page.getByRole('alert').waitFor();
    await captureScreen('editor-autosave-failed');
    await getButton(page, 'Preview').click();
    await page.evaluate(() => Object.assign(devControls.services.photoLibrary, { getUri: null }));
    await page.getByRole('radio', { name: 'Profile' }).click();
    await captureScreen('crash');
    await page.evaluate(() => localStorage.setItem('project:project-1', '{'));
    await getButton(page, 'Report a problem').click();
    await captureScreen('report-crash');
    await getButton(page, 'Back').click();
    await getButton(page, 'Continue project').click();
    await getButton(page, 'Try again').waitFor();
    await captureScreen('editor-unreadable');
  });
});
