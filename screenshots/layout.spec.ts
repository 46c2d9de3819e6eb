import { createProject } from '@test/builders';
import { getButton, openProject, readStoredProject } from '../e2e/support/app';
import { getFramePoint, selectFrame } from '../e2e/support/canvas';
import { buildFromSamples, openLayoutPanel } from '../e2e/support/layout';
import { dragFingers } from '../e2e/support/touch';
import { defineScreenshotFlow } from './support/captureScreen';

const FILE_NAMES = [
  'travel-beach-cliff.jpg',
  'travel-bridge.jpg',
  'city-street.jpg',
  'people-smiling-woman.jpg',
  'travel-pier-seagull.jpg',
];

defineScreenshotFlow('layout panel', { isMain: true }, async (page, captureScreen) => {
  await buildFromSamples(page, FILE_NAMES);
  await openLayoutPanel(page);
  await captureScreen('panel-layout');
  await getButton(page, 'More slides').click();
  await getButton(page, 'More slides').click();
  await page.getByRole('radio', { name: 'Editorial' }).click();
  await getButton(page, 'Done').click();
  await openLayoutPanel(page);
  await captureScreen('panel-layout-editorial');
});

defineScreenshotFlow('layout panel of a story', { isMain: false }, async (page, captureScreen) => {
  await buildFromSamples(page, FILE_NAMES, 'story');
  await openLayoutPanel(page);
  await page.getByRole('radio', { name: 'Film' }).click();
  await getButton(page, 'Done').click();
  await openLayoutPanel(page);
  await captureScreen('panel-layout-story');
});

defineScreenshotFlow(
  'layout panel with no photo',
  { isMain: false },
  async (page, captureScreen) => {
    await openProject(page, createProject());
    await getButton(page, 'Layout').click();
    await captureScreen('panel-layout-empty');
  }
);

defineScreenshotFlow('panorama offer', { isMain: true }, async (page, captureScreen) => {
  await buildFromSamples(page, ['panorama-sunset.jpg']);
  await captureScreen('hint-panorama');
  await getButton(page, /^Use \d+ slides$/).click();
  await captureScreen('hint-panorama-accepted');
});

defineScreenshotFlow('photo arranged by hand', { isMain: false }, async (page, captureScreen) => {
  await buildFromSamples(page, ['people-face-left-edge.jpg']);
  await captureScreen('editor-close-up');
  const [{ id }] = (await readStoredProject(page)).frames;
  await selectFrame(page, id);
  const point = await getFramePoint(page, id, { x: 0.2, y: 0.5 });
  await dragFingers(page, [point], [{ ...point, x: point.x + 190 }]);
  await captureScreen('hint-face');
  await openLayoutPanel(page);
  await captureScreen('panel-layout-by-hand');
});
