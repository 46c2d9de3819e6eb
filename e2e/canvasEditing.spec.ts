import { expect, type Page } from '@playwright/test';
import { createPhotoFrame, createProject, createTextFrame } from '@test/builders';
import { createLargeProject } from '@test/largeProject';
import type { Point } from '@/document/geometry';
import { addVectors, scaleVector } from '@/document/vectors';
import { getButton, openProject, readStoredProject } from './support/app';
import {
  doubleTapFrame,
  expectSelected,
  getFingerPair,
  getFramePoint,
  getFrameRect,
  getRotateHandlePoint,
  selectFrame,
  waitForViewToRest,
} from './support/canvas';
import { test } from './support/fixtures';
import { getCommitCount, installCommitCounter } from './support/reactCommits';
import { dragFingers, dragSlider, startTouch } from './support/touch';

/** Points for each slide width in the default view of a 390 pt phone. */
const SCALE = 358 / 1.11;
const PHOTO = createPhotoFrame({ id: 'photo', x: 0.5, y: 0.4, width: 0.4, height: 0.3 });
const TEXT = createTextFrame({ id: 'text', text: 'West Coast', sizePt: 44, y: 1.1, height: 0.154 });
const PROJECT = createProject({ frames: [PHOTO, TEXT] });
const MIDDLE = { x: 0.5, y: 0.5 };

async function openWithSelection(page: Page, frameId: string): Promise<void> {
  await openProject(page, PROJECT);
  await selectFrame(page, frameId);
}

/** Drags from `fraction` of the frame's bounds by `offset`, in slide widths. */
async function dragFrame(
  page: Page,
  frameId: string,
  fraction: Point,
  offset: Point
): Promise<void> {
  const start = await getFramePoint(page, frameId, fraction);
  await dragFingers(page, [start], [addVectors(start, scaleVector(offset, SCALE))]);
}

async function pinchFrame(page: Page, frameId: string, scale: number, degrees = 0): Promise<void> {
  const center = await getFramePoint(page, frameId);
  await dragFingers(page, getFingerPair(center, 40), getFingerPair(center, 40 * scale, degrees));
}

/** Expects the stored values, and that one Undo empties the history. */
async function expectSingleEdit(
  page: Page,
  frameId: string,
  expected: Record<string, number | boolean>
): Promise<void> {
  const matchers = Object.entries(expected).map(([key, value]) => [
    key,
    typeof value === 'number' ? expect.closeTo(value, 3) : value,
  ]);
  await expect
    .poll(async () => (await readStoredProject(page)).frames.find(({ id }) => id === frameId))
    .toMatchObject(Object.fromEntries(matchers));
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Undo')).toBeDisabled();
}

/** Keeps each WebGL frame readable after it is presented. Call it before the app launches. */
async function preserveDrawingBuffer(page: Page): Promise<void> {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = new Proxy(HTMLCanvasElement.prototype.getContext, {
      apply: (getContext, canvas, [type, options]) =>
        Reflect.apply(getContext, canvas, [type, { ...options, preserveDrawingBuffer: true }]),
    });
  });
}

/** Records, on every animation frame, whether the white background shows at `point`. */
async function recordBackgroundVisibility(
  page: Page,
  point: Point
): Promise<() => Promise<boolean[]>> {
  const board = page.getByTestId('editor-canvas').locator('canvas');
  const handle = await board.evaluateHandle((canvas: HTMLCanvasElement, { x, y }) => {
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    const { left, top } = canvas.getBoundingClientRect();
    const samples: boolean[] = [];
    function addSample(): void {
      context?.clearRect(0, 0, 1, 1);
      context?.drawImage(canvas, Math.round(left - x), Math.round(top - y));
      const [red, green, blue, alpha] = context?.getImageData(0, 0, 1, 1).data ?? [];
      samples.push(alpha !== 255 || Math.min(red, green, blue) > 250);
      requestAnimationFrame(addSample);
    }
    addSample();
    return samples;
  }, point);
  return () => handle.jsonValue();
}

test('one finger moves the selection by exactly its travel', async ({ page }) => {
  await openWithSelection(page, 'photo');

  await dragFrame(page, 'photo', MIDDLE, { x: 0.12, y: -0.11 });

  await expectSingleEdit(page, 'photo', { x: 0.62, y: 0.29, width: 0.4 });
});

test('a mouse selects, moves and snaps to the slide center', async ({ page }) => {
  await openProject(page, PROJECT);
  const { x, y } = await getFramePoint(page, 'photo');
  await page.mouse.click(x, y);
  await expectSelected(page, 'photo');

  await page.mouse.down();
  await page.mouse.move(x + 5, y + 0.225 * SCALE - 7, { steps: 4 });
  await page.mouse.up();

  await expectSingleEdit(page, 'photo', { x: 0.5, y: 0.625 });
});

test('a corner handle scales from the opposite corner', async ({ page }) => {
  await openWithSelection(page, 'photo');

  await dragFrame(page, 'photo', { x: 1, y: 1 }, { x: 0.16, y: 0.12 });

  await expectSingleEdit(page, 'photo', { x: 0.58, y: 0.46, width: 0.56, height: 0.42 });
});

test('an edge handle changes one side', async ({ page }) => {
  await openWithSelection(page, 'photo');

  await dragFrame(page, 'photo', { x: 0.5, y: 0 }, { x: 0.1, y: -0.15 });

  await expectSingleEdit(page, 'photo', { x: 0.5, y: 0.325, width: 0.4, height: 0.45 });
});

test('the rotate handle snaps to 45° and shows the angle', async ({ page }) => {
  await openWithSelection(page, 'photo');
  const center = await getFramePoint(page, 'photo');

  const touch = await startTouch(page, [await getRotateHandlePoint(page, 'photo')]);
  await touch.moveFingers([addVectors(center, { x: -58, y: 62 })]);
  await expect(page.getByTestId('angle-readout')).toHaveValue('45°');
  await touch.releaseFingers();

  await expectSingleEdit(page, 'photo', { rotation: 45, width: 0.4 });
});

test('two fingers scale and rotate the selection', async ({ page }) => {
  await openWithSelection(page, 'photo');

  await pinchFrame(page, 'photo', 1.5, 30);

  await expectSingleEdit(page, 'photo', { x: 0.5, width: 0.6, height: 0.45, rotation: 30 });
});

test('a pinch scales the size and wrap width of text', async ({ page }) => {
  await openWithSelection(page, 'text');

  await pinchFrame(page, 'text', 1.25);

  await expectSingleEdit(page, 'text', { sizePt: 55, width: 1 });
});

test('a side handle wraps text onto a second line', async ({ page }) => {
  await openWithSelection(page, 'text');

  await dragFrame(page, 'text', { x: 1, y: 0.5 }, { x: -0.3, y: 0 });

  await expectSingleEdit(page, 'text', { sizePt: 44, width: 0.5, height: 0.2836 });
});

test('a frame held at the edge of the view travels to the last slide', async ({ page }) => {
  await openWithSelection(page, 'photo');
  const start = await getFramePoint(page, 'photo');

  const touch = await startTouch(page, [start]);
  await touch.moveFingers([{ x: 374, y: start.y }]);
  await waitForViewToRest(page);
  await touch.releaseFingers();

  await expectSingleEdit(page, 'photo', { x: 3, y: 0.4 });
});

test('a cancelled gesture changes nothing', async ({ page }) => {
  await preserveDrawingBuffer(page);
  await openWithSelection(page, 'photo');
  const start = await getFramePoint(page, 'photo');
  const touch = await startTouch(page, getFingerPair(start, 30));
  await touch.moveFingers(getFingerPair(addVectors(start, { x: 0, y: 150 }), 40, 20));
  const getSamples = await recordBackgroundVisibility(page, start);

  await touch.cancelTouch();

  await expect.poll(async () => [...new Set(await getSamples())]).toEqual([true, false]);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a released frame is drawn at its new position in every animation frame', async ({ page }) => {
  await preserveDrawingBuffer(page);
  await openWithSelection(page, 'photo');
  const start = await getFramePoint(page, 'photo');
  const end = addVectors(start, { x: 0, y: 140 });
  const touch = await startTouch(page, [start]);
  await touch.moveFingers([end]);
  await waitForViewToRest(page);
  const getSamples = await recordBackgroundVisibility(page, end);

  await touch.releaseFingers();
  await expect.poll(async () => (await readStoredProject(page)).frames[0].y).toBeGreaterThan(0.8);

  expect([...new Set(await getSamples())]).toEqual([false]);
});

test('React commits nothing during a gesture, with 12 photos on 20 slides', async ({ page }) => {
  await installCommitCounter(page);
  await openProject(page, createLargeProject(0));
  await selectFrame(page, 'photo-0');
  const center = await getFramePoint(page, 'photo-0');
  const corner = await getFramePoint(page, 'photo-0', { x: 1, y: 1 });
  const background = { x: 250, y: 480 };
  const drags = [
    [[center], [corner]],
    [[corner], [center]],
    [getFingerPair(center, 40), getFingerPair(center, 70, 50)],
    [getFingerPair(background, 40), getFingerPair(center, 70)],
  ];

  for (const [from, to] of drags) {
    // A thumbnail that finishes loading commits too. A commit by the gesture fails every attempt.
    await expect(async () => {
      const startCount = await getCommitCount(page);
      const touch = await startTouch(page, from);
      await touch.moveFingers(to);
      const endCount = await getCommitCount(page);
      await touch.moveFingers(from, 1);
      await touch.cancelTouch();
      expect(startCount).toBeGreaterThan(0);
      expect(endCount - startCount).toBe(0);
    }).toPass();
  }
});

test.describe('crop mode', () => {
  test.beforeEach(async ({ page }) => {
    await openProject(page, PROJECT);
    await doubleTapFrame(page, 'photo');
    await getButton(page, 'Reset').waitFor();
  });

  test('Done makes a zoom, a pan and a mirror one undo entry', async ({ page }) => {
    await pinchFrame(page, 'photo', 2);
    const start = await getFramePoint(page, 'photo');
    await dragFingers(page, [start], [await getFramePoint(page, 'photo', { x: 0.5, y: 0.7 })]);
    await getButton(page, 'Mirror').click();

    await getButton(page, 'Done').click();

    await expectSingleEdit(page, 'photo', { cropScale: 2, cropY: 0.4, mirrored: true, width: 0.4 });
  });

  test('Cancel discards the crop and restores the view', async ({ page }) => {
    await pinchFrame(page, 'photo', 2);

    await getButton(page, 'Cancel').click();

    await expect(getButton(page, 'Preview')).toBeEnabled();
    await expect(getButton(page, 'Undo')).toBeDisabled();
    expect((await getFrameRect(page, 'photo')).width).toBeCloseTo(0.4 * SCALE, 1);
  });

  test('Reset reverts the zoom slider', async ({ page }) => {
    await dragSlider(page, 'Zoom', 1);
    await page.getByText('8.0×').waitFor();

    await getButton(page, 'Reset').click();

    await expect(page.getByText('1.0×')).toBeVisible();
  });
});
