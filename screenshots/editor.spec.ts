import { createSampleProject } from '@test/sampleProject';
import { getButton, openProject } from '../e2e/support/app';
import { defineScreenshotFlow } from './support/captureScreen';

defineScreenshotFlow('editor', { isMain: true }, async (page, captureScreen) => {
  await openProject(page, createSampleProject());
  await captureScreen('editor');
  await getButton(page, 'Format').click();
  await captureScreen('panel-format');
  await getButton(page, 'Done').click();
  await page.getByTestId('project-title').click();
  await captureScreen('editor-title-menu');
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await captureScreen('editor-rename');
});
