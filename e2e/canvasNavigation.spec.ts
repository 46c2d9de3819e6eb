import { expect, type Page } from '@playwright/test';
import { createPhotoFrame, createProject, createTextFrame } from '@test/builders';
import { createRange } from '@/utils/createRange';
import { getButton, openProject } from './support/app';
import {
  doubleTapFrame,
  expectSelected,
  getFingerPair,
  getFramePoint,
  getFrameRect,
  selectFrame,
  waitForViewToRest,
} from './support/canvas';
import { test } from './support/fixtures';
import { dragFingers, startTouch } from './support/touch';

/** Each slide has a photo in its middle, 129 pt wide in the default view. */
const PROJECT = createProject({
  slideCount: 6,
  frames: [
    ...createRange(6).map((index) =>
      createPhotoFrame({ id: `photo-${index}`, x: index + 0.5, width: 0.4, height: 0.3 })
    ),
    createTextFrame({ id: 'text', y: 1.1 }),
  ],
});

async function getSlideLabelX(page: Page, slideIndex: number): Promise<number> {
  await waitForViewToRest(page);
  const label = page.getByTestId(`slide-label-${slideIndex}`);
  return label.evaluate((element) => element.getBoundingClientRect().x);
}

test.beforeEach(({ page }) => openProject(page, PROJECT));

test('one finger on an unselected frame pans the view', async ({ page }) => {
  const start = await getFramePoint(page, 'photo-0', { x: 0.9, y: 0.5 });

  const touch = await startTouch(page, [start]);
  await touch.moveFingers([{ x: start.x - 200, y: start.y }]);
  await touch.cancelTouch();

  expect((await getFramePoint(page, 'photo-1')).x).toBeCloseTo(299.8, 0);
});

test('a trackpad scroll pans the view', async ({ page }) => {
  const start = await getFramePoint(page, 'photo-0');
  await page.mouse.move(start.x, start.y);

  // A trackpad's vertical delta, unlike a wheel's, is not a multiple of 120.
  await page.evaluate(({ x, y }) => {
    const init = { bubbles: true, clientX: x, clientY: y, deltaX: 100, wheelDeltaY: -3 };
    // The first event only activates the pan.
    for (const _eventIndex of [0, 1, 2]) {
      document.elementFromPoint(x, y)?.dispatchEvent(new WheelEvent('wheel', init));
    }
  }, start);

  await expect.poll(async () => (await getFramePoint(page, 'photo-1')).x).toBeCloseTo(299.8, 0);
});

test('a flick continues with momentum', async ({ page }) => {
  // Explicit event times and a fixed clock make the velocity independent of the machine's load.
  await page.evaluate((time) => Object.assign(Date, { now: () => time }), Date.now());
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;

  for (const step of createRange(6)) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: 300 - 20 * step, y: 200 }],
      timestamp: startSeconds + 0.01 * step,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  // The finger alone leaves this label at 561.
  expect(await getSlideLabelX(page, 2)).toBeLessThan(300);
});

test('two fingers pan', async ({ page }) => {
  const startX = await getSlideLabelX(page, 2);

  const touch = await startTouch(page, getFingerPair({ x: 280, y: 200 }, 40));
  await touch.moveFingers(getFingerPair({ x: 130, y: 200 }, 40));

  expect(await getSlideLabelX(page, 2)).toBeCloseTo(startX - 150, 0);
});

test('a pinch zooms about the fingers', async ({ page }) => {
  const center = await getFramePoint(page, 'photo-0');

  await dragFingers(page, getFingerPair(center, 40), getFingerPair(center, 80));

  expect((await getFrameRect(page, 'photo-0')).width).toBeCloseTo(258, 0);
  expect((await getFramePoint(page, 'photo-0')).x).toBeCloseTo(center.x, 0);
});

test('a pinch on a selection wider than the view zooms out to the whole strip', async ({
  page,
}) => {
  await selectFrame(page, 'photo-0');
  await getButton(page, 'More').click();
  await page.getByRole('menuitem', { name: 'Span all slides' }).click();
  const center = await getFramePoint(page, 'photo-0');

  await dragFingers(page, getFingerPair(center, 150), getFingerPair(center, 15));

  expect((await getFrameRect(page, 'photo-0')).width).toBeCloseTo(358, 0);
});

test('text stays visible above its panel', async ({ page }) => {
  await doubleTapFrame(page, 'text');

  const panel = page.getByRole('dialog', { name: 'Text' });
  await expect(panel).toBeInViewport({ ratio: 0.99 });
  await expect(async () => {
    const { y, height } = await getFrameRect(page, 'text');
    const panelY = await panel.evaluate((element) => element.getBoundingClientRect().y);
    expect(height).toBeGreaterThan(30);
    expect(y + height).toBeLessThan(panelY);
  }).toPass({ timeout: 20_000 });
});

test('closing a panel restores the zoomed view', async ({ page }) => {
  const center = await getFramePoint(page, 'photo-0');
  await dragFingers(page, getFingerPair(center, 40), getFingerPair(center, 80));
  const zoomedRect = await getFrameRect(page, 'photo-0');
  await getButton(page, 'Format').click();
  await expect.poll(() => getFrameRect(page, 'photo-0')).not.toEqual(zoomedRect);

  await getButton(page, 'Done').click();

  await expect.poll(() => getFrameRect(page, 'photo-0')).toEqual(zoomedRect);
});

test('unfolding and folding keeps the visible slide and the selection', async ({ page }) => {
  await getButton(page, 'Go to slide 5').click();
  await selectFrame(page, 'photo-4');
  const foldedRect = await getFrameRect(page, 'photo-4');

  await page.setViewportSize({ width: 841, height: 673 });
  await expect.poll(() => getFrameRect(page, 'photo-4')).not.toEqual(foldedRect);
  await page.setViewportSize({ width: 390, height: 844 });

  await expect.poll(() => getFrameRect(page, 'photo-4')).toEqual(foldedRect);
  await expectSelected(page, 'photo-4');
});
