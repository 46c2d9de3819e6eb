import type { Page } from '@playwright/test';
import { createPhotoFrame, createProject } from '@test/builders';
import { getSampleSource } from '@test/samplePhotos';
import { createSampleProject } from '@test/sampleProject';
import type { Project } from '@/document/schema';
import { getButton, openProject } from '../e2e/support/app';
import { selectFrame } from '../e2e/support/canvas';
import { dragSlider } from '../e2e/support/touch';
import { defineScreenshotFlow } from './support/captureScreen';

function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).first().click();
}

/** Returns a project whose first slide shows both a photo and the background. */
function createInsetProject(): Project {
  const photo = createPhotoFrame({
    ...getSampleSource('travel-bridge.jpg'),
    width: 0.76,
    height: 0.9,
  });
  const secondPhoto = { ...photo, ...getSampleSource('people-tourist.jpg'), id: 'photo-2', x: 1.5 };
  return createSampleProject({ slideCount: 2, frames: [photo, secondPhoto] });
}

defineScreenshotFlow('text', { isMain: true }, async (page, captureScreen) => {
  await openProject(page, createSampleProject());
  await selectFrame(page, 'title');
  await getButton(page, 'Edit').click();
  await captureScreen('panel-text');
  await page.getByRole('switch', { name: 'Outline' }).click();
  await captureScreen('panel-text-outline');
  await page.getByRole('switch', { name: 'Outline' }).click();
  await page.getByRole('switch', { name: 'Backing' }).click();
  await captureScreen('panel-text-backing');
  await chooseOption(page, 'Custom color');
  await page.getByLabel('Hex color').fill('1f6f8b');
  await captureScreen('panel-text-color');
  await page.getByLabel('Hex color').fill('teal');
  await page.getByLabel('Hex color').blur();
  await captureScreen('panel-text-color-error');
});

defineScreenshotFlow('new text', { isMain: false }, async (page, captureScreen) => {
  await openProject(page, createProject({ frames: [createPhotoFrame()] }));
  await getButton(page, 'Text').click();
  await captureScreen('panel-text-new');
  await page.getByPlaceholder('Your text').fill('We followed the coast road north. '.repeat(16));
  await captureScreen('panel-text-limit');
});

defineScreenshotFlow('adjust and style', { isMain: true }, async (page, captureScreen) => {
  await openProject(page, createInsetProject());
  await getButton(page, 'Adjust').click();
  await page.getByRole('radio', { name: 'Silver' }).getByTestId('scene-thumbnail').waitFor();
  await captureScreen('panel-adjust-all');
  await selectFrame(page, 'photo-1');
  await chooseOption(page, 'Golden');
  await dragSlider(page, 'Warmth', 0.6);
  await captureScreen('panel-adjust');
  await getButton(page, 'Done').click();
  await getButton(page, 'Style').click();
  await dragSlider(page, 'Corners', 0.3);
  await dragSlider(page, 'Shadow', 0.6);
  await chooseOption(page, 'White');
  await captureScreen('panel-style');
  await chooseOption(page, 'Film');
  await chooseOption(page, 'Espresso');
  await getButton(page, 'Apply to all').click();
  await captureScreen('panel-style-film');
});

defineScreenshotFlow('background', { isMain: true }, async (page, captureScreen) => {
  await openProject(page, createInsetProject());
  await getButton(page, 'Background').click();
  await captureScreen('panel-background-ink');
  await chooseOption(page, 'Clay');
  await chooseOption(page, 'Color');
  await captureScreen('panel-background-color');
  await chooseOption(page, 'My photo');
  await page.getByTestId('library-photo-1').click();
  await dragSlider(page, 'Blur', 0.3);
  await captureScreen('panel-background-photo');
});

defineScreenshotFlow('appearance notices', { isMain: false }, async (page, captureScreen) => {
  await openProject(page, createProject({ slideCount: 1, frames: [createPhotoFrame()] }));
  await getButton(page, 'Background').click();
  await captureScreen('panel-background-covered');
  await getButton(page, 'Done').click();
  await selectFrame(page, 'photo-1');
  await getButton(page, 'Delete').click();
  await getButton(page, 'Adjust').click();
  await captureScreen('panel-adjust-empty');
  await getButton(page, 'Done').click();
  await getButton(page, 'Undo').click();
  await selectFrame(page, 'photo-1');
  await getButton(page, 'Style').click();
  await getButton(page, 'Redo').click();
  await captureScreen('panel-style-empty');
});
