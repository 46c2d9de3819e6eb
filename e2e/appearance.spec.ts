import { expect, type Page } from '@playwright/test';
import { createPhotoFrame, createProject, createTextFrame } from '@test/builders';
import {
  decodePixels,
  getColorDistance,
  getMismatchRatio,
  getPixelColor,
  type Pixels,
} from '@test/pixels';
import { getButton, openProject, readStoredProject } from './support/app';
import { selectFrame, waitForViewToRest } from './support/canvas';
import { test } from './support/fixtures';
import { saveSlides } from './support/save';
import { dragSlider, getElementPoint, startTouch } from './support/touch';

/** The part of the board that no panel covers, in window points. */
const BOARD_CLIP = { x: 0, y: 90, width: 390, height: 230 };

async function captureBoard(page: Page): Promise<Pixels> {
  return decodePixels(await page.screenshot({ clip: BOARD_CLIP }));
}

async function expectLiveSlider(page: Page, name: string): Promise<void> {
  const slider = page.getByRole('slider', { name, exact: true });
  await slider.tap({ trial: true });
  await waitForViewToRest(page);
  const boardBeforeDrag = await captureBoard(page);
  const gesture = await startTouch(page, [await getElementPoint(slider, 0.5)]);
  await gesture.moveFingers([await getElementPoint(slider, 0.9)], 3);
  await expect
    .poll(async () => getMismatchRatio(await captureBoard(page), boardBeforeDrag, 4), name)
    .toBeGreaterThan(0.002);
  await gesture.releaseFingers();
}

const PHOTO = createPhotoFrame({ width: 0.8, height: 1, filterId: 'silver', filterIntensity: 0 });

for (const { tool, frame, sliderNames } of [
  { tool: 'Adjust', frame: PHOTO, sliderNames: ['Intensity', 'Warmth'] },
  { tool: 'Style', frame: PHOTO, sliderNames: ['Corners', 'Shadow', 'Border'] },
  {
    tool: 'Text',
    frame: createTextFrame({ outlineWidth: 1, outlineColor: '#C5603F' }),
    sliderNames: ['Width', 'Size'],
  },
]) {
  test(`the ${tool} sliders update the canvas before release`, async ({ page }) => {
    await openProject(page, createProject({ frames: [frame] }));
    await selectFrame(page, frame.id);

    await getButton(page, tool).click();

    for (const name of sliderNames) {
      await expectLiveSlider(page, name);
    }
  });
}

test('a library photo becomes a background that blurs before release', async ({ page }) => {
  await openProject(page, createProject());
  await getButton(page, 'Background').click();
  await page.getByRole('radio', { name: 'My photo' }).click();

  await page.getByTestId('library-photo-1').click();

  await expectLiveSlider(page, 'Blur');
  await expect
    .poll(() => readStoredProject(page))
    .toMatchObject({
      background: { type: 'photo', value: 'library://travel-bridge.jpg' },
      isBackgroundManual: true,
    });
});

test('a drag in the color picker is one undo entry', async ({ page }) => {
  await openProject(page, createProject({ background: { type: 'color', value: '#C5603F' } }));
  await getButton(page, 'Background').click();
  await page.getByRole('slider', { name: 'Hue' }).tap({ trial: true });
  await dragSlider(page, 'Hue', 0.7);
  await dragSlider(page, 'Saturation and brightness', 0.2);

  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo').click();

  await expect(page.getByLabel('Hex color')).toHaveValue('#C5603F');
});

test('a hex background color reaches the exported slide', async ({ page }) => {
  await openProject(page, createProject());
  await getButton(page, 'Background').click();
  await page.getByRole('radio', { name: 'Color' }).click();
  await page.getByLabel('Hex color').fill('1f6f8b');
  await getButton(page, 'Done').click();

  const [slide] = await saveSlides(page);

  const color = getPixelColor(await decodePixels(slide), 540, 675);
  expect(getColorDistance(color, [31, 111, 139])).toBeLessThanOrEqual(2);
});
