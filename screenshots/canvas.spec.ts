import type { Page } from '@playwright/test';
import { createSampleProject } from '@test/sampleProject';
import { changeFormat } from '@/document/formatEdits';
import { addVectors } from '@/document/vectors';
import { getButton, openProject } from '../e2e/support/app';
import {
  doubleTapFrame,
  doubleTapPoint,
  getFingerPair,
  getFramePoint,
  getRotateHandlePoint,
  selectFrame,
} from '../e2e/support/canvas';
import { dragFingers, startTouch } from '../e2e/support/touch';
import { defineScreenshotFlow } from './support/captureScreen';

async function selectBridgePhoto(page: Page): Promise<void> {
  const start = await getFramePoint(page, 'cliff', { x: 0.9, y: 0.8 });
  const touch = await startTouch(page, [start]);
  await touch.moveFingers([{ x: start.x - 424, y: start.y }]);
  await touch.cancelTouch();
  await selectFrame(page, 'bridge');
}

defineScreenshotFlow('canvas selection and crop', { isMain: true }, async (page, captureScreen) => {
  await openProject(page, createSampleProject());
  await selectFrame(page, 'cliff', { x: 0.5, y: 0.7 });
  await captureScreen('canvas-wide-selection');
  await doubleTapFrame(page, 'title');
  await captureScreen('canvas-text-editing');
  await getButton(page, 'Done').click();
  await selectBridgePhoto(page);
  await captureScreen('canvas-selection');
  await getButton(page, 'Crop').click();
  const center = await getFramePoint(page, 'bridge');
  await dragFingers(page, getFingerPair(center, 40), getFingerPair(center, 60));
  await captureScreen('canvas-crop');
});

defineScreenshotFlow('canvas gestures', { isMain: false }, async (page, captureScreen) => {
  await openProject(page, createSampleProject());
  await selectFrame(page, 'title');
  const center = await getFramePoint(page, 'title');
  const move = await startTouch(page, [center]);
  await move.moveFingers([addVectors(center, { x: 40, y: 46 })]);
  await captureScreen('canvas-snap-guides');
  await move.cancelTouch();

  const handle = await getRotateHandlePoint(page, 'title');
  const rotation = await startTouch(page, [handle]);
  await rotation.moveFingers([addVectors(handle, { x: 22, y: 0 })]);
  await captureScreen('canvas-rotation');
  await rotation.cancelTouch();

  const background = { x: 250, y: 480 };
  await dragFingers(page, getFingerPair(background, 40), getFingerPair(background, 70));
  await captureScreen('canvas-zoomed-in');
  await dragFingers(page, getFingerPair(background, 120), getFingerPair(background, 10));
  await captureScreen('canvas-whole-strip');
  await doubleTapPoint(page, { x: 150, y: 200 });
  await selectFrame(page, 'bridge');
  await getButton(page, 'More').click();
  await page.getByRole('menuitem', { name: /Swap/ }).click();
  await captureScreen('canvas-swap');
});

defineScreenshotFlow('story safe zones', { isMain: false }, async (page, captureScreen) => {
  await openProject(page, changeFormat(createSampleProject(), 'story'));
  await selectFrame(page, 'subtitle');
  await captureScreen('canvas-story');
  const center = await getFramePoint(page, 'subtitle');
  const move = await startTouch(page, [center]);
  await move.moveFingers([addVectors(center, { x: 30, y: 120 })]);
  await captureScreen('canvas-story-safe-zones');
});

defineScreenshotFlow('missing photos', { isMain: false }, async (page, captureScreen) => {
  await openProject(page, createSampleProject());
  await page.evaluate(() => devControls.removeLibraryPhoto('travel-beach-cliff.jpg'));
  await page.getByText('Photo is missing').waitFor();
  await captureScreen('canvas-missing-photo');
  await selectBridgePhoto(page);
  await page.evaluate(() => devControls.setPhotoAccess('denied'));
  await page.getByText('Photo access is off').first().waitFor();
  await captureScreen('canvas-access-revoked');
});

defineScreenshotFlow('missing background', { isMain: false }, async (page, captureScreen) => {
  const size = { sourceWidth: 600, sourceHeight: 400 };
  const background = { type: 'photo', value: 'library://deleted.jpg', blur: 0, ...size } as const;
  await openProject(page, createSampleProject({ background }));
  await getButton(page, 'Change').waitFor();
  await captureScreen('canvas-missing-background');
});
